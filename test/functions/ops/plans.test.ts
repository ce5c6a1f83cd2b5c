import type { Partner } from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { StoredCatalog } from '../../../functions/src/ops/catalogStore';
import { loadCities, newCity, pickCities } from '../../../functions/src/ops/cities';
import { newPartner, type TypedPartner } from '../../../functions/src/ops/newPartner';
import { addPartner, switchPartner } from '../../../functions/src/ops/partners';
import { readCityFile } from '../../../functions/src/places/cityFile';
import { SHIPPED_CITY_FILE } from '../../../functions/tools/places/dataFiles';
import { writeTempCsv } from '../places/tempFiles';

const TYPED: TypedPartner = {
  name: ['Metro', 'Cabs'],
  adapter: 'ondc',
  rideTypes: ['cab,auto'],
  payments: ['Cash,UPI'],
  externalId: 'seller.example/Metro',
};

const METRO: Partner = {
  id: 'metro-cabs',
  name: 'Metro Cabs',
  rideTypes: ['cab', 'auto'],
  paymentMethods: ['Cash', 'UPI'],
  needsLink: false,
  active: false,
  adapter: 'ondc',
  externalId: 'seller.example/Metro',
};

const catalog: StoredCatalog = {
  cities: readCityFile(SHIPPED_CITY_FILE).map(newCity),
  partners: [{ ...METRO, active: true }],
  malformed: new Map(),
};

const cityIds = (typed: string, from = catalog): string[] =>
  pickCities(typed.split(' '), from).map(({ id }) => id);

describe('cities as people type them', () => {
  it.each([
    [' BANGALORE ', ['bengaluru']],
    ['ಬೆಂಗಳೂರು', ['bengaluru']],
    ['Ｐｕｎｅ，Bombay', ['pune', 'mumbai']],
    ['Pune New Delhi', ['pune', 'delhi']],
    ['pune, navi  mumbai and Gurgaon,', ['pune', 'mumbai', 'delhi']],
    ['Delhi-NCR; Noida & delhi', ['delhi']],
  ])('reads "%s"', (typed, ids) => expect(cityIds(typed)).toEqual(ids));

  it('takes "All" for every city', () => expect(cityIds('All')).toHaveLength(98));

  it('finds each shipped city by its id and by its name', () => {
    for (const { id, name } of catalog.cities) expect(cityIds(`${id}, ${name}`)).toEqual([id]);
  });

  it('finds any list of them, in any case and with any separator', () => {
    const cities = fc.shuffledSubarray(catalog.cities, { minLength: 1, maxLength: 3 });
    fc.assert(
      fc.property(cities, fc.constantFrom(',', ' ; ', ' ', ' and '), (some, separator) => {
        const typed = some.map(({ name }) => name.toUpperCase()).join(separator);
        expect(cityIds(typed)).toEqual(some.map(({ id }) => id));
      }),
      { numRuns: 30 },
    );
  });

  it.each([
    ['Pune, Port Atlantis', 'No city is called "Port Atlantis".'],
    [' , ', 'Name at least one city.'],
  ])('refuses "%s"', (typed, message) => expect(() => cityIds(typed)).toThrow(message));

  it('asks for the id when two cities share a name', () => {
    const cities = catalog.cities.slice(0, 2).map(city => ({ ...city, aliases: ['Metro'] }));
    expect(() => cityIds('metro', { ...catalog, cities })).toThrow('these ids: mumbai, delhi.');
  });

  it('says so when none are loaded', () => {
    expect(() => cityIds('all', { ...catalog, cities: [] })).toThrow('Run "cities load" first.');
  });
});

describe('loading cities', () => {
  const plan = loadCities(
    readCityFile(writeTempCsv('id,name,lat,lng,radiusKm\npune,Pune,18.5,73.9,41')),
  );
  const area = { center: { lat: 18.5, lng: 73.9 }, radiusKm: 41 };

  it('keeps the aliases and the dialling code that a file leaves out', () => {
    expect(plan(catalog).map(({ fields }) => fields)).toEqual([area]);
  });

  it('mends a malformed city without touching its flags', () => {
    const malformed = new Map([['cities/pune', 'center']]);
    const [change] = plan({ ...catalog, cities: [], malformed });
    expect([change?.write, change?.fields]).toEqual(['merge', { name: 'Pune', ...area }]);
  });
});

describe('a new partner', () => {
  it.each<Partial<TypedPartner>>([
    {},
    { name: ['  Metro   Cabs '], adapter: ' ONDC' },
    { id: ' Metro_CABS ', externalId: ' seller.example/Metro ' },
    { rideTypes: ['Cabs,', 'Auto', 'Rickshaw'] },
    { rideTypes: ['TAXI', 'cab', 'and', 'auto-rickshaws'] },
    { payments: ['cash', 'upi'] },
    { payments: ['CASH and Upi; cash,'] },
  ])('is the same with %j', typed => expect(newPartner({ ...TYPED, ...typed })).toEqual(METRO));

  it('can offer rentals over ONDC', () => {
    const { rideTypes } = newPartner({ ...TYPED, rideTypes: ['cab, rentals'] });
    expect(rideTypes).toEqual(['cab', 'rental']);
  });

  it('keeps the name of a wallet of its own', () => {
    const { paymentMethods } = newPartner({ ...TYPED, payments: ['phone pe,', 'Metro', 'Cash'] });
    expect(paymentMethods).toEqual(['PhonePe', 'Metro Cash']);
  });

  it.each<[Partial<TypedPartner>, string]>([
    [{ name: [' '] }, 'The name needs 1 to 60 characters.'],
    [{ id: '../' }, 'The id needs 1 to 128 letters or digits.'],
    [{ rideTypes: ['cab, bike'] }, 'No ride type is called "bike". Choose from cab, auto,'],
    [{ payments: [','] }, 'Name at least one payment method.'],
    [{ adapter: 'ondcc' }, 'No adapter is called "ondcc". Choose from ondc.'],
    [{ rideTypes: ['Out Station'] }, 'The ondc adapter serves only cab, auto, rental.'],
    [{ needsLink: true }, 'The ondc adapter cannot link accounts.'],
    [{ externalId: undefined }, "Give the partner's bpp_id"],
  ])('is refused with %j', (typed, message) => {
    expect(() => newPartner({ ...TYPED, ...typed })).toThrow(message);
  });

  it('changes nothing when added twice', () => expect(addPartner(METRO)(catalog)).toEqual([]));

  it('replaces another only when told to, and leaves it switched on', () => {
    const renamed = { ...METRO, name: 'Metro' };
    expect(() => addPartner(renamed)(catalog)).toThrow('The id metro-cabs is taken.');
    expect(addPartner(renamed, { replace: true })(catalog)).toMatchObject([
      { write: 'replace', fields: { name: 'Metro', active: true } },
    ]);
  });

  it('cannot be a second name for one seller', () => {
    expect(() => addPartner({ ...METRO, id: 'other' })(catalog)).toThrow('Metro Cabs already has');
  });
});

it('switches no partner on part of its name', () => {
  expect(() => switchPartner(['Metro'], false)(catalog)).toThrow('No partner is called "Metro".');
});
