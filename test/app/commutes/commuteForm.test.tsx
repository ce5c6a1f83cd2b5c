import { COMMUTE_IDS, toIso } from '@kitna/core';
import { CommuteScreen } from '../../../src/presentation/screens/commutes/CommuteScreen';
import { COMMUTE_DOCUMENT, HOME, WORK, parseIst } from '../../core/commuteSamples';
import { expectShown } from '../account/support';
import { loseCommitResponses, resetConnection } from '../data/support';
import { press } from '../plan/support';
import { backend, renderScreen, setOnline } from '../support';
import { readCommute, setTime, setUpCommuter, storeCommute, storePlace } from './support';

beforeEach(setUpCommuter);

const renderNewCommute = () => renderScreen(CommuteScreen, { params: {} });

const renderStoredCommute = async (fields = {}) => {
  await storeCommute(fields);
  await renderScreen(CommuteScreen, { params: { commute: { ...readCommute(), id: '1' } } });
};

const choosePlace = async (fieldName: RegExp, placeName: RegExp) => {
  await press(fieldName);
  await press(placeName, 'radio');
};

const fillHomeToGym = async () => {
  await renderNewCommute();
  await choosePlace(/^From:/, /^Home/);
  await choosePlace(/^To:/, /^Gym/);
};

test('saves the places, days, time and reminder of a one-way commute', async () => {
  await fillHomeToGym();
  await press('Saturday', 'checkbox');
  await press('Monday', 'checkbox');
  await setTime(/^Leave at/, '07:05');
  await press('I also ride back', 'switch');
  await press('20 min', 'radio');
  await press('Save');
  expect(readCommute()).toEqual({
    fromPlaceId: 'home',
    toPlaceId: '1',
    days: [2, 3, 4, 5, 6],
    leaveMinute: 425,
    returnMinute: null,
    reminderLeadMin: 20,
    skip: null,
    createdAt: toIso(parseIst('Mon 06:00')),
  });
});

test('marks a night shift’s return as on the next day', async () => {
  await renderStoredCommute();
  await setTime(/^Leave at/, '21:00');
  await setTime(/^Come back at/, '06:00');
  expectShown('next day');
});

test('choosing the place at the other end swaps the two', async () => {
  await renderStoredCommute();
  await choosePlace(/^From:/, /^Work/);
  await press('Save');
  expect(readCommute()).toEqual({ ...COMMUTE_DOCUMENT, fromPlaceId: 'work', toPlaceId: 'home' });
});

describe('refuses', () => {
  test('a commute without places', async () => {
    await renderNewCommute();
    await press('Save');
    expectShown(/^Choose where you/);
  });

  test('a commute without days', async () => {
    await renderStoredCommute({ days: [1] });
    await press('Monday', 'checkbox');
    await press('Save');
    expectShown('Choose at least one day.');
  });

  test('a return at the time of leaving', async () => {
    await renderStoredCommute();
    await setTime(/^Come back at/, '08:30');
    await press('Save');
    expectShown('Choose a different time to come back.');
  });

  test.each([
    [/too close together/, { lat: HOME.lat, lng: HOME.lng }],
    [/too far apart/, { lat: 19.07, lng: 72.87 }],
  ])('places that are %s', async (message, point) => {
    await storePlace('work', { ...WORK, ...point });
    await renderStoredCommute();
    await press('Save');
    expectShown(message);
  });

  test('an eleventh commute', async () => {
    await fillHomeToGym();
    for (const id of COMMUTE_IDS) await storeCommute({}, id);
    await press('Save');
    expectShown(/You can keep 10 commutes/);
  });

  test('a place whose id another phone has reused', async () => {
    await fillHomeToGym();
    await backend.setReachable(false);
    await storePlace('1', { ...WORK, kind: 'custom', label: 'Pool' });
    await press('Save');
    expectShown(/Gym is no longer a saved place/);
  });

  test('to save offline, and keeps the form', async () => {
    await fillHomeToGym();
    await setOnline(false);
    await press('Save');
    expectShown(/Your commute wasn’t saved/, 'Gym');
  });
});

test('a lost response does not save the commute twice', async () => {
  await fillHomeToGym();
  loseCommitResponses(resetConnection);
  await press('Save');
  expect(COMMUTE_IDS.filter(id => readCommute(id))).toEqual(['1']);
});

test('a new reminder keeps the time that another phone has changed', async () => {
  await renderStoredCommute();
  await storeCommute({ leaveMinute: 540 });
  await press('Off', 'radio');
  await press('Save');
  expect(readCommute()).toEqual({ ...COMMUTE_DOCUMENT, leaveMinute: 540, reminderLeadMin: null });
});

test('deletes the commute after a confirmation', async () => {
  await renderStoredCommute();
  await press('Delete commute');
  await press('Delete');
  expect(readCommute()).toBeUndefined();
});

test('does not delete another commute that has taken its id', async () => {
  await renderStoredCommute();
  await storeCommute({ createdAt: toIso(Date.now()) });
  await press('Delete commute');
  await press('Delete');
  expect(readCommute()).toBeDefined();
});
