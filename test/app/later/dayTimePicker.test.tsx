import { DAY_MS, toIso } from '@kitna/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { syncClock } from '../../../src/infrastructure/clock';
import { WHEEL_ROW_HEIGHT } from '../../../src/shared/components/time/WheelScroller';
import { DepartureSheet } from '../../../src/shared/components/trip/DepartureSheet';
import { advanceTime } from '../plan/support';
import { renderScreen } from '../support';
import {
  NOW,
  getWheel,
  getWheelValues,
  selectOptions,
  setUpPlanning,
  toIsoFromIst,
} from './support';

beforeEach(setUpPlanning);

const renderSheet = (options = {}) =>
  renderScreen(() => <DepartureSheet onChange={jest.fn()} onClose={jest.fn()} />, options);

const getOptions = label =>
  within(getWheel(label))
    .getAllByText(/./)
    .map(option => option.props.children);

/** The event bubbles from the last option, which is enabled, to the wheel's scroll view. */
const fireWheelEvent = (label, eventName, event) =>
  act(async () => fireEvent(within(getWheel(label)).getAllByText(/./).at(-1), eventName, event));

const scrollToRow = (label, rowIndex) =>
  fireWheelEvent(label, 'scroll', {
    nativeEvent: { contentOffset: { y: rowIndex * WHEEL_ROW_HEIGHT } },
  });

const dragToRow = async (label, rowIndex) => {
  await fireWheelEvent(label, 'scrollBeginDrag');
  await scrollToRow(label, rowIndex);
  await fireWheelEvent(label, 'scrollEndDrag');
  await advanceTime(200);
};

test('starts at the earliest time that leaves five minutes to book', async () => {
  await renderSheet();
  expect(getWheelValues()).toEqual(['Today', '10', '05']);
});

test('uses the server’s clock when the phone’s is wrong', async () => {
  const setWrongClock = () => {
    jest.setSystemTime(NOW - 2.3 * DAY_MS);
    syncClock(toIso(NOW));
  };
  await renderSheet({ prepare: setWrongClock });
  expect(getWheelValues()).toEqual(['Today', '10', '05']);
  expect(getOptions('Day')[2]).toBe('Sat, 23 Jan');
});

test('offers 30 days ahead, each with its month', async () => {
  await renderSheet();
  expect(getOptions('Day').slice(10, 12)).toEqual(['Sun, 31 Jan', 'Mon, 1 Feb']);
  expect(getOptions('Day').at(-1)).toBe('Sat, 20 Feb');
});

test('offers minutes in steps of five', async () => {
  await renderSheet();
  expect(getOptions('Minute').join(' ')).toBe('00 05 10 15 20 25 30 35 40 45 50 55');
});

test('ignores a tap on an hour that is too soon', async () => {
  await renderSheet();
  await selectOptions({ Hour: '15' });
  await selectOptions({ Hour: '09' });
  expect(getWheelValues()).toEqual(['Today', '15', '05']);
});

test.each([
  ['05', 'Today', ['Today', '10', '05']],
  ['22', 'Sat, 20 Feb', ['Sat, 20 Feb', '09', '00']],
])('moving hour %s to %s keeps the time in range', async (hour, day, expectedValues) => {
  await renderSheet();
  await selectOptions({ Day: 'Tomorrow', Hour: hour });
  await selectOptions({ Day: day });
  expect(getWheelValues()).toEqual(expectedValues);
});

test('selects the row nearest to where a drag stops', async () => {
  await renderSheet();
  await dragToRow('Hour', 17.6);
  expect(getWheelValues()).toEqual(['Today', '18', '05']);
});

test('a drag that stops on a disabled row selects the nearest enabled one', async () => {
  await renderSheet();
  await selectOptions({ Hour: '15' });
  await dragToRow('Hour', 3);
  expect(getWheelValues()).toEqual(['Today', '10', '05']);
});

test('an animation that stalls on the way to a tapped row changes nothing', async () => {
  await renderSheet();
  await selectOptions({ Hour: '20' });
  await scrollToRow('Hour', 14);
  await advanceTime(200);
  expect(getWheelValues()).toEqual(['Today', '20', '05']);
});

test('a screen reader steps through a wheel', async () => {
  await renderSheet();
  await fireWheelEvent('Day', 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(getWheelValues()).toEqual(['Tomorrow', '10', '05']);
});

test.each([
  ['00:40', 'Tomorrow', 1],
  ['00:40', 'Today', 0],
  ['22:00', 'Tomorrow', 0],
])('at %s, choosing %s shows %i notices about midnight', async (clock, day, expectedCount) => {
  syncClock(toIsoFromIst(`01-21T${clock}`));
  await renderSheet();
  await selectOptions({ Day: day });
  expect(screen.queryAllByText(/past midnight/)).toHaveLength(expectedCount);
});
