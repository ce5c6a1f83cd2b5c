import {
  DAY_MS,
  complaintFormSchema,
  hasReachedPartner,
  isInComplaintWindow,
  normalizeParagraphs,
  toIso,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aRide } from '../functions/support/samples';

const parseDescription = (text: string) => complaintFormSchema.shape.description.safeParse(text);

describe('a description', () => {
  it('keeps its paragraphs and loses stray whitespace', () => {
    expect(parseDescription('  ನೀಲಿ  bag\r\n\r\n\r\n\tback seat \n').data).toBe(
      'ನೀಲಿ bag\n\nback seat',
    );
  });

  it.each(['a', 'क', '🧳'])('takes 1,000 of "%s"', character => {
    expect(parseDescription(character.repeat(1000)).success).toBe(true);
  });

  it.each([
    ['1,001 characters', 'a'.repeat(1001), 'Use at most 1,000 characters.'],
    ['only whitespace', ' \n\u0000 ', 'Describe what happened.'],
  ])('is refused with %s', (_name, text, message) => {
    expect(parseDescription(text).error?.issues[0]?.message).toBe(message);
  });

  it('is unchanged by tidying it again', () => {
    const unit = fc.constantFrom('a', 'क', ' ', '\n', '\r', '\t', '\u0000', '\ud83e', '\uddf3');
    fc.assert(
      fc.property(fc.string({ unit }), text => {
        expect(normalizeParagraphs(normalizeParagraphs(text))).toBe(normalizeParagraphs(text));
      }),
    );
  });
});

it.each([
  [{ status: 'failed', driver: undefined }, false],
  [{ status: 'searching', driver: undefined }, false],
  [{ status: 'no_driver', driver: undefined, partnerRideId: 'P-1' }, true],
  [{ status: 'no_driver', driver: undefined, confirmedAt: toIso(0) }, true],
  [{ status: 'failed', driver: undefined, endReason: 'not_sent' }, false],
  [{ status: 'failed', driver: undefined, endReason: 'partner_silent' }, true],
  [{ status: 'failed', driver: undefined, endReason: 'closed_while_cancelling' }, true],
  [{ status: 'arriving' }, true],
  [{ status: 'completed', driver: undefined }, true],
] as const)('hasReachedPartner(%j) is %s', (fields, expected) => {
  expect(hasReachedPartner(aRide(fields))).toBe(expected);
});

it.each([
  [30 * DAY_MS, true],
  [30 * DAY_MS + 1, false],
])('isInComplaintWindow %d ms after the end is %s', (elapsedMs, expected) => {
  expect(isInComplaintWindow(aRide({ endedAt: toIso(0) }), elapsedMs)).toBe(expected);
});
