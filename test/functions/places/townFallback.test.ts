import { beforeAll, describe, expect, it } from 'vitest';
import type { Gazetteer } from '../../../functions/src/places/gazetteer';
import { BENGALURU, CHANDIGARH, DELHI, PATIALA, PUNE } from './cityPoints';
import { createGazetteer } from './createGazetteer';

let gazetteer: Gazetteer;

beforeAll(async () => {
  gazetteer = await createGazetteer([
    'Bengaluru,city,12.9719,77.5937,98,Karnataka,Bangalore',
    'Hyderabad,city,17.384,78.456,97,Telangana',
    'Mysuru,city,12.298,76.639,93,Karnataka,Mysore',
    'Srinagar,city,34.086,74.806,93,Jammu and Kashmir',
    'Patiala,city,30.336,76.392,91,Punjab',
    'Tirupati,city,13.636,79.42,90,Andhra Pradesh',
    'Madikeri,town,12.424,75.739,73,Karnataka,Coorg',
    'Ooty,town,11.411,76.697,73,Tamil Nadu',
    'Kodaikanal,town,10.238,77.489,73,Tamil Nadu',
    'Kodaikanal Lake,landmark,10.234,77.486,66,Tamil Nadu',
    'Omkareshwar,town,22.245,76.151,68,Madhya Pradesh',
    'Udupi,town,13.335,74.746,67,Karnataka',
    'Shivapura,town,12.6,77.05,45,Karnataka',
    'Drive In Road,road,23.046,72.53,64,Gujarat',
    'Ahmedabad,city,23.026,72.587,97,Gujarat',
  ]);
});

describe('an unknown place in a town that the text names', () => {
  it.each([
    ['patiala bus stand', PATIALA, 'Patiala'],
    ['rajindra hospital patiala', PATIALA, 'Patiala'],
    ['patiala rajindra hospital', PATIALA, 'Patiala'],
    ['Rajindra Hospital, Patiala', PATIALA, 'Patiala'],
  ])('gives the rider’s own town, marked approximate: %s', (text, near, name) => {
    expect(gazetteer.search(text, near)).toMatchObject([{ name, approx: true }]);
  });

  it.each([
    ['patiala bus stand', CHANDIGARH, 'Patiala'],
    ['rajindra hospital patiala', CHANDIGARH, 'Patiala'],
    ['coorg resort', BENGALURU, 'Madikeri'],
    ['mysore new bus stand', BENGALURU, 'Mysuru'],
    ['mysore palace road hotel', BENGALURU, 'Mysuru'],
    ['ooty lake', BENGALURU, 'Ooty'],
    ['ooty botanical garden', DELHI, 'Ooty'],
    ['sterling resort ooty', BENGALURU, 'Ooty'],
    ['hotel in ooty', BENGALURU, 'Ooty'],
    ['tirupati temple', BENGALURU, 'Tirupati'],
  ])('gives another town, marked approximate: %s', (text, near, name) => {
    expect(gazetteer.search(text, near)).toMatchObject([{ name, approx: true }]);
  });
});

describe('an unknown place that only has a town’s name', () => {
  it.each([
    ['a road', 'Mysore Road', BENGALURU],
    ['a bus stand on that road', 'mysore road bus stand', BENGALURU],
    ['a restaurant', 'Hyderabad Biryani House', BENGALURU],
    ['a restaurant', 'Udupi Grand', BENGALURU],
    ['a hotel', 'udupi hotel', BENGALURU],
    ['a hotel', 'udupi palace', BENGALURU],
    ['a bus stop at a restaurant', 'udupi garden bus stop', BENGALURU],
    ['a building', 'Patiala House', DELHI],
    ['a building', 'ooty lake apartments', BENGALURU],
    ['a shop in a neighbouring city', 'patiala shahi lassi', CHANDIGARH],
    ['a landmark in an address', 'Zxqv Towers, near Tirupati Temple', BENGALURU],
    ['a temple in the rider’s metropolis', 'tirupati temple bangalore', BENGALURU],
    ['a temple in another state', 'tirupati temple, Karnataka', BENGALURU],
    ['the namesake of a remote town', 'omkareshwar temple', PUNE],
    ['the namesake of a small town', 'shivapura lake', BENGALURU],
    ['a common locality', 'sri nagar bus stand', BENGALURU],
  ])('does not give the town for %s: %s', (_, text, near) => {
    expect(gazetteer.search(text, near)).toEqual([]);
  });
});

it('gives a known place in a distant town instead of the town', () => {
  const places = gazetteer.search('kodaikanal lake', BENGALURU);
  expect(places).toMatchObject([{ name: 'Kodaikanal Lake', approx: false }]);
});

it('does not split the name of a road at "in"', () => {
  const places = gazetteer.search('zxqv flats drive in road ahmedabad', BENGALURU);
  expect(places).toMatchObject([{ name: 'Drive In Road' }]);
});
