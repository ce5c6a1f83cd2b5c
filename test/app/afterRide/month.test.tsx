import { HOUR_MS, toIso, type Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { expectShown, NINE_IST, openFromMenu, restartWithoutBackend } from '../account/support';
import { button, storeRide, advanceTime } from '../booking/support';
import { openBengaluru, press } from '../plan/support';
import { backend, renderApp, RIDER_ID } from '../support';

const JANUARY_START = Date.parse('2027-01-01T00:00:00+05:30');

beforeEach(async () => {
  await openBengaluru();
  jest.setSystemTime(NINE_IST);
});

const storeEndedRide = (endTime: number, fields: Partial<Ride> = {}) =>
  storeRide({
    id: `ride${endTime}`,
    status: 'completed',
    fareFinal: 100,
    createdAt: toIso(endTime),
    endedAt: toIso(endTime),
    ...fields,
  });

const storeJanuaryRides = async (count: number) => {
  for (let index = 0; index < count; index += 1)
    await storeEndedRide(JANUARY_START + index * HOUR_MS);
};

const openHistory = async () => {
  const { services } = await renderApp();
  await openFromMenu('Your rides');
  return services;
};

const openHistoryOffline = async () => {
  await renderApp();
  await restartWithoutBackend();
  await openFromMenu('Your rides');
};

const selectMonth = async (name: string) => {
  await press(/change month$/);
  await press(name, 'radio');
};

const expectTotal = (text: string) => expect(button(`${text}, change month`)).toBeOnTheScreen();

describe('the month’s total', () => {
  test('starts at midnight IST', async () => {
    await storeEndedRide(JANUARY_START - 1, { fareFinal: 500 });
    await storeJanuaryRides(2);
    await openHistory();
    expectTotal('January, ₹200');
  });

  test('includes the rides beyond the first page', async () => {
    await storeJanuaryRides(25);
    await openHistory();
    expectTotal('January, ₹2,500');
    expectShown('25 rides');
  });

  test('leaves out a ride with no final fare, and says so', async () => {
    await storeJanuaryRides(2);
    await storeEndedRide(NINE_IST, { fareFinal: undefined });
    await openHistory();
    expectTotal('January, ₹200');
    expectShown('3 rides · total leaves out 1 with no final fare', 'No final fare yet');
  });

  test('leaves out a cancelled ride', async () => {
    await storeJanuaryRides(2);
    await storeEndedRide(NINE_IST, { status: 'cancelled' });
    await openHistory();
    expectTotal('January, ₹200');
  });

  test('follows a final fare that arrives later', async () => {
    await storeEndedRide(NINE_IST, { fareFinal: undefined });
    await openHistory();
    await storeEndedRide(NINE_IST, { fareFinal: 162 });
    expectTotal('January, ₹162');
  });

  test('counts a ride beyond the first page that has no final fare', async () => {
    await storeJanuaryRides(25);
    await storeEndedRide(JANUARY_START, { fareFinal: undefined });
    await openHistory();
    expectTotal('January, ₹2,400');
    expectShown('25 rides · total leaves out 1 with no final fare');
  });

  test('follows a late final fare in a month that is longer than the first page', async () => {
    await storeJanuaryRides(25);
    await storeEndedRide(NINE_IST, { fareFinal: undefined });
    await openHistory();
    await storeEndedRide(NINE_IST, { fareFinal: 162 });
    expectTotal('January, ₹2,662');
  });

  test('appears once the server is reachable again', async () => {
    await storeJanuaryRides(25);
    await openHistoryOffline();
    await backend.setReachable(true);
    await advanceTime(5000);
    expectTotal('January, ₹2,500');
  });

  test('comes from the phone’s copy offline, if that has the whole month', async () => {
    await storeJanuaryRides(19);
    for (const hours of [1, 2]) await storeEndedRide(JANUARY_START - hours * HOUR_MS);
    await openHistoryOffline();
    expectTotal('January, ₹1,900');
  });

  test('is withheld offline if the phone has only part of the month', async () => {
    await storeJanuaryRides(25);
    await openHistoryOffline();
    expectShown('The total will appear as soon as we can reach Kitna.');
    expect(button('Statement')).toBeDisabled();
  });
});

describe('the month picker', () => {
  test('starts on the month of the latest ride', async () => {
    await storeEndedRide(JANUARY_START - 1);
    await openHistory();
    expectTotal('December 2026, ₹100');
  });

  test('reaches back to the month of the sign-up', async () => {
    await backend.put(`users/${RIDER_ID}`, { name: 'Asha', createdAt: '2026-10-20T00:00:00.000Z' });
    await storeJanuaryRides(1);
    await openHistory();
    await selectMonth('October 2026');
    expectTotal('October 2026, ₹0');
    expect(button('Statement')).toBeDisabled();
  });

  test('is only on Completed', async () => {
    await storeEndedRide(NINE_IST, { status: 'cancelled' });
    await openHistory();
    expect(screen.queryByRole('button', { name: /change month$/ })).toBeNull();
  });
});

describe('Statement', () => {
  test('shares the selected month as a CSV file', async () => {
    await storeEndedRide(JANUARY_START - 1, { fareFinal: 500 });
    await storeJanuaryRides(1);
    const { shareFile } = await openHistory();
    await selectMonth('December 2026');
    await press('Statement');

    const [file] = shareFile.mock.lastCall;
    expect(file).toMatchObject({ name: 'kitna-statement-2026-12.csv', mimeType: 'text/csv' });
    expect(Papa.parse(file.text, { header: true }).data).toMatchObject([
      { Date: '2026-12-31', 'Fare (INR)': '500' },
      { Date: 'Total', 'Fare (INR)': '500' },
    ]);
  });

  test('includes the rides beyond the first page', async () => {
    await storeJanuaryRides(25);
    const { shareFile } = await openHistory();
    await press('Statement');

    const [file] = shareFile.mock.lastCall;
    expect(Papa.parse(file.text, { header: true }).data).toHaveLength(25 + 1);
  });

  test('shares nothing, and says why, when the month’s rides cannot be read', async () => {
    await storeJanuaryRides(25);
    const { shareFile } = await openHistory();
    await backend.setReachable(false);
    await press('Statement');

    expectShown('We couldn’t reach Kitna. Check your connection and try again.');
    expect(shareFile).not.toHaveBeenCalled();
  });

  test('says so when the share sheet does not open', async () => {
    await storeJanuaryRides(1);
    const { shareFile } = await openHistory();
    shareFile.mockRejectedValue(new Error('No space left on device'));
    await press('Statement');
    expectShown('Sharing didn’t open. Try again.');
  });
});
