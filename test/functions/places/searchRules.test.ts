import { beforeAll, describe, expect, it } from 'vitest';
import type { Gazetteer } from '../../../functions/src/places/gazetteer';
import { HINTS } from '../../../functions/src/places/pasted/pastedText';
import { BENGALURU, CHANDIGARH, DELHI, MUMBAI, MYSURU, PANIPAT } from './cityPoints';
import { createGazetteer } from './createGazetteer';

let gazetteer: Gazetteer;

const findNames = (text: string, near: typeof DELHI) =>
  gazetteer.search(text, near).map(({ name }) => name);

beforeAll(async () => {
  gazetteer = await createGazetteer([
    'Bengaluru,city,12.9719,77.5937,98,Karnataka,Bangalore',
    'BTM Layout,locality,12.916,77.61,75,Karnataka',
    'HAL 2nd Stage,locality,12.97,77.64,65,Karnataka',
    '2nd Cross HAL 3rd Stage,road,12.97,77.66,33,Karnataka',
    'Gandhi Nagar,locality,12.98,77.58,66,Karnataka',
    'Yelahanka,locality,13.1,77.59,72,Karnataka',
    'Manyata Tech Park,business_park,13.047,77.62,76,Karnataka',
    'Apollo Hospital,hospital,12.9,77.6,70,Karnataka',
    'Apollo Hospital,hospital,13.06,80.25,70,Tamil Nadu',
    'Apollo Hospital,hospital,17.41,78.41,70,Telangana',
    'Neem Residency,apartment,12.915,77.612,40,Karnataka',
    'Neem Residency,apartment,13.102,77.592,40,Karnataka',
    '560064,pincode,13.11,77.58,30,Karnataka,Attur',
    'Hosur,town,12.736,77.83,66,Tamil Nadu',
    'Hosur Railway Station,rail_station,12.718,77.823,60,Tamil Nadu',
    'Mysuru,city,12.3,76.65,93,Karnataka,Mysore',
    'Thane,city,19.197,72.964,94,Maharashtra',
    'Thane Railway Station,rail_station,19.186,72.976,80,Maharashtra',
    'Bandra West,locality,19.06,72.83,80,Maharashtra',
    'Mulund West,locality,19.175,72.945,70,Maharashtra',
    'Dr Rao Chowk,locality,19.1,72.9,50,Maharashtra',
    'Mussoorie,town,30.46,78.07,73,Uttarakhand',
    'Sector 44 Chandigarh,locality,30.71,76.75,64,Chandigarh',
    '122001,pincode,28.59,77.31,30,Uttar Pradesh',
    'Fort,locality,26.46,80.35,49,Uttar Pradesh',
    'Sindhi Colony,locality,26.93,75.79,49,Rajasthan',
    'Mahilpur,town,31.36,76.03,56,Punjab',
    'Noida,city,28.58,77.33,90,Uttar Pradesh',
    'Gurugram,city,28.46,77.03,89,Haryana,Gurgaon',
    'Sector 14 Noida,locality,28.59,77.3,64,Uttar Pradesh',
    'Dwarka,locality,28.59,77.05,78,Delhi',
    'Dwarka Sector 6,locality,28.59,77.06,64,Delhi',
    'Dwarka Sector 14,locality,28.6,77.03,64,Delhi',
    'Indira Gandhi International Airport,airport,28.557,77.087,95,Delhi,DEL',
    'Delhi Airport Terminal 1,airport_terminal,28.564,77.119,78,Delhi,Delhi Domestic Airport',
    'Delhi Airport Terminal 3,airport_terminal,28.555,77.086,80,Delhi',
    'Hindon Airport,airport,28.7,77.34,94,Uttar Pradesh',
  ]);
});

describe('a place outside the rider’s city', () => {
  it.each([
    ['a look-alike', 'mahipalpur', DELHI],
    ['a common word', 'fort', MUMBAI],
    ['a name that many cities have', 'sindhi colony', BENGALURU],
    ['a well-known name that several cities have', 'apollo hospital', DELHI],
    ['a later word of its name', 'gandhi international', MUMBAI],
    ['a road named after it', 'Zxqv Towers, Mysore Road', BENGALURU],
    ['a main road that leads to it', 'Zxqv Towers, Hosur Main Road', BENGALURU],
    ['a remote namesake in an address', 'Zxqv Towers, Mahilpur', BENGALURU],
    ['a shop named after it', 'Mysore Silks', BENGALURU],
  ])('is not found by %s: %s', (_, text, near) => {
    expect(findNames(text, near)).toEqual([]);
  });

  it.each(['mysuru', 'mysu', 'mysore', 'mysoore'])(
    'is found by its name or its start: %s',
    text => {
      expect(findNames(text, BENGALURU)).toEqual(['Mysuru']);
    },
  );

  it('is found by a well-known name that only its city has', () => {
    expect(findNames('yelahanka', DELHI)).toEqual(['Yelahanka']);
  });

  it('is found by a common name from a neighbouring city', () => {
    expect(gazetteer.search('apollo hospital', MYSURU)).toMatchObject([{ lat: 12.9 }]);
  });

  it('is found despite a typo if it is a popular destination', () => {
    expect(findNames('mussorie', DELHI)).toEqual(['Mussoorie']);
  });
});

