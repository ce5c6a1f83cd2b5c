import fc from 'fast-check';
import { distance } from 'fastest-levenshtein';
import { beforeAll, expect, it } from 'vitest';
import { IndexFiles } from '../../../functions/src/places/index/indexFiles';
import { PlaceTable } from '../../../functions/src/places/index/placeTable';
import { Vocabulary } from '../../../functions/src/places/index/vocabulary';
import { isInCircle } from '../../../functions/src/places/geometry';
import { createGazetteer } from './createGazetteer';
import { tempDirectory } from './tempFiles';

/** Enough for every file of the index to span several pages. */
const PLACE_COUNT = 5000;

const PLACES = Array.from({ length: PLACE_COUNT }, (_, index) => ({
  name: `zq${String(index).replace(/\d/g, digit => 'bdfgjklmnp'.charAt(Number(digit)))}`,
  lat: (1200 + (index % 100)) / 100,
  lng: (7700 + Math.floor(index / 100)) / 100,
}));

const anyPlace = fc.constantFrom(...PLACES);

let places: PlaceTable;
let vocabulary: Vocabulary;

beforeAll(async () => {
  await createGazetteer(PLACES.map(({ name, lat, lng }) => `${name},landmark,${lat},${lng}`));
  const files = new IndexFiles(tempDirectory);
  places = new PlaceTable(files);
  vocabulary = new Vocabulary(files);
});

it('finds every word, also one that lies across two pages', () => {
  expect(PLACES.filter(({ name }) => vocabulary.findId(name) === undefined)).toEqual([]);
});

it('finds exactly the places inside a circle', () => {
  fc.assert(
    fc.property(anyPlace, fc.integer({ min: 1, max: 8 }), (center, radiusKm) => {
      const circle = { center, radiusKm };
      const names = places
        .findOfKind('landmark', circle)
        .map(place => places.readPlace(place).name);
      const expected = PLACES.filter(place => isInCircle(place, circle)).map(({ name }) => name);
      expect(names.sort()).toEqual(expected.sort());
    }),
  );
});

it('finds every word that is one edit away', () => {
  fc.assert(
    fc.property(anyPlace, ({ name: word }) => {
      const words = vocabulary.findByOneEdit(word).map(id => vocabulary.getWord(id));
      const expected = PLACES.map(({ name }) => name).filter(name => distance(name, word) === 1);
      expect(words).toEqual(expect.arrayContaining(expected));
    }),
  );
});
