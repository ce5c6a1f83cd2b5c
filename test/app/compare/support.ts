import { toIso } from '@kitna/core';
import { act, screen } from '@testing-library/react-native';
import { PassThrough } from 'node:stream';
import { useOnline } from '../../../src/infrastructure/connectivity';
import { compareFares } from '../../../src/modules/quotes';
import { CompareScreen } from '../../../src/presentation/screens/compare/CompareScreen';
import { backend, INDIRANAGAR, renderScreen } from '../support';

export { advanceTime, press } from '../support/actions';

export const TRIP = {
  pickup: { ...INDIRANAGAR, address: 'Indiranagar' },
  drop: { lat: 12.9352, lng: 77.6245, address: 'Koramangala' },
  rideType: 'cab',
};

/** The phone's clock is ten minutes ahead of the server's in every test. */
export const getServerTime = () => Date.now() - 600_000;

/** The response stream of each `getQuotes` request, oldest first. */
export const streams: PassThrough[] = [];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  useOnline.setState(true);
  streams.length = 0;
  backend.callable('getQuotes').mockImplementation(async () => {
    streams.push(new PassThrough({ objectMode: true }));
    return streams.at(-1);
  });
});
afterEach(() => jest.useRealTimers());

export const renderCompare = (tripChanges = {}, options = {}) =>
  renderScreen(CompareScreen, {
    prepare: () => compareFares({ ...TRIP, ...tripChanges }, options),
  });

export const runAndFlush = action =>
  act(async () => {
    action();
    await new Promise(setImmediate);
    await jest.advanceTimersByTimeAsync(0);
  });

/** Each partner is a name, which is asked for cabs, or `[name, ...rideTypes]`. */
export const sendOpening = (...partners) =>
  runAndFlush(() =>
    streams.at(-1).write({
      asking: partners
        .map(partner => (Array.isArray(partner) ? partner : [partner, 'cab']))
        .map(([name, ...rideTypes]) => ({ id: name, name, rideTypes })),
      serverTime: toIso(getServerTime()),
    }),
  );

export const createChunk = (partnerName, ...quotes) => ({
  quotes: quotes.map((quote, index) => ({
    id: `${partnerName}:${index}`,
    partnerId: partnerName,
    partnerName,
    rideType: 'cab',
    ...quote,
  })),
});

export const sendQuotes = (partnerName, ...quotes) =>
  runAndFlush(() => streams.at(-1).write(createChunk(partnerName, ...quotes)));

/** A whole comparison in which each partner has the one quote given under its name. */
export const sendComparison = async quotesByPartnerName => {
  const entries = Object.entries(quotesByPartnerName);
  await sendOpening(...entries.map(([name, { rideType = 'cab' }]) => [name, rideType]));
  await runAndFlush(() => entries.forEach(entry => streams.at(-1).write(createChunk(...entry))));
};

export const createFare = (rupees, fields = {}) => ({
  status: 'ok',
  vehicleClass: 'Mini',
  vehicleKind: 'mini',
  fareMin: rupees,
  fareMax: rupees,
  paymentMethods: ['Cash', 'UPI'],
  expiresAt: toIso(getServerTime() + 120_000),
  ...fields,
});

export const createAutoFare = rupees =>
  createFare(rupees, { rideType: 'auto', vehicleKind: 'auto', vehicleClass: 'Auto' });

export const getListedPartners = () =>
  screen.queryAllByTestId('partnerName').map(name => name.props.children);

export const getRow = partnerName =>
  screen.getAllByTestId('quote')[getListedPartners().indexOf(partnerName)];
