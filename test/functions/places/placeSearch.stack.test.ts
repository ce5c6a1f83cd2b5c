import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signUpRider, type TestRider } from '../../support/rider';

let rider: TestRider;

beforeAll(async () => {
  rider = await signUpRider({ ensureUser: false });
});
afterAll(() => rider.close());

describe('placeSearch', () => {
  it('finds places near the rider', async () => {
    const near = { lat: 18.52, lng: 73.86 };
    const { places } = await rider.call('placeSearch', { text: ' MG  road ', near });
    expect(places[0]).toMatchObject({ name: 'MG Road', address: expect.stringContaining('Pune') });
  });

  it('takes an address of 500 characters', async () => {
    const text = ', Kothrud, Pune'.padStart(500, 'Zxqv Towers ');
    const { places } = await rider.call('placeSearch', { text });
    expect(places[0]).toMatchObject({ name: 'Kothrud', approx: true });
  });

  it('answers a short link with what to paste instead', async () => {
    expect(await rider.call('placeSearch', { text: 'https://maps.app.goo.gl/abc123' })).toEqual({
      places: [],
      hint: expect.stringContaining('paste the address'),
    });
  });

  it('names a pin and leaves it where it is', async () => {
    const pin = { lat: 12.935217, lng: 77.624533 };
    expect(await rider.call('placeSearch', { pin })).toEqual({
      places: [
        { ...pin, name: 'Near Koramangala', address: 'Bengaluru', kind: 'pin', approx: false },
      ],
    });
  });

  it.each([{ text: ' mg ' }, { text: 'a'.repeat(501) }, { pin: { lat: 91, lng: 0 } }, {}])(
    'refuses bad input %#',
    async request => {
      await expect(rider.call('placeSearch', request)).rejects.toMatchObject({
        details: { reason: 'invalid_input' },
      });
    },
  );
});
