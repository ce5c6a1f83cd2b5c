import path from 'node:path';
import { metresBetween } from '@kitna/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import * as z from 'zod';
import { readTable } from '../../../functions/src/places/csvTable';
import type { Gazetteer } from '../../../functions/src/places/gazetteer';
import { numberCell, pointCells } from '../../../functions/src/places/tableCells';
import {
  BENGALURU,
  CHANDIGARH,
  CHENNAI,
  DELHI,
  HYDERABAD,
  KOCHI,
  KOLKATA,
  PANAJI,
  PATNA,
} from './cityPoints';
import { createShippedGazetteer, SHIPPED_BUILD_TIMEOUT_MS } from './createGazetteer';

const RIDER_QUERIES = readTable(path.join(__dirname, 'rider-queries.csv'), {
  row: z.object({
    kind: z.string(),
    query: z.string(),
    nearLat: numberCell,
    nearLng: numberCell,
    ...pointCells,
    toleranceKm: numberCell,
  }),
});

/** This address names two neighbouring localities, and either may lead. */
const TWO_LOCALITIES = 'Guduvancheri, Potheri';

let gazetteer: Gazetteer;

beforeAll(async () => {
  gazetteer = await createShippedGazetteer();
}, SHIPPED_BUILD_TIMEOUT_MS);

it.each(RIDER_QUERIES)('leads with the right point for $kind: $query', row => {
  const { places } = gazetteer.resolveText(row.query, { lat: row.nearLat, lng: row.nearLng });
  const leadingPlaces = places.slice(0, row.query.includes(TWO_LOCALITIES) ? 2 : 1);
  const errorKm = Math.min(...leadingPlaces.map(place => metresBetween(place, row))) / 1000;
  expect(errorKm).toBeLessThanOrEqual(row.toleranceKm);
});

it.each([
  ['Sector 17', CHANDIGARH, 'Sector 17 Chandigarh', 'Chandigarh'],
  ['#212 sec 35 c chd', CHANDIGARH, 'Sector 35 Chandigarh', 'Chandigarh'],
  ['Kankarbagh', PATNA, 'Kankarbagh', 'Patna'],
  ['south railway station', KOCHI, 'Ernakulam Junction Railway Station', 'Kochi'],
  ['candolim', PANAJI, 'Candolim', 'Goa'],
  ['Coorg', BENGALURU, 'Madikeri (Coorg)', 'Karnataka'],
  ['Nandi Hills', BENGALURU, 'Nandi Hills', 'Karnataka'],
  ['manali', DELHI, 'Manali', 'Himachal Pradesh'],
  ['manali', CHENNAI, 'Manali', 'Chennai'],
])('finds "%s" from %o as %s in %s', (text, near, name, region) => {
  const [first] = gazetteer.search(text, near);
  expect(first).toMatchObject({ name, address: expect.stringContaining(region) });
});

describe('Indian scripts', () => {
  it.each([
    ['வேளச்சேரி', CHENNAI, 'Velachery'],
    ['தி.நகர்', CHENNAI, 'T Nagar'],
    ['அண்ணாநகர்', CHENNAI, 'Anna Nagar'],
    ['വൈറ്റില', KOCHI, 'Vyttila'],
    ['കലൂര്\u200d', KOCHI, 'Kaloor'],
    ['ಎಂಜಿ ರಸ್ತೆ', BENGALURU, 'MG Road'],
    ['ವೈಟ್\u200cಫೀಲ್ಡ್', BENGALURU, 'Whitefield'],
    ['గచ్చిబౌలి', HYDERABAD, 'Gachibowli'],
    ['టోలిచౌకి', HYDERABAD, 'Tolichowki'],
    ['টালিগঞ্জ', KOLKATA, 'Tollygunge'],
    ['সল্টলেক', KOLKATA, 'Salt Lake'],
  ])('finds %s by its sound', (text, near, name) => {
    expect(gazetteer.search(text, near)[0]?.name).toBe(name);
  });

  it.each([
    ['हवाई अड्डा', DELHI],
    ['விமான நிலையம்', CHENNAI],
    ['വിമാനത്താവളം', KOCHI],
    ['ವಿಮಾನ ನಿಲ್ದಾಣ', BENGALURU],
    ['ఎయిర్\u200cపోర్ట్', HYDERABAD],
    ['বিমানবন্দর', KOLKATA],
  ])('reads %s as "airport"', (text, near) => {
    expect(gazetteer.search(text, near)[0]?.kind).toMatch(/^airport/);
  });

  it.each([
    ['தாம்பரம் ரயில் நிலையம்', CHENNAI, 'Tambaram'],
    ['ആലുവ റെയിൽവേ സ്റ്റേഷൻ', KOCHI, 'Aluva'],
    ['ಯಶವಂತಪುರ ರೈಲು ನಿಲ್ದಾಣ', BENGALURU, 'Yesvantpur Junction'],
    ['సికింద్రాబాద్ రైల్వే స్టేషన్', HYDERABAD, 'Secunderabad Junction'],
    ['শিয়ালদহ স্টেশন', KOLKATA, 'Sealdah'],
  ])('reads %s as a railway station', (text, near, name) => {
    expect(gazetteer.search(text, near)[0]?.name).toBe(`${name} Railway Station`);
  });
});

it('finds the locality wherever it stands among the parts of an address', () => {
  const parts = [
    'Flat 302',
    'Zxqv Residency',
    'Opp. Water Tank',
    '2nd Cross',
    'Kothrud',
    'Pune',
    'MH',
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(parts, { minLength: parts.length }), shuffledParts => {
      const [first] = gazetteer.search(shuffledParts.join(', '), DELHI);
      expect(first).toMatchObject({ name: 'Kothrud', approx: true });
    }),
  );
});
