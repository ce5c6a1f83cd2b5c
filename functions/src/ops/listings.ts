import { partnersIn } from '@kitna/core';
import type { StoredCatalog } from './catalogStore';
import { onOrOff } from './cities';
import { describePartner } from './partners';

const namesOr = (none: string, items: { name: string }[]): string =>
  items.map(({ name }) => name).join(', ') || none;

export const listCities = ({ cities, partners }: StoredCatalog): string =>
  cities
    .map(city => {
      const asked = namesOr('no partner', partnersIn(city, partners));
      return `${city.name} (${city.id}): ${city.radiusKm} km; Bus ${onOrOff(city.busEnabled)}; asks ${asked}`;
    })
    .join('\n') || 'No cities yet. Run "cities load".';

export const listPartners = ({ cities, partners }: StoredCatalog): string =>
  partners
    .map(partner => {
      const served = cities.filter(city => city.enabledPartnerIds.includes(partner.id));
      return `${describePartner(partner)}\n  switched ${onOrOff(partner.active)}; enabled in ${namesOr('no city', served)}`;
    })
    .join('\n') || 'No partners yet. Run "partners add".';
