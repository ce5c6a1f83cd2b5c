import {
  MIN_OUTSTATION_METRES,
  RENTAL_PACKAGES,
  formatDistance,
  formatPackage,
  type TripMismatch,
} from '@kitna/core';

/** Returns the sentence that tells the rider why the ride does not fit the stops. */
export const formatMismatch = (mismatch: TripMismatch): string => {
  const distance = formatDistance(mismatch.metres);
  switch (mismatch.reason) {
    case 'package_too_small':
      return `Your drop is ${distance} away, which needs a package of at least ${formatPackage(mismatch.fittingPackage)}.`;
    case 'rental_too_far':
      return `Your drop is ${distance} away, and the largest package covers ${RENTAL_PACKAGES.at(-1)?.km} km.`;
    case 'outstation_too_near':
      return `Your drop is only ${distance} away. Outstation trips start at ${formatDistance(MIN_OUTSTATION_METRES)}.`;
    case 'return_too_soon':
      return `Your drop is ${distance} away, so there and back takes at least ${mismatch.minHours} h.`;
  }
};
