import { formatDistance, splitByMatch, stopDetail, stopLine } from '@kitna/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const bracketed = (name, typed) =>
  splitByMatch(name, typed)
    .map(({ text, matched }) => (matched ? `[${text}]` : text))
    .join('');

test.each([
  ['koram', '[Koram]angala 6th Block'],
  ['  BLOCK  koram ', '[Koram]angala 6th [Block]'],
  ['indira nagar', '[Indiranagar]'],
  ['mgroad', '[M.G. Road]'],
  ['gala', 'Koramangala'],
  ['(.*) [\\', 'Koramangala'],
  ['दिल्ली', 'नई [दिल्ली]'],
])('typing %j marks %s', (typed, marked) => {
  expect(bracketed(marked.replace(/[[\]]/g, ''), typed)).toBe(marked);
});

test('marking never changes a name, whatever is typed', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'abA .-(\\') }),
  );
  fc.assert(
    fc.property(text, text, (name, typed) => {
      expect(splitByMatch(name, typed).reduce((all, piece) => all + piece.text, '')).toBe(name);
    }),
  );
});

test.each([
  [0, '0 m'],
  [847, '850 m'],
  [996, '1.0 km'],
  [4460, '4.5 km'],
  [9960, '10 km'],
  [128_460, '128 km'],
])('%i metres read as %s', (metres, words) => {
  expect(formatDistance(metres)).toBe(words);
});

test.each([
  [{ name: 'Adyar', address: 'Adyar, Chennai' }, 'Adyar, Chennai', 'Chennai'],
  [{ name: 'Work', address: 'Adyar, Chennai' }, 'Work', 'Adyar, Chennai'],
  [{ address: 'Adyar, Chennai' }, 'Adyar, Chennai', ''],
])('%j says nothing twice', (stop, line, detail) => {
  expect([stopLine(stop), stopDetail(stop)]).toEqual([line, detail]);
});
