import {
  formatDayAndClock,
  getFirstName,
  isoTimeSchema,
  mobileSchema,
  nameSchema,
  savedPlaceSchema,
  normalizeLine,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const getIssueMessages = (schema, typed) =>
  schema.safeParse(typed).error?.issues.map(issue => issue.message);

describe('mobile numbers', () => {
  test.each([
    ['9123456789', '9123456789'],
    ['+91 98765 43210', '9876543210'],
    ['098765-43210', '9876543210'],
    ['९८७६५४३२१०', '9876543210'],
    ['+৯১ ৯৮৭৬৫ ৪৩২১০', '9876543210'],
    ['98765\ufe0f43210', '9876543210'],
    ['\u202a+91 (98765) 43210\u202c', '9876543210'],
  ])('%s is %s', (typed, digits) => expect(mobileSchema.parse(typed)).toBe(digits));

  test.each([
    ['5876543210', 'Indian mobile numbers start with 6, 7, 8 or 9.'],
    ['98765 4321', 'Enter a 10-digit Indian mobile number.'],
    ['+1 987 654 3210', 'Enter a 10-digit Indian mobile number.'],
    ['+91 2345 6789', 'Enter a 10-digit Indian mobile number.'],
  ])('%s is refused with the reason', (typed, reason) =>
    expect(getIssueMessages(mobileSchema, typed)).toEqual([reason]),
  );

  test.each([
    'deva',
    'beng',
    'guru',
    'gujr',
    'orya',
    'tamldec',
    'telu',
    'knda',
    'mlym',
    'arabext',
    'mathsans',
  ])('digits in the numbering system %s are accepted', numberingSystem => {
    const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect(mobileSchema.parse(typed)).toBe('9876543210');
  });

  test('any prefix and any separators give the same ten digits', () => {
    const numbers = fc.integer({ min: 6e9, max: 1e10 - 1 }).map(String);
    const prefixes = fc.constantFrom('', '0', '91', '+91', '0091', '+91 0');
    const separators = fc.constantFrom('', ' ', '-', '.', '\u00a0', '–');
    fc.assert(
      fc.property(numbers, prefixes, separators, fc.nat(10), (digits, prefix, separator, cut) => {
        const typed = [prefix, digits.slice(0, cut), digits.slice(cut)].join(separator);
        expect(mobileSchema.parse(typed)).toBe(digits);
      }),
    );
  });
});

test.each(['\u200b', '\ufe0f', '\u3164', '\u2800', '\u200d \u00ad\u2060'])(
  'a name of only the invisible characters %j is refused',
  name => expect(getIssueMessages(nameSchema, name)).toEqual(['Enter a name.']),
);

test('a name keeps the zero-width joiner that shapes its letters', () => {
  expect(nameSchema.parse('दर्\u200dया')).toBe('दर्\u200dया');
});

test.each([
  ['Asha Rao', 'Asha'],
  ['K. S. Tara Menon', 'Tara'],
  ['K.S.Tara', 'Tara'],
  ['K S Tara', 'Tara'],
  ['KS Tara', 'Tara'],
  ['Dr. Om Prakash', 'Om'],
  ['के. एस. तारा', 'तारा'],
  ['A. R.', 'A. R.'],
])('the first name of %s is %s', (name, expected) => expect(getFirstName(name)).toBe(expected));

test('labels are trimmed, 1 to 30 characters, in any script', () => {
  const { label } = savedPlaceSchema.shape;
  expect(label.parse('  नानी  का\nघर ')).toBe('नानी का घर');
  expect(getIssueMessages(label, '   ')).toEqual(['Enter a label.']);
  expect(getIssueMessages(label, 'x'.repeat(31))).toEqual(['Use at most 30 characters.']);
});

test('normalizeLine removes unpaired surrogates and keeps surrogate pairs', () => {
  expect(normalizeLine('Gate\udc002 🛺\ud83d')).toBe('Gate 2 🛺');
});

test('times are stored in UTC and read in IST', () => {
  const stored = isoTimeSchema.parse('2027-01-09T00:30:00+05:30');
  expect(stored).toBe('2027-01-08T19:00:00.000Z');
  expect(formatDayAndClock(stored, Date.parse('2027-01-08T18:29:00Z'))).toBe('Tomorrow, 00:30');
  expect(formatDayAndClock(stored, Date.parse('2027-01-08T18:30:00Z'))).toBe('Today, 00:30');
  expect(formatDayAndClock(stored, Date.parse('2027-01-02T00:00:00Z'))).toBe('Sat, 9 Jan, 00:30');
});
