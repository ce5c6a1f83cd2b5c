import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getOutline, getSound, splitWords } from '../../../functions/src/places/text/words';

const typed = fc.string({ unit: fc.constantFrom(..."abmgsthRD  .,-'&/16é६कोरमंड़\u200d") });

describe('splitWords', () => {
  it.each([
    ['M. G. Road', 'mg road'],
    ['T.Nagar', 't nagar'],
    ['St John’s  HOSPITAL', 'st johns hospital'],
    ['Koramangala 6th Block', 'koramangala 6 block'],
    ['Sector-18A', 'sector 18 a'],
    ['सेक्टर ६२', 'sector 62'],
    ['Café & Co', 'cafe and co'],
  ])('reads "%s" as "%s"', (text, words) => {
    expect(splitWords(text)).toEqual(words.split(' '));
  });

  it('gives only letters or only digits, whatever the text', () => {
    fc.assert(
      fc.property(fc.oneof(typed, fc.string({ unit: 'binary' })), text => {
        for (const word of splitWords(text)) expect(word).toMatch(/^(\d+|[\p{L}\p{M}]+)$/u);
      }),
    );
  });

  it('changes nothing the second time', () => {
    fc.assert(
      fc.property(typed, text => {
        expect(splitWords(splitWords(text).join(' '))).toEqual(splitWords(text));
      }),
    );
  });

  it('ignores case, padding and Unicode form', () => {
    fc.assert(
      fc.property(typed, text => {
        const retyped = ` ${text.toUpperCase().replaceAll(' ', ' \t')} `.normalize('NFD');
        expect(splitWords(retyped)).toEqual(splitWords(text));
      }),
    );
  });
});

describe('getSound', () => {
  it.each([
    ['yeshwanthpur', 'yesvantpur'],
    ['velachery', 'velacheri'],
    ['ameerpet', 'amirpet'],
    ['कोरमंगला', 'koramangala'],
    ['चंडीगढ़', 'chandigarh'],
    ['चेंबूर', 'chembur'],
  ])('is the same for %s and %s', (one, other) => {
    expect(getSound(one)).toBe(getSound(other));
  });

  it('keeps different names apart', () => {
    expect(new Set(['pune', 'puri', 'patna', 'panaji'].map(getSound)).size).toBe(4);
  });

  it('keeps the consonants of an English word written in Devanagari', () => {
    expect(getOutline(getSound('प्लेस'))).toBe(getOutline(getSound('place')));
  });
});
