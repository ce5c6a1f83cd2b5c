import { HOUR_MS, UNFINISHED_STATUSES, readRideUpdate, toIso, type RideUpdate } from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MEENA, RAVI } from '../scriptedPartner';
import { NOW, pushUpdates } from './states';

const ASSIGNED: RideUpdate = { status: 'assigned', ...RAVI, etaMin: 4 };

const getRideAfter = (...updates: RideUpdate[]) => pushUpdates(updates).ride;

const addTimestamps = (...updates: RideUpdate[]) =>
  updates.map((update, second) => ({ ...update, reportedAt: toIso(NOW + second * 1000) }));

/** `updates` with some repeated, skipped and reordered. The last one always arrives. */
const arbitraryDelivery = (updates: RideUpdate[]) => {
  const someUpdates = fc.array(fc.constantFrom(...updates), { maxLength: 8 });
  return fc
    .tuple(someUpdates, someUpdates)
    .map(([early, late]) => [...early, ...updates.slice(-1), ...late]);
};

describe('updates in any order', () => {
  it('never make a late `searching` look like a driver dropping out', () => {
    const arriving: RideUpdate = { status: 'arriving', ...RAVI, etaMin: 2 };
    const updates = addTimestamps({ status: 'searching' }, ASSIGNED, arriving);
    fc.assert(
      fc.property(arbitraryDelivery(updates), delivered => {
        expect(getRideAfter(...delivered)).toEqual(getRideAfter(arriving));
      }),
    );
  });

  it.each([
    [[], { driver: undefined, otp: undefined }],
    [[{ status: 'assigned', ...MEENA } as const], MEENA],
  ])('never bring back a driver who dropped out', (laterUpdates, expected) => {
    const updates = addTimestamps(
      { status: 'arriving', ...RAVI },
      { status: 'searching' },
      ...laterUpdates,
    );
    fc.assert(
      fc.property(arbitraryDelivery(updates), delivered => {
        const { driver, otp, driverDeadline } = getRideAfter(...delivered);
        expect({ driver, otp }).toEqual(expected);
        expect(driverDeadline === undefined).toBe(driver !== undefined);
      }),
    );
  });
});

describe('the driver', () => {
  it('may be named after the OTP and the status', () => {
    const ride = getRideAfter({ otp: RAVI.otp }, { status: 'assigned' }, { driver: RAVI.driver });
    expect(ride).toMatchObject({ status: 'assigned', ...RAVI });
    expect(ride).not.toHaveProperty('driverDeadline');
  });

  it('has changed if the plate has', () => {
    const ride = getRideAfter(ASSIGNED, { driver: MEENA.driver });
    expect([ride.driverChanged, ride.otp]).toEqual([true, undefined]);
  });

  it('has not changed if the plate is only spelt differently', () => {
    const ride = getRideAfter(ASSIGNED, { driver: { name: 'Ravi Kumar', plate: 'ka01ab1234' } });
    expect([ride.driverChanged, ride.otp]).toEqual([undefined, RAVI.otp]);
  });

  it('keeps their name when an update has only the plate', () => {
    const update = readRideUpdate({ driver: { plate: RAVI.driver.plate } }, NOW) ?? {};
    expect(getRideAfter(ASSIGNED, update).driver).toEqual(RAVI.driver);
  });

  it('cannot drop out once the trip has started', () => {
    const ride = getRideAfter(
      ASSIGNED,
      { status: 'on_trip' },
      { status: 'searching' },
      { status: 'no_driver' },
    );
    expect(ride).toEqual(getRideAfter(ASSIGNED, { status: 'on_trip' }));
  });

  it.each<[string, RideUpdate[]]>([
    ['after the drop-out', [{ status: 'searching' }, { otp: MEENA.otp }]],
    ['with the drop-out', [{ status: 'searching', otp: MEENA.otp }]],
    ['with no drop-out', [{ otp: MEENA.otp }]],
  ])('gets a new OTP that was sent once, %s', (_when, updates) => {
    const ride = getRideAfter(ASSIGNED, ...updates, { status: 'assigned', driver: MEENA.driver });
    expect(ride).toMatchObject(MEENA);
  });
});

