import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { expect, it, onTestFinished } from 'vitest';
import { GILHARI, plainSeller } from '../../../dev/ondc/sellers';
import { adminEnvironment } from '../../../dev/stack/environment';
import { testStack } from '../../support/address';
import { db } from '../../support/admin';
import { advanceRide, fetchBookings } from '../../support/partners';
import { aPartner } from '../support/samples';
import { ondcRider } from './ondcRider';

// Other tests share the catalog, so this one has its own partner in a city that they do not use.
const PARTNER_ID = 'replaced';
const TRIP = {
  pickup: { lat: 23.167, lng: 79.9501, address: 'Civil Lines, Jabalpur' },
  drop: { lat: 23.1531, lng: 79.9012, address: 'Madan Mahal, Jabalpur' },
  rideType: 'cab',
} as const;

/** The functions cache the catalog for up to 55 s. */
const CATALOG_POLLING = { timeout: 90_000, interval: 3000 };

const addPartner = async () => {
  const partner = db.doc(`partners/${PARTNER_ID}`);
  const city = db.doc('cities/jabalpur');
  onTestFinished(async () => {
    await city.update({ enabledPartnerIds: FieldValue.arrayRemove(PARTNER_ID) });
    await partner.delete();
  });
  const fields = { name: 'Original', adapter: 'ondc', externalId: GILHARI.subscriberId };
  await partner.set(aPartner(PARTNER_ID, fields));
  await city.update({ enabledPartnerIds: FieldValue.arrayUnion(PARTNER_ID) });
};

const runOps = (commandLine: string) =>
  promisify(execFile)(
    'npm',
    ['--silent', 'run', 'ops', '--', ...commandLine.split(' '), '--project', testStack.project],
    {
      env: { ...process.env, ...adminEnvironment(testStack), npm_config_update_notifier: 'false' },
    },
  );

it('follows and cancels a ride whose partner ops has given another external id', async () => {
  const rider = await ondcRider({ ondc: { status: 'refused' } });
  const fetchPartnerName = async () =>
    (await rider.call('getQuotes', { ...TRIP, partnerId: PARTNER_ID })).quotes[0].partnerName;
  await addPartner();
  await expect.poll(fetchPartnerName, CATALOG_POLLING).toBe('Original');
  await rider.bookAndWait(plainSeller(PARTNER_ID), TRIP);

  await runOps(
    `partners add Successor --id ${PARTNER_ID} --replace --adapter ondc ` +
      '--external-id successor.example --ride-types cab --payments Cash',
  );
  await expect.poll(fetchPartnerName, CATALOG_POLLING).toBe('Successor');

  // The seller refuses `status`, so only its own callback can assign the driver.
  await advanceRide(rider.uid);
  await rider.rideComesTo({ status: 'assigned' });
  await rider.call('cancelRide', { rideId: (await rider.ride()).id });

  await rider.rideComesTo({ status: 'cancelled', cancelledBy: 'rider' });
  expect(await fetchBookings(rider.uid)).toMatchObject([
    { partnerId: GILHARI.partnerId, status: 'cancelled' },
  ]);
}, 300_000);
