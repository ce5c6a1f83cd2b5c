import { CONTACT_IDS, type TrustedContact } from '@kitna/core';
import fc from 'fast-check';
import { ValidationError } from '../../../src/infrastructure/failures';
import { applyContactEdit, type ContactEdit } from '../../../src/modules/safety/contactRules';

const person = fc.nat(7).map(digit => ({ name: `Friend ${digit}`, phone: `900000000${digit}` }));
const contactEdit = fc.record({
  fields: person,
  original: fc.option(person, { nil: undefined }),
  knownContacts: fc.array(person, { maxLength: 2 }),
});

type Invariant = (after: TrustedContact[], before: TrustedContact[], edit: ContactEdit) => void;

const checkEveryEdit = (invariant: Invariant): void =>
  fc.assert(
    fc.property(fc.array(contactEdit, { size: 'medium' }), edits => {
      let stored: TrustedContact[] = [];
      for (const edit of edits) {
        const before = stored;
        try {
          stored = applyContactEdit(before, edit);
        } catch (error) {
          expect(error).toBeInstanceOf(ValidationError);
        }
        invariant(stored, before, edit);
      }
    }),
    { seed: 112, numRuns: 50 },
  );

test('no sequence of edits repeats a number', () => {
  checkEveryEdit(after => expect(new Set(after.map(({ phone }) => phone)).size).toBe(after.length));
});

test('every contact has its own one of the five ids', () => {
  checkEveryEdit(after => {
    const usedIds = CONTACT_IDS.filter(id => after.some(contact => contact.id === id));
    expect(usedIds).toHaveLength(after.length);
  });
});

test('an edit from an outdated list changes no other contact', () => {
  checkEveryEdit((after, before, { original }) => {
    const otherContacts = before.filter(({ phone }) => phone !== original?.phone);
    expect(after).toEqual(expect.arrayContaining(otherContacts));
  });
});
