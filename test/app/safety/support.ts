import { toIso, type Ride } from '@kitna/core';
import { syncClock } from '../../../src/infrastructure/clock';
import { storeContacts } from '../account/support';
import { storeRide } from '../booking/support';
import { openBengaluru } from '../plan/support';
import { backend, renderApp } from '../support';

export const SHARE_LINK = 'https://example.com/tripPage?t=secret';

export const parseIstTime = (time: string) => Date.parse(`2027-01-08T${time}:00+05:30`);

export const setIstTime = (time: string) => jest.setSystemTime(parseIstTime(time));

export const prepareNight = async () => {
  await openBengaluru();
  setIstTime('22:00');
  syncClock(toIso(Date.now()));
  backend.callable('createShareLink').mockResolvedValue({ url: SHARE_LINK });
};

export const launchOnRide = async (fields: Partial<Ride> = {}, contactNames = ['Amma']) => {
  await storeContacts(...contactNames);
  await storeRide({ status: 'assigned', ...fields });
  return (await renderApp()).services;
};
