import type { FoundPlace } from '@kitna/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { backend, RIDER_ID } from '../support';
import { advanceTime } from '../support/actions';

export { advanceTime, press } from '../support/actions';

export const BENGALURU = { name: 'Bengaluru', center: { lat: 12.97, lng: 77.59 }, radiusKm: 40 };
export const WORK = { kind: 'work', label: 'Work', lat: 12.98, lng: 77.73, address: 'Whitefield' };

export const placePath = (id: string): string => `users/${RIDER_ID}/places/${id}`;

export const found = (name: string, fields: Partial<FoundPlace> = {}): FoundPlace => ({
  name,
  address: 'Bengaluru',
  kind: 'locality',
  approx: false,
  lat: 12.9352,
  lng: 77.6245,
  ...fields,
});

/** One served city. Any text finds a place of that name, and any pin is near Indiranagar. */
export const openBengaluru = async (): Promise<void> => {
  jest.useFakeTimers();
  await backend.put('cities/bengaluru', BENGALURU);
  backend.callable('placeSearch').mockImplementation(async ({ text, pin }) => ({
    places: [pin ? found('Near Indiranagar', pin) : found(text)],
  }));
};

export const type = async (field: string, text: string): Promise<void> => {
  fireEvent.changeText(screen.getByLabelText(field), text);
  await advanceTime(300);
};

export const dragMapTo = (centre: object): Promise<void> =>
  act(async () => fireEvent(screen.getByTestId('map'), 'dragEnd', centre));

/** Holds back the function's next answer, and gives the way to send it. */
export const holdNext = (held: { mockReturnValueOnce: (answer: never) => unknown }) => {
  let send: (answer: unknown) => void;
  held.mockReturnValueOnce(new Promise(resolve => (send = resolve)) as never);
  return (answer: unknown): Promise<void> => act(async () => send(answer));
};

export const comparedTrip = (): unknown => backend.callable('getQuotes').mock.lastCall?.[0];
