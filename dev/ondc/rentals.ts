import type { Offer, RentalPackage, VehicleKind } from '@kitna/core';
import { TARIFFS } from '../partners/pricing';
import { formatMoney } from './fields';
import type { AddOnCounts } from './requests';

/** With the add-ons, it makes up the packages of 2 to 8 hours. */
export const BASE_PACKAGE: RentalPackage = { hours: 2, km: 20 };
const MAX_ADD_ON_COUNT = 6;

/** `priceShare` is the add-on's price as a share of the hourly tariff. */
const TIME = { id: 'hour', code: 'TIME', unit: 'HOURS', size: 1, priceShare: 0.5 };
const DISTANCE = { id: 'ten-km', code: 'DISTANCE', unit: 'KILOMETERS', size: 10, priceShare: 0.5 };
const ADD_ONS = [TIME, DISTANCE];
type AddOn = typeof TIME;

const getUnitPrice = ({ priceShare }: AddOn, kind: VehicleKind): number =>
  // A scenario's offer can have any `vehicleKind`.
  (TARIFFS[kind] ?? TARIFFS.mini).perHour * priceShare;

const createAddOn = (addOn: AddOn, kind: VehicleKind, counts: object): object => ({
  id: addOn.id,
  descriptor: { code: addOn.code },
  price: { currency: 'INR', value: formatMoney(getUnitPrice(addOn, kind)) },
  quantity: { ...counts, unitized: { measure: { unit: addOn.unit, value: String(addOn.size) } } },
});

export const createCatalogAddOns = (kind: VehicleKind): object[] =>
  ADD_ONS.map(addOn =>
    createAddOn(addOn, kind, { minimum: { count: 1 }, maximum: { count: MAX_ADD_ON_COUNT } }),
  );

export const createOrderAddOns = (kind: VehicleKind, counts: AddOnCounts): object[] =>
  ADD_ONS.filter(({ id }) => counts[id]).map(addOn =>
    createAddOn(addOn, kind, { selected: { count: counts[addOn.id] } }),
  );

export const areValidAddOns = (counts: AddOnCounts): boolean =>
  Object.entries(counts).every(
    ([id, count]) => ADD_ONS.some(addOn => addOn.id === id) && count <= MAX_ADD_ON_COUNT,
  );

export const getAddOnPrice = (kind: VehicleKind, counts: AddOnCounts): number =>
  ADD_ONS.reduce((sum, addOn) => sum + getUnitPrice(addOn, kind) * (counts[addOn.id] ?? 0), 0);

export const addToFare = (offer: Offer, rupees: number): Offer =>
  rupees ? { ...offer, fareMin: offer.fareMin + rupees, fareMax: offer.fareMax + rupees } : offer;

export const getExtendedPackage = (counts: AddOnCounts): RentalPackage => ({
  hours: BASE_PACKAGE.hours + TIME.size * (counts[TIME.id] ?? 0),
  km: BASE_PACKAGE.km + DISTANCE.size * (counts[DISTANCE.id] ?? 0),
});
