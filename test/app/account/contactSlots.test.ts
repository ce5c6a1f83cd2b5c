import { CONTACT_IDS, type TrustedContact } from '@kitna/core';
import fc from 'fast-check';
import { slotFor } from '../../../src/modules/safety/contactSlots';

const person = fc.nat(7).map(digit => ({ name: `Friend ${digit}`, phone: `900000000${digit}` }));
const saves = fc.array(fc.tuple(person, fc.option(person, { nil: undefined })), { size: 'medium' });

test('no run of saves, however stale, repeats a number, passes five or overwrites a bystander', () => {
  fc.assert(
    fc.property(saves, steps => {
      let stored: TrustedContact[] = [];
      for (const [fields, edited] of steps) {
        const id = slotFor(stored, fields, edited);
        if (typeof id !== 'string') continue;
        const bystanders = stored.filter(({ phone }) => phone !== edited?.phone);
        stored = [...stored.filter(contact => contact.id !== id), { ...fields, id }];
        expect(CONTACT_IDS).toContain(id);
        expect(stored).toEqual([...bystanders, { ...fields, id }]);
        expect(new Set(stored.map(({ phone }) => phone)).size).toBe(stored.length);
      }
    }),
    { seed: 112, numRuns: 50 },
  );
});
