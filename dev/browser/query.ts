import { pointSchema, type Point } from '@kitna/core';
import type { TestRider } from '../riders/testRiders';

const INDIRANAGAR = '12.9719,77.6412';

const query = new URLSearchParams(window.location.search);

/** `?rider=<email>&name=<name>` */
export const extraRider = (): TestRider | undefined => {
  const email = query.get('rider');
  return email ? { email, name: query.get('name') || email } : undefined;
};

/** `?gps=silent` */
export const gpsIsSilent = (): boolean => query.get('gps') === 'silent';

/** `?at=<lat>,<lng>` */
export const riderPosition = (): Point => {
  const [lat, lng] = (query.get('at') ?? INDIRANAGAR).split(',').map(parseFloat);
  return pointSchema.parse({ lat, lng });
};

/** Starts the app again there, as if the rider had travelled with it closed. */
export const moveRiderTo = ({ lat, lng }: Point): void => {
  query.set('at', `${lat},${lng}`);
  window.location.search = query.toString();
};
