import path from 'node:path';
import { citySchema, partnerSchema, type City, type Partner } from '@kitna/core';
import type { Firestore } from 'firebase-admin/firestore';
import { readCityFile } from '../../functions/src/places/cityFile';
import { ONDC_PARTNERS } from '../ondc/partners';
import { chance } from '../partners/chance';
import { ROSTER, STAND_IN_ADAPTER } from '../partners/roster';

const CITY_FILE = path.join(__dirname, '../../functions/data/cities.csv');
/** Where the test rider starts, so every partner serves it. */
const HOME_CITY = 'bengaluru';

/** `reach` is the share of the other cities that a partner serves. */
const PARTNERS: (Partner & { reach: number })[] = [
  ...ROSTER.map(profile => ({ ...profile, active: true, adapter: STAND_IN_ADAPTER })),
  ...ONDC_PARTNERS,
];

const partnerIdsIn = (cityId: string): string[] =>
  PARTNERS.filter(({ id, reach }) => cityId === HOME_CITY || chance(cityId + id) < reach).map(
    ({ id }) => id,
  );

export const seedPartners = (): Partner[] => PARTNERS.map(partner => partnerSchema.parse(partner));

export const seedCities = (): City[] =>
  readCityFile(CITY_FILE).map(row =>
    citySchema.parse({ ...row, enabledPartnerIds: partnerIdsIn(row.id) }),
  );

export const seedCatalog = async (db: Firestore): Promise<void> => {
  const batch = db.batch();
  for (const city of seedCities()) batch.set(db.doc(`cities/${city.id}`), city);
  for (const partner of seedPartners()) batch.set(db.doc(`partners/${partner.id}`), partner);
  await batch.commit();
};
