import type { Fare, FareDetails, OfferFacts, Trip, VehicleKind } from '@kitna/core';
import { chance } from './chance';
import {
  DRIVER_ALLOWANCE_PER_DAY,
  LATE_CANCEL_FEE,
  TARIFFS,
  countTripDays,
  getKmPerHour,
  getTripKm,
} from './pricing';
import type { PartnerProfile } from './roster';

const SEATS: Record<VehicleKind, number> = { auto: 3, mini: 4, sedan: 4, suv: 6, bus: 32 };

type PricedVehicle = Fare & { vehicleKind: VehicleKind };

/** Each partner's own route differs from the common one by up to 5%. */
const estimateRoute = ({ id }: PartnerProfile, trip: Trip): OfferFacts => {
  if (trip.rentalPackage) return {};
  const distanceKm = getTripKm(trip) * (0.95 + chance(`route ${id}`) * 0.1);
  return { distanceKm, durationMin: Math.ceil((distanceKm / getKmPerHour(trip)) * 60) };
};

const createBreakup = (offer: PricedVehicle, trip: Trip): FareDetails['breakup'] => {
  const fixedLines = [{ label: 'Base fare', amount: TARIFFS[offer.vehicleKind].base }];
  if (trip.rideType === 'outstation') {
    const amount = DRIVER_ALLOWANCE_PER_DAY * countTripDays(trip);
    fixedLines.push({ label: 'Driver’s allowance', amount });
  }
  const fixedAmount = fixedLines.reduce((sum, line) => sum + line.amount, 0);
  if (fixedAmount >= offer.fareMin) return undefined;
  const variableLine = {
    label: trip.rentalPackage ? 'Package' : 'Distance',
    amount: offer.fareMin - fixedAmount,
    amountMax: offer.fareMax > offer.fareMin ? offer.fareMax - fixedAmount : undefined,
  };
  return [...fixedLines, variableLine];
};

const createHireTerms = (
  { priceLevel }: PartnerProfile,
  vehicleKind: VehicleKind,
  trip: Trip,
): FareDetails | undefined => {
  const { perKm, perHour, perHighwayKm } = TARIFFS[vehicleKind];
  if (trip.rentalPackage) {
    return {
      includedKm: trip.rentalPackage.km,
      extraKmRate: Math.round(perKm * priceLevel),
      extraHourRate: Math.round(perHour * priceLevel),
    };
  }
  if (trip.rideType !== 'outstation') return undefined;
  return {
    includedKm: Math.ceil(getTripKm(trip) / 10) * 10,
    extraKmRate: Math.round(perHighwayKm * priceLevel * 2) / 2,
    driverAllowance: DRIVER_ALLOWANCE_PER_DAY,
  };
};

/** What a partner states about `offer`, which depends on its `detailLevel`. */
export const createOfferFacts = (
  profile: PartnerProfile,
  offer: PricedVehicle,
  trip: Trip,
): OfferFacts => {
  if (profile.detailLevel === 'none') return {};
  const isFixedFare = profile.spread === 0;
  const hireTerms = createHireTerms(profile, offer.vehicleKind, trip);
  const basicFacts = {
    seats: SEATS[offer.vehicleKind],
    isFixedFare,
    details: hireTerms,
    ...estimateRoute(profile, trip),
  };
  if (profile.detailLevel === 'basic') return basicFacts;
  return {
    ...basicFacts,
    details: {
      ...hireTerms,
      breakup: createBreakup(offer, trip),
      tolls: isFixedFare ? 'included' : 'extra',
      waiting: { freeMin: 5, ratePerMin: 1.5 },
      cancellation: { fee: LATE_CANCEL_FEE },
    },
  };
};
