import {
  CONTACT_IDS,
  contactSchema,
  CUSTOM_PLACE_IDS,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  savedPlaceSchema,
} from '@kitna/core';
import fc from 'fast-check';
import { deleteField, doc, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { db } from '../support/admin';
import { CONTACT, PLACE, isAllowed, newActors, type Actors } from './actors';

let actors: Actors;

beforeEach(async () => {
  actors = await newActors();
});

const maySave = (path: string, data: object): Promise<boolean> =>
  isAllowed(setDoc(doc(actors.owner, actors.userPath, path), data));

const mayEditProfile = (fields: object): Promise<boolean> =>
  isAllowed(updateDoc(doc(actors.owner, actors.userPath), fields));

describe('the profile', () => {
  it('takes a name, a mobile number and a home city, and lets the last two go', async () => {
    expect(await mayEditProfile({ name: 'आशा राव', phone: '9123456789', homeCityId: 'pune' })).toBe(
      true,
    );
    expect(await mayEditProfile({ phone: deleteField(), homeCityId: deleteField() })).toBe(true);
  });

  it.each([
    { role: 'admin' },
    { plan: 'plus' },
    { name: 'Asha', features: { priority: true } },
    { authId: 'someone-else' },
    { lastLinkDenial: { partnerId: 'koel' } },
    { email: 'other@example.com' },
    { photoUrl: 'https://example.com/a.png' },
    { name: deleteField() },
    { name: '' },
    { name: 'a'.repeat(MAX_NAME_LENGTH + 1) },
    { phone: '5876543210' },
    { homeCityId: 7 },
  ])('refuses %j', async fields => {
    expect(await mayEditProfile(fields)).toBe(false);
  });

  it('keeps a plan that the server wrote out of the rider’s hands', async () => {
    await db.doc(actors.userPath).update({ plan: 'free' });
    expect(await mayEditProfile({ name: 'Asha' })).toBe(true);
    expect(await mayEditProfile({ plan: 'plus' })).toBe(false);
    expect(await mayEditProfile({ plan: deleteField() })).toBe(false);
  });
});

describe('a saved place', () => {
  it('can be created under each of the custom ids', async () => {
    const results = await Promise.all(CUSTOM_PLACE_IDS.map(id => maySave(`places/${id}`, PLACE)));
    expect(results).not.toContain(false);
  });

  it.each(['0', '49', '01', '100', 'homes', 'Xq3vT9aLm2'])('cannot be created as %s', async id => {
    expect(await maySave(`places/${id}`, PLACE)).toBe(false);
  });

  it('can be edited under a random id from version 1.1.0', async () => {
    await db.doc(`${actors.userPath}/places/Xq3vT9aLm2`).set(PLACE);
    expect(await maySave('places/Xq3vT9aLm2', { ...PLACE, label: 'Pool' })).toBe(true);
  });

  it('is Home or Work only under that id, so there is one of each', async () => {
    for (const [id, expectedKind] of Object.entries({ home: 'home', work: 'work', 1: 'custom' })) {
      for (const kind of ['home', 'work', 'custom', 'gym']) {
        expect(await maySave(`places/${id}`, { ...PLACE, kind }), `${kind} as ${id}`).toBe(
          kind === expectedKind,
        );
      }
    }
  });

  it.each([
    { extra: true },
    { label: '' },
    { label: '   ' },
    { label: ' Gym' },
    { label: 'Two\nlines' },
    { label: 7 },
    { address: 'a'.repeat(301) },
    { lat: 90.1 },
    { lat: NaN },
    { lng: -180.1 },
    { lng: '77.64' },
  ])('is refused with %o', async flaw => {
    expect(await maySave('places/1', { ...PLACE, ...flaw })).toBe(false);
  });

  it.each(Object.keys(PLACE))('needs its %s', async missing => {
    const rest = Object.entries(PLACE).filter(([field]) => field !== missing);
    expect(await maySave('places/1', Object.fromEntries(rest))).toBe(false);
  });
});

describe('trusted contacts', () => {
  it('number five at most', async () => {
    for (const id of CONTACT_IDS) {
      expect(await maySave(`contacts/${id}`, { ...CONTACT, phone: `912345678${id}` })).toBe(true);
    }
    for (const id of ['6', '0', '01', 'amma']) {
      expect(await maySave(`contacts/${id}`, CONTACT), id).toBe(false);
    }
  });

  it.each([
    { extra: true },
    { name: '' },
    { phone: '5876543210' },
    { phone: '+919876543210' },
    { phone: '9876543210\n' },
    { phone: 9876543210 },
  ])('are refused with %o', async flaw => {
    expect(await maySave('contacts/1', { ...CONTACT, ...flaw })).toBe(false);
  });

  it.each(CONTACT_IDS)(
    'cannot repeat the number of contact %s, who can still be renamed',
    async taken => {
      await maySave(`contacts/${taken}`, CONTACT);
      for (const id of CONTACT_IDS) {
        expect(await maySave(`contacts/${id}`, { ...CONTACT, name: 'Mum' })).toBe(id === taken);
      }
    },
  );

  it('cannot be given the same number in one batch', async () => {
    const batch = writeBatch(actors.owner);
    for (const id of ['1', '2'])
      batch.set(doc(actors.owner, actors.userPath, 'contacts', id), CONTACT);
    expect(await isAllowed(batch.commit())).toBe(false);
  });
});

describe('the rules and the schemas', () => {
  const cut = (unit: string, length: number): string =>
    [...unit.repeat(length)].slice(0, length).join('');

  it.each(['a', 'घर', 'दफ़्तर', '🏠', '👨‍👩‍👧', '🇮🇳'])(
    'agree on how long a text of %s may be',
    async unit => {
      for (const over of [0, 1]) {
        const place = { ...PLACE, label: cut(unit, MAX_LABEL_LENGTH + over) };
        const contact = { ...CONTACT, name: cut(unit, MAX_NAME_LENGTH + over) };
        const verdicts = [
          savedPlaceSchema.safeParse(place).success,
          await maySave('places/1', place),
          contactSchema.safeParse(contact).success,
          await maySave('contacts/1', contact),
          await mayEditProfile({ name: contact.name }),
        ];
        expect(verdicts).toEqual(verdicts.map(() => over === 0));
      }
    },
  );

  it('agree that whatever the form accepts can be saved', async () => {
    const typed = fc.string({
      unit: fc.oneof(
        fc.string({ unit: 'grapheme', maxLength: 1 }),
        fc.constantFrom(' ', '\n', '\u00a0', '\u200b', '\u0085'),
      ),
    });
    const places = fc
      .sample(typed, 40)
      .flatMap(
        label =>
          savedPlaceSchema.safeParse({ ...PLACE, label, address: cut('🏠', 300) }).data ?? [],
      );
    expect(places.length).toBeGreaterThan(20);
    for (const place of places) expect(await maySave('places/1', place), place.label).toBe(true);
  });
});
