import { toIso, type Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { NINE_IST } from '../booking/rideScreen';
import { aQuote, press, storeMobile, storeRide, advanceTime } from '../booking/support';
import { backend, renderApp } from '../support';

export { expectShown, NINE_IST, openRide } from '../booking/rideScreen';
export { button, press, storeRide, advanceTime } from '../booking/support';
export { holdNext } from '../plan/support';

const TRANSITION_MS = 2000;

beforeEach(() => jest.useFakeTimers({ now: NINE_IST }));

export const SEARCHING: Partial<Ride> = {
  status: 'searching',
  driver: undefined,
  createdAt: toIso(NINE_IST),
};
export const ASSIGNED: Partial<Ride> = { status: 'assigned' };
export const CANCELLED: Partial<Ride> = { status: 'cancelled', cancelledBy: 'rider' };
export const NO_DRIVER: Partial<Ride> = { status: 'no_driver', driver: undefined };
export const PENDING = { state: 'pending', requestedAt: toIso(NINE_IST) } as const;

export const waitForQuotes = () => advanceTime(100);

export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

/** `cancelRide` quotes `fee`. Returns the mock that answers the requests that would cancel. */
export const mockCancellation = (fee: number | null) => {
  const cancel = jest.fn().mockResolvedValue({ outcome: 'cancelled' });
  backend
    .callable('cancelRide')
    .mockImplementation(async request =>
      request.feeOnly ? { outcome: 'fee_due', fee } : cancel(request),
    );
  return cancel;
};

export const mockKeepRide = () => backend.callable('keepRide').mockResolvedValue({});

export const createQuote = (partnerName: string, fare: number, fields = {}) =>
  aQuote(fare, {
    id: `${partnerName}:${fare}`,
    partnerId: partnerName.toLowerCase(),
    partnerName,
    ...fields,
  });

const createDefaultQuotes = () => [
  createQuote('Neem', 100, { etaMin: 1 }),
  createQuote('Jamun', 380, { etaMin: 5 }),
  createQuote('Koel', 400, { etaMin: 8 }),
  createQuote('Champa', 474, { etaMin: 2 }),
  createQuote('Tulsi', 276, { etaMin: 6, rideType: 'auto', vehicleKind: 'auto' }),
];

/** `getQuotes` streams one quote from each partner. */
export const mockQuotes = (createQuotes = createDefaultQuotes) =>
  backend.callable('getQuotes').mockImplementation(async () => {
    const quotes = createQuotes();
    const asking = quotes.map(quote => ({
      id: quote.partnerId,
      name: quote.partnerName,
      rideTypes: [quote.rideType],
    }));
    return [
      { asking, serverTime: toIso(Date.now()) },
      ...quotes.map(quote => ({ quotes: [quote] })),
    ];
  });

export const getListedPartners = () =>
  screen.queryAllByTestId('partnerName').map(name => name.props.children);

/** Starts the whole app, which opens the active ride. */
export const launchOnRide = async (fields: Partial<Ride>) => {
  await storeMobile();
  await storeRide(fields);
  await renderApp();
  await advanceTime(TRANSITION_MS);
};

export const pressAndNavigate = async (name: string | RegExp) => {
  await press(name);
  await advanceTime(TRANSITION_MS);
};