it('does not read a word as a two-letter abbreviation with the same sound', () => {
  expect(findNames('dadar', MUMBAI)).toEqual([]);
});

it('puts a sector in the town that its name gives, whichever PIN code is nearest', () => {
  expect(gazetteer.search('sector 14 noida', DELHI)).toMatchObject([{ address: 'Noida' }]);
});

describe('an unknown place', () => {
  it.each([
    ['thane west', MUMBAI, 'Thane'],
    ['btm 2nd stage', BENGALURU, 'BTM Layout'],
    ['Manyata Gate 3', BENGALURU, 'Manyata Tech Park'],
    ['dwarka sector 31', DELHI, 'Dwarka'],
    ['sector 14 gurgaon', DELHI, 'Gurugram'],
    ['H.No 1234, Sector 44-B', CHANDIGARH, 'Sector 44 Chandigarh'],
    ['SCO 45, Sector 44', CHANDIGARH, 'Sector 44 Chandigarh'],
    ['Hotel Zxqv, Mysore', BENGALURU, 'Mysuru'],
    ['Zxqv Towers, Bengaluru 560064', BENGALURU, 'Attur'],
  ])('gives only the area that "%s" names, marked approximate', (text, near, name) => {
    expect(gazetteer.search(text, near)).toMatchObject([{ name, approx: true }]);
  });

  it.each([
    ['Zxqv Towers, Thane Public Library', MUMBAI],
    ['zxqv west', MUMBAI],
    ['zxqv 2nd stage', BENGALURU],
    ['zxqv sector 14', DELHI],
    ['Zxqv Towers, Bengaluru', BENGALURU],
    ['Gandhi Nagar, Kerala', BENGALURU],
  ])('gives nothing for "%s"', (text, near) => {
    expect(findNames(text, near)).toEqual([]);
  });
});

describe('an address', () => {
  it('chooses the namesake in its locality', () => {
    const [first] = gazetteer.search('Neem Residency, Yelahanka', BENGALURU);
    expect(first).toMatchObject({ name: 'Neem Residency', lat: 13.102, approx: false });
  });

  it('leads with its locality when the only known branch is elsewhere', () => {
    expect(findNames('Apollo Hospital, Yelahanka', BENGALURU)[0]).toBe('Yelahanka');
  });

  it('leads with its town when the only known namesake is in another', () => {
    expect(findNames('Gandhi Nagar, Hosur', BENGALURU)[0]).toBe('Hosur');
  });

  it('does not take a house number for a sector', () => {
    expect(findNames('B-14, Sector 6, Dwarka', DELHI)[0]).toBe('Dwarka Sector 6');
  });

  it('keeps a number with its own stage', () => {
    expect(findNames('hal 2nd stage', BENGALURU)).toEqual(['HAL 2nd Stage']);
  });
});

describe('an airport with several terminals', () => {
  const [T1, T3] = ['Delhi Airport Terminal 1', 'Delhi Airport Terminal 3'];

  it.each(['indira gandhi airport', 'DEL'])('is listed as its terminals for "%s"', text => {
    expect(findNames(text, DELHI)).toEqual([T3, T1]);
  });

  it('keeps its terminals together, ahead of another airport', () => {
    expect(findNames('airport', DELHI)).toEqual([T3, T1, 'Hindon Airport']);
  });

  it('leads with the domestic terminal when asked for it', () => {
    expect(findNames('domestic airport', DELHI)[0]).toBe(T1);
  });

  it('gives only the terminal that the text names', () => {
    expect(findNames('Indira Gandhi International Airport T1', DELHI)).toEqual([T1]);
  });

  it('is found from a nearby city that has no airport', () => {
    expect(findNames('airport', PANIPAT)).toContain(T3);
  });
});

describe('a short plus code', () => {
  const CODE_POINT = { lat: expect.closeTo(12.9742, 3), lng: expect.closeTo(77.5934, 3) };

  it('is decoded in the city that follows it, wherever the rider is', () => {
    const { places } = gazetteer.resolveText('XHFV+M9 Bengaluru, Karnataka', DELHI);
    expect(places).toMatchObject([{ ...CODE_POINT, kind: 'pin', approx: false }]);
  });

  it('is decoded near the rider when nothing follows it', () => {
    const { places } = gazetteer.resolveText('xhfv+m9', BENGALURU);
    expect(places).toMatchObject([{ ...CODE_POINT, approx: false }]);
  });

  it('is approximate when its town is unknown', () => {
    const { places } = gazetteer.resolveText('XHFV+M9 Zxqvpur', BENGALURU);
    expect(places).toMatchObject([{ approx: true }]);
  });

  it('asks for its city when the rider’s location is unknown too', () => {
    expect(gazetteer.resolveText('XHFV+M9')).toEqual({
      places: [],
      hint: HINTS.plusCodeWithoutTown,
    });
  });
});
