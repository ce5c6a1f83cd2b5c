import type { Driver, VehicleKind } from '@kitna/core';
import { pick, wholeBetween } from './chance';

const FIRST_NAMES = ['Ramesh', 'Imran', 'Manjunath', 'Gurpreet', 'Lakshmi', 'Joseph', 'Suresh'];
const INITIALS = ['K', 'S', 'M', 'R', 'P'];

const VEHICLES: Record<VehicleKind, string[]> = {
  auto: ['Green Bajaj RE', 'Yellow TVS King'],
  mini: ['Blue WagonR', 'White Swift', 'Silver Tiago'],
  sedan: ['White Dzire', 'Silver Etios', 'Grey Aura'],
  suv: ['Grey Ertiga', 'White Innova'],
  bus: ['White Traveller'],
};

/** The same for the same ride, and different in every detail for the driver who comes next. */
export const driverFor = (
  rideId: string,
  kind: VehicleKind,
  driversDropped: number,
): { driver: Driver; otp: string } => {
  const fourDigits = (key: string): string =>
    String(1000 + ((wholeBetween(0, 8999, key + rideId) + driversDropped * 2711) % 9000));
  const nameIndex = (wholeBetween(0, 99, rideId) + driversDropped) % FIRST_NAMES.length;
  const key = `${rideId}:${driversDropped}`;
  return {
    driver: {
      name: `${FIRST_NAMES[nameIndex]} ${pick(INITIALS, `initial${key}`)}`,
      // No subscriber's number starts with 0, so a tap on Call from a real phone rings nobody.
      phoneMasked: `+91110000${fourDigits('phone')}`,
      vehicle: pick(VEHICLES[kind], `vehicle${key}`),
      plate: `KA 0${wholeBetween(1, 5, key)} AB ${fourDigits('plate')}`,
      rating: wholeBetween(43, 49, `rating${key}`) / 10,
    },
    otp: fourDigits('otp'),
  };
};