describe('the ETA', () => {
  it('is kept when it arrives before the driver', () => {
    expect(
      getRideAfter({ status: 'searching', etaMin: 7 }, { status: 'assigned', ...RAVI }).etaMin,
    ).toBe(7);
  });

  it('is filled in from an older update', () => {
    const updates = addTimestamps(
      { status: 'assigned', etaMin: 7 },
      { status: 'assigned', ...RAVI },
    );
    expect(getRideAfter(...updates.reverse()).etaMin).toBe(7);
  });

  it('to the pickup is removed when the trip starts', () => {
    const ride = getRideAfter(ASSIGNED, { status: 'on_trip' });
    expect([ride.etaMin, ride.startedAt]).toEqual([undefined, toIso(NOW)]);
  });
});

describe('an ending by the partner', () => {
  it.each(UNFINISHED_STATUSES)('may cancel or fail a ride that is %s', status => {
    expect(getRideAfter({ status }, { status: 'failed' }).status).toBe('failed');
    expect(getRideAfter({ status }, { status: 'cancelled' }).cancelledBy).toBe('partner');
  });

  it('is the rider’s if the partner says so', () => {
    expect(getRideAfter(ASSIGNED, { status: 'cancelled', cancelledBy: 'rider' }).cancelledBy).toBe(
      'rider',
    );
  });

  it.each<[string, RideUpdate, string | undefined]>([
    ['no driver', { status: 'searching' }, undefined],
    ['a driver on the way', ASSIGNED, toIso(NOW + HOUR_MS)],
    ['a trip under way', { ...ASSIGNED, status: 'on_trip' }, toIso(NOW + 12 * HOUR_MS)],
  ])('sets `safetyUntil` for a ride with %s', (_description, update, expected) => {
    expect(getRideAfter(update, { status: 'cancelled' }).safetyUntil).toBe(expected);
  });
});

describe('charges', () => {
  const fareBreakup = [{ label: 'Base fare', amount: 166 }];

  it('of a cancelled ride are a fee and never a final fare', () => {
    const ride = getRideAfter(ASSIGNED, { status: 'cancelled', cancelFee: 30, fareFinal: 160 });
    expect([ride.cancelFee, ride.fareFinal]).toEqual([30, undefined]);
  });

  it('are not stored before the ride has ended', () => {
    const ride = getRideAfter({ status: 'on_trip', fareFinal: 166, fareBreakup });
    expect([ride.fareFinal, ride.fareBreakup]).toEqual([undefined, undefined]);
  });

  it('are not replaced by older ones', () => {
    const updates = addTimestamps(
      { status: 'completed', fareFinal: 142 },
      { status: 'completed', fareFinal: 166 },
    );
    expect(getRideAfter(...updates.reverse()).fareFinal).toBe(166);
  });

  it('may be followed by the breakup, the payment and the invoice', () => {
    const lateFields = { fareBreakup, isPaid: true, invoiceUrl: 'https://neem.example/1' };
    expect(getRideAfter({ status: 'completed', fareFinal: 166 }, lateFields)).toMatchObject(
      lateFields,
    );
  });

  it('lose their breakup when the final fare changes without one', () => {
    const ride = getRideAfter(
      { status: 'completed', fareFinal: 166, fareBreakup },
      { fareFinal: 178 },
    );
    expect([ride.fareFinal, ride.fareBreakup]).toEqual([178, undefined]);
  });
});

describe('details', () => {
  it('record a partner’s tracking page', () => {
    const fields = { tracking: 'page', trackingUrl: 'https://neem.example/track' } as const;
    expect(getRideAfter(ASSIGNED, fields)).toMatchObject(fields);
  });

  it('keep `tracking` at `position` once a position has arrived', () => {
    const ride = getRideAfter(
      ASSIGNED,
      { position: { lat: 12.9, lng: 77.6 } },
      { tracking: 'none' },
    );
    expect(ride.tracking).toBe('position');
  });

  it('hold a rental’s end OTP only until the ride ends', () => {
    const onTrip: RideUpdate = { status: 'on_trip', endOtp: '9911' };
    expect(getRideAfter(onTrip).endOtp).toBe('9911');
    expect(getRideAfter(onTrip, { ...onTrip, status: 'completed' }).endOtp).toBeUndefined();
  });
});
