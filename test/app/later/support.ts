import { toIso } from '@kitna/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { syncClock } from '../../../src/infrastructure/clock';
import { openBengaluru, placePath, press, WORK } from '../plan/support';
import { backend } from '../support';

/** A Thursday, so that the next 30 days run from January into February. */
export const NOW = Date.parse('2027-01-21T09:00:00+05:30');

/** `dayAndTime` is in IST and in 2027, such as "01-22T05:00". */
export const toIsoFromIst = dayAndTime => toIso(Date.parse(`2027-${dayAndTime}:00+05:30`));

const CUSTOM_PLACES = {
  Domlur: { lat: 12.9602, lng: 77.6412 },
  Airport: { lat: 13.1986, lng: 77.7066 },
  Chennai: { lat: 13.0827, lng: 80.2707 },
  Delhi: { lat: 28.6139, lng: 77.209 },
};

/** Sets the clock to `NOW`, and saves Work and `CUSTOM_PLACES`, which Home shows as chips. */
export const setUpPlanning = async () => {
  await openBengaluru();
  jest.setSystemTime(NOW);
  syncClock(toIso(NOW));
  await backend.put(placePath('work'), WORK);
  for (const [label, point] of Object.entries(CUSTOM_PLACES))
    await backend.put(placePath(label), { kind: 'custom', label, address: label, ...point });
};

export const getWheel = label => screen.getByLabelText(label);

export const getWheelValues = () =>
  ['Day', 'Hour', 'Minute'].map(label => getWheel(label).props['aria-valuetext']);

/** Taps an option on each wheel that `optionsByWheel` names. */
export const selectOptions = async optionsByWheel => {
  for (const [label, option] of Object.entries(optionsByWheel))
    await act(async () => fireEvent.press(within(getWheel(label)).getByText(option)));
};

export const submitTomorrowAtFive = async () => {
  await selectOptions({ Day: 'Tomorrow', Hour: '05', Minute: '00' });
  await press('Set for tomorrow, 05:00');
};

export const TOMORROW_AT_FIVE = toIsoFromIst('01-22T05:00');
