import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Gazetteer } from '../../../functions/src/places/gazetteer';
import { readTrials, topThreeShare, TRIAL_FILES } from '../../bench/placesTrials';
import { BENGALURU, DELHI, MUMBAI, PUNE } from './cityPoints';
import { createShippedGazetteer, SHIPPED_BUILD_TIMEOUT_MS } from './createGazetteer';
import { writeTempCsv } from './tempFiles';

let gazetteer: Gazetteer;

beforeAll(async () => {
  const extraFile = writeTempCsv('Name;Lat;Lng\nNeem Tree Cafe;12,9751;77,6402');
  gazetteer = await createShippedGazetteer([extraFile]);
}, SHIPPED_BUILD_TIMEOUT_MS);

it('gives a place from an extra file its address from the shipped places', () => {
  expect(gazetteer.search('neem tree')[0]).toMatchObject({
    name: 'Neem Tree Cafe',
    address: 'Indiranagar, Bengaluru',
  });
});

describe('searching the shipped places', () => {
  it('gives a title, a second line and whether the point is approximate', () => {
    expect(gazetteer.search('Koramangala', BENGALURU)[0]).toEqual({
      name: 'Koramangala',
      address: 'Bengaluru 560034',
      lat: 12.935,
      lng: 77.624,
      kind: 'locality',
      approx: true,
    });
  });

  it('marks a city as approximate, so that its pin is checked before booking', () => {
    expect(gazetteer.search('Mumbai', PUNE)[0]).toMatchObject({ kind: 'city', approx: true });
  });

  it.each([
    ['a prefix', 'kor', BENGALURU, 'Koramangala'],
    ['a typo', 'koramangela', BENGALURU, 'Koramangala'],
    ['swapped letters', 'pwoai', MUMBAI, 'Powai'],
    ['a misspelt prefix', 'kormang', BENGALURU, 'Koramangala'],
    ['a dropped vowel', 'cubbon prk', BENGALURU, 'Cubbon Park'],
    ['a space too many', 'indira nagar', BENGALURU, 'Indiranagar'],
    ['a space too few', 'karolbagh', DELHI, 'Karol Bagh'],
    ['no spaces at all', 'gatewayofindia', MUMBAI, 'Gateway of India'],
    ['a far city one letter from a near one', 'mangalore', BENGALURU, 'Mangaluru'],
    ['dotted initials', 'm.g. road', BENGALURU, 'MG Road'],
    ['another word order', 'noida sector 18', DELHI, 'Sector 18 Noida'],
    ['rd', 'brigade rd', BENGALURU, 'Brigade Road'],
    ['stn', 'thane stn', MUMBAI, 'Thane Railway Station'],
    ['sec', 'dwarka sec 6', DELHI, 'Dwarka Sector 6'],
    ['an old name', 'madras', DELHI, 'Chennai'],
    ['an old name inside a name', 'bangalore palace', BENGALURU, 'Bengaluru Palace'],
    ['a nickname', 'majestic', BENGALURU, 'Kempegowda Bus Station'],
    ['a PIN code', '560 034', DELHI, 'Koramangala'],
    ['a station code', 'ndls', MUMBAI, 'New Delhi Railway Station'],
    ['an airport code', 'BLR', DELHI, 'Bengaluru Airport Terminal 1'],
    ['a locality over a distant code', 'hsr', BENGALURU, 'HSR Layout'],
    ['"airport" alone', 'airport', PUNE, 'Pune International Airport'],
    ['"railway station" alone', 'railway station', PUNE, 'Pune Junction Railway Station'],
    ['a kind that is not in the name', 'marketcity mall', PUNE, 'Phoenix Marketcity Viman Nagar'],
    ['a Devanagari alias', 'लाल किला', DELHI, 'Red Fort'],
    ['Devanagari for a Latin name', 'जयनगर', BENGALURU, 'Jayanagar'],
    ['English in Devanagari', 'इलेक्ट्रॉनिक सिटी', BENGALURU, 'Electronic City'],
    ['Kannada', 'ಕೋರಮಂಗಲ', BENGALURU, 'Koramangala'],
    ['a city before its locality', 'mumbai powai', PUNE, 'Powai'],
    ['an unknown building', '12 Zxqv Apartments, Baner, Pune, Maharashtra, India', DELHI, 'Baner'],
  ])('takes %s: %s', (_, text, near, name) => {
    expect(gazetteer.search(text, near)[0]?.name).toBe(name);
  });

  it.each([
    ['mg road', BENGALURU, 'Bengaluru'],
    ['mg road', PUNE, 'Pune'],
    ['mg road pune', BENGALURU, 'Pune'],
    ['mg road banglore', PUNE, 'Bengaluru'],
    ['aurangabad bihar', MUMBAI, 'Bihar'],
    ['cyber hub', DELHI, 'Gurugram'],
    ['mall of india', DELHI, 'Noida'],
    ['viviana mall', MUMBAI, 'Thane'],
    ['mulund', MUMBAI, 'Mumbai'],
  ])('places "%s" from %o in %s', (text, near, town) => {
    expect(gazetteer.search(text, near)[0]?.address).toContain(town);
  });

  it('goes by importance when it does not know where the rider is', () => {
    expect(gazetteer.search('hydera')[0]).toMatchObject({ name: 'Hyderabad', kind: 'city' });
  });

  it('gives a nickname the exact point of its station', () => {
    expect(gazetteer.search('victoria terminus', MUMBAI)[0]).toMatchObject({
      lat: 18.9398,
      lng: 72.8355,
      approx: false,
    });
  });

  it('lists once a place that several rows describe', () => {
    const names = gazetteer.search('koramangala', BENGALURU).map(place => place.name);
    expect(names.filter(name => name === 'Koramangala')).toHaveLength(1);
  });

  it('stops at eight results', () => {
    expect(gazetteer.search('nagar', DELHI)).toHaveLength(8);
  });

  it.each(['xqzvw', '!!!', '###', '999999'])('finds nothing for "%s"', text => {
    expect(gazetteer.search(text, DELHI)).toEqual([]);
  });

  it('answers any text with whole results and no two alike', () => {
    const word = fc.constantFrom(
      'mg',
      'road',
      'pune',
      'station',
      '5',
      'near',
      'नगर',
      'constructor',
    );
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string(),
      fc.array(word, { maxLength: 14 }).map(words => words.join(' ')),
    );
    fc.assert(
      fc.property(text, query => {
        const places = gazetteer.search(query, PUNE);
        expect(places.every(place => place.name && place.address)).toBe(true);
        expect(new Set(places.map(place => place.name + place.address)).size).toBe(places.length);
      }),
    );
  });

  it.each(TRIAL_FILES)('meets the accuracy target for the queries in %s', file => {
    expect(topThreeShare(gazetteer, readTrials(file))).toBeGreaterThanOrEqual(0.85);
  });
});

describe('naming a pin', () => {
  it.each([
    [28.6423, 77.2201, 'New Delhi Railway Station', 'Paharganj, Delhi'],
    [28.6423, 77.2215, 'Near New Delhi Railway Station', 'Paharganj, Delhi'],
    [12.935, 77.624, 'Near Koramangala', 'Bengaluru'],
    [13.2, 77.705, 'Near Kempegowda International Airport', 'Bengaluru'],
    [15, 65, 'Dropped pin', '15.00000, 65.00000'],
  ])('calls %d, %d "%s"', (lat, lng, name, address) => {
    expect(gazetteer.describePin({ lat, lng })).toMatchObject({ name, address });
  });

  it('never moves the pin or calls it approximate', () => {
    const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    const anywhere = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
    const inTown = fc.record({ lat: between(12.8, 13.2), lng: between(77.4, 77.8) });
    fc.assert(
      fc.property(fc.oneof(anywhere, inTown), pin => {
        expect(gazetteer.describePin(pin)).toMatchObject({ ...pin, approx: false });
      }),
    );
  });
});
