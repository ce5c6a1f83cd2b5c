import type { Partner, RideType } from './catalog';
import type { VehicleKind } from './quote';
import type { Trip } from './trip';

const CAR_KINDS: readonly VehicleKind[] = ['mini', 'sedan', 'suv'];

/** Cab and auto share no kind, so an offer in a search for both belongs to exactly one. */
export const VEHICLE_KINDS_BY_RIDE_TYPE: Record<RideType, readonly VehicleKind[]> = {
  cab: CAR_KINDS,
  auto: ['auto'],
  rental: ['auto', ...CAR_KINDS],
  outstation: CAR_KINDS,
  bus: ['bus'],
};

export const fitsRideType = (vehicleKind: VehicleKind, rideType: RideType): boolean =>
  VEHICLE_KINDS_BY_RIDE_TYPE[rideType].includes(vehicleKind);

const EXTRA_RIDE_TYPES: Partial<Record<RideType, RideType[]>> = { cab: ['auto'], auto: ['cab'] };

/** The ride types that have the same trip rules as `rideType`, and so can share its search. */
export const getExtraRideTypes = (rideType: RideType): RideType[] =>
  EXTRA_RIDE_TYPES[rideType] ?? [];

/** Every outstation trip is scheduled, so only the other ride types need `takesScheduledRides`. */
export const servesTrip = (
  partner: Pick<Partner, 'rideTypes' | 'takesScheduledRides'>,
  { rideType, scheduledAt }: Pick<Trip, 'rideType' | 'scheduledAt'>,
): boolean =>
  partner.rideTypes.includes(rideType) &&
  (!scheduledAt || rideType === 'outstation' || partner.takesScheduledRides === true);
