import type { Ride } from '@kitna/core';
import { screen } from '@testing-library/react-native';
import { RideScreen } from '../../../src/presentation/screens/ride/RideScreen';
import { renderScreen } from '../support';
import { storeMobile, storeRide } from './support';

export const NINE_IST = Date.parse('2027-01-08T03:30:00Z');

export const openRide = async (fields: Partial<Ride>) => {
  await storeRide(fields);
  return renderScreen(RideScreen, { params: { rideId: 'ride1' }, prepare: storeMobile });
};

export const expectShown = (text: string | RegExp) =>
  expect(screen.getByText(text)).toBeOnTheScreen();
