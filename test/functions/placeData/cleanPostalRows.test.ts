import { describe, expect, it } from 'vitest';
import { isGenericName } from '../../../functions/tools/places/genericNames';
import type { PlaceRow } from '../../../functions/tools/places/placeFile';
import { cleanPostalRows } from '../../../functions/tools/places/postal/cleanPostalRows';
import { createRow } from './placeRows';

const createOffice = (name: string, lat: number, pincode = '560099') =>
  createRow(name, lat, { pincode, source: 'indiapost' });
const createPinCode = (pincode: string, lat: number, office = 'Other') => ({
  ...createOffice(pincode, lat, pincode),
  kind: 'pincode',
  aliases: [office],
});
const createTrusted = (name: string, lat: number) => createRow(name, lat, { source: 'geonames' });
const createDistrict = (code: string, lat: number, spacing: number) =>
  [-4, -3, -2, -1, 0, 1, 2, 3, 4].map((step, index) =>
    createPinCode(`${code}00${index}`, lat + step * spacing),
  );

/** A city of radius 15 km at latitude 13, inside the circle of a rural district. */
const DISTRICTS = [...createDistrict('560', 13, 0.01), ...createDistrict('562', 13.6, 0.25)];

/** What becomes of `row` among `otherRows` and `DISTRICTS`. */
const cleanRow = (row: PlaceRow, ...otherRows: PlaceRow[]) =>
  cleanPostalRows([{ ...row, state: 'subject' }, ...otherRows, ...DISTRICTS]).find(
    ({ state }) => state === 'subject',
  );

describe('a post office outside its district', () => {
  it('is dropped', () => {
    expect(cleanRow(createOffice('Neem', 12.8))).toBeUndefined();
  });

  it('moves to a trusted namesake in the district, as approximate', () => {
    const row = cleanRow(createOffice('Neem Nagar', 12.8), createTrusted('Nimnagar', 13.05));
    expect(row).toMatchObject({ lat: 13.05, approx: true });
  });

  it('moves to the namesake of its leading words', () => {
    const row = cleanRow(
      createPinCode('560099', 12.8, 'Neem CC Block'),
      createTrusted('Neem', 13.05),
    );
    expect(row).toMatchObject({ lat: 13.05 });
  });

  it('does not move to a namesake in another region', () => {
    expect(cleanRow(createOffice('Neem', 12.8), createTrusted('Neem', 20))).toBeUndefined();
  });

  it('is not supported by other wrong points beside it', () => {
    expect(cleanRow(createOffice('Neem', 12.8), createPinCode('560098', 12.801))).toBeUndefined();
  });

  it('stays where a trusted namesake confirms it', () => {
    const row = cleanRow(createOffice('Neem', 12.8), createTrusted('Neem', 12.81));
    expect(row).toMatchObject({ lat: 12.8, pincode: '560099' });
  });

  it('stays beside a confirmed office of its district', () => {
    const neighbour = [createOffice('Teak', 12.82, '560098'), createTrusted('Teak', 12.82)];
    expect(cleanRow(createOffice('Neem', 12.8), ...neighbour)).toMatchObject({ lat: 12.8 });
  });
});

describe('a post office inside its district', () => {
  const office = createOffice('Neem', 13);

  it('stays when it has no namesake', () => {
    expect(cleanRow(office)).toMatchObject({ lat: 13, pincode: '560099', approx: false });
  });

  it('moves to a trusted namesake a few kilometres away', () => {
    expect(cleanRow(office, createTrusted('Neem', 13.06))).toMatchObject({ lat: 13.06 });
  });

  it('stays as a second place of that name beside a confirmed office of its PIN code', () => {
    const neighbour = [createOffice('Teak', 13.005), createTrusted('Teak', 13.005)];
    expect(cleanRow(office, createTrusted('Neem', 13.06), ...neighbour)).toMatchObject({ lat: 13 });
  });
});

describe('PIN codes', () => {
  it('drops a village office that was placed at its namesake in the city', () => {
    expect(cleanRow(createOffice('Neem', 13, '562099'), createTrusted('Neem', 13))).toBeUndefined();
  });

  it("removes a distant district's PIN code from a town", () => {
    const town = createRow('Neem', 20, {
      kind: 'town',
      pincode: '560099',
      source: 'geonames+indiapost',
    });
    expect(cleanRow(town)).toMatchObject({ lat: 20, pincode: '' });
  });

  it('removes the PIN code of a city office 7 km from that code', () => {
    expect(cleanRow(createOffice('Neem', 13.063, '560004'))).toMatchObject({ pincode: '' });
  });

  it('drops a city office 12 km from its PIN code', () => {
    expect(cleanRow(createOffice('Neem', 12.89, '560004'))).toBeUndefined();
  });

  it('keeps the PIN code of a rural office 12 km from that code', () => {
    expect(cleanRow(createOffice('Neem', 13.71, '562004'))).toMatchObject({ pincode: '562004' });
  });
});

describe('isGenericName', () => {
  it.each([
    ['Sector', 'town'],
    ['BANK', 'town'],
    ['Tower B', 'apartment'],
    ['12', 'office'],
    ['--', 'road'],
  ])('is true for %s', (name, kind) => {
    expect(isGenericName(name, kind)).toBe(true);
  });

  it.each([
    ['Sector 18', 'locality'],
    ['C Block', 'locality'],
    ['Fort', 'locality'],
    ['Park Street', 'road'],
  ])('is false for %s', (name, kind) => {
    expect(isGenericName(name, kind)).toBe(false);
  });
});
