import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseAddress } from '../../../functions/src/places/text/address';
import { splitSubdivisions } from '../../../functions/src/places/text/subdivisions';

const listParts = (text: string) => parseAddress(text).parts.map(({ words }) => words.join(' '));

describe('parseAddress', () => {
  it.each([
    ['Flat No. B-704, 3rd Floor, Baner', ['baner']],
    ['H.No 8-2-293/82/A, Jubilee Hills', ['jubilee hills']],
    ['C-2/45 Janakpuri', ['janakpuri']],
    ['#12, 80 Feet Road, 4th Block', ['80 feet road', '4 block']],
    ['4th Block 5th Cross Jayanagar', ['4 block 5 cross jayanagar']],
    ['Malad (W), Mumbai', ['malad w', 'mumbai']],
    ['Address: Adyar, Mob: +91 98765 43210', ['adyar']],
    ['Bank of Maharashtra, Kothrud', ['bank maharashtra', 'kothrud']],
    ['Adyar, near Bank of Maharashtra', ['adyar', 'bank maharashtra']],
    ['baner pune maharashtra india', ['baner pune']],
  ])('reduces "%s" to %j', (text, expectedParts) => {
    expect(listParts(text)).toEqual(expectedParts);
  });

  it.each(['Opp.', 'near', 'Nr', 'next to', 'in front of', 'B/H'])(
    'takes what follows "%s" as context',
    relation => {
      expect(parseAddress(`Kothrud ${relation} Water Tank`).parts).toEqual([
        { words: ['kothrud'], isContext: false },
        { words: ['water', 'tank'], isContext: true },
      ]);
    },
  );

  it('finds the PIN code and the state however they are written', () => {
    const separator = fc.constantFrom(' ', ', ', '-', ' - ');
    const pincode = fc.constantFrom('600020', '600 020', 'PIN: 600020', 'Pin code 600020');
    const state = fc.constantFrom('TN', 'T.N.', 'Tamilnadu', 'TAMIL NADU');
    const ending = fc
      .tuple(pincode, state)
      .chain(pair => fc.shuffledSubarray(pair, { minLength: 2 }));
    const country = fc.constantFrom('', ', India', ', IN');
    fc.assert(
      fc.property(separator, ending, country, (gap, endingParts, countryText) => {
        expect(parseAddress(['Chennai', ...endingParts].join(gap) + countryText)).toMatchObject({
          parts: [{ words: ['chennai'] }],
          pincode: '600020',
          state: 'Tamil Nadu',
        });
      }),
    );
  });

  it('gives no empty part or word, whatever the text', () => {
    const fragment = fc.constantFrom(...' ,-()/#', 'flat', 'near', '12', 'b', 'up', 'india', 'नगर');
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: fragment }), fc.string({ unit: 'binary' })), text => {
        expect(listParts(text).filter(part => !/^\S+( \S+)*$/.test(part))).toEqual([]);
      }),
    );
  });
});

describe('splitSubdivisions', () => {
  it.each([
    ['btm 2 stage', 'btm', ['2 stage']],
    ['sector 21 c faridabad', 'faridabad', ['sector 21 c']],
    ['dlf ph iii west', 'dlf', ['ph iii', 'west']],
  ])('splits "%s"', (text, baseText, subdivisionTexts) => {
    expect(splitSubdivisions(text.split(' '))).toEqual({
      baseWords: baseText.split(' '),
      subdivisions: subdivisionTexts.map(subdivision => subdivision.split(' ')),
    });
  });

  it('keeps every word exactly once', () => {
    const word = fc.constantFrom('sector', 'block', 'west', '2', 'a', 'rohini');
    fc.assert(
      fc.property(fc.array(word), words => {
        const { baseWords, subdivisions } = splitSubdivisions(words);
        expect([...baseWords, ...subdivisions.flat()].sort()).toEqual(words.toSorted());
      }),
    );
  });
});
