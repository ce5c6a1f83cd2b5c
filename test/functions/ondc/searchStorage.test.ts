import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitIntoDocuments } from '../../../functions/src/partners/ondc/storage/searches';

const answerLists = fc
  .array(fc.integer({ min: 1, max: 200_000 }), { maxLength: 30 })
  .map(lengths => lengths.map(length => '₹'.repeat(length)));

const getLengths = (answers: string[]) => answers.map(answer => answer.length);

it('keeps every answer of a batch, in order, when it splits them into documents', () => {
  fc.assert(
    fc.property(answerLists, answers => {
      expect(getLengths(splitIntoDocuments(answers).flat())).toEqual(getLengths(answers));
    }),
  );
});

it("keeps each document under Firestore's limit of 1 MiB", () => {
  fc.assert(
    fc.property(answerLists, answers => {
      for (const group of splitIntoDocuments(answers)) {
        expect(Buffer.byteLength(group.join())).toBeLessThan(2 ** 20);
      }
    }),
    { numRuns: 20 },
  );
});
