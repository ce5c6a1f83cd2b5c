import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { deleteApp, getApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';
import { adminEnvironment } from '../../../dev/stack/environment';
import { applyChanges, readCatalog, type Plan } from '../../../functions/src/ops/catalogStore';
import { switchBus } from '../../../functions/src/ops/cities';
import { listCities } from '../../../functions/src/ops/listings';
import { enablePartner, switchPartner } from '../../../functions/src/ops/partners';
import { testStack } from '../../support/address';
import { writeTempCsv, tempDirectory } from '../places/tempFiles';

Object.assign(process.env, adminEnvironment(testStack));

// A project of its own, since the other tests share the seeded cities.
const projectId = `demo-ops-${randomBytes(4).toString('hex')}`;
const db = getFirestore(initializeApp({ projectId }, projectId));
const stored = async (path: string): Promise<unknown> => (await db.doc(path).get()).data();

const env = {
  ...process.env,
  GOOGLE_CLOUD_PROJECT: '',
  npm_config_update_notifier: 'false',
};

interface Outcome {
  failed: boolean;
  out: string;
  err: string;
}

/** Typed in the tempDirectory folder, where the test's files are. */
const npmRunOps = (line: string): Promise<Outcome> =>
  new Promise(resolve => {
    const args = ['--silent', '--prefix', process.cwd(), 'run', 'ops', ...line.split(' ')];
    execFile('npm', args, { env, cwd: tempDirectory }, (error, out, err) =>
      resolve({ failed: Boolean(error), out, err }),
    );
  });

/** Runs `line` in-process, and rejects if it fails. It is many times faster than `npmRunOps`. */
const runOps = async (line: string): Promise<string> => {
  // `program` retains its parsed options, and initialises the default app.
  vi.resetModules();
  vi.stubEnv('INIT_CWD', tempDirectory);
  const { program } = await import('../../../functions/src/ops/program');
  const outputLines: string[] = [];
  vi.spyOn(console, 'log').mockImplementation(text => outputLines.push(`${text}\n`));
  await program
    .parseAsync([...line.split(' '), '--project', projectId], { from: 'user' })
    .finally(() => deleteApp(getApp()));
  expect(outputLines[0]).toBe(`Project: ${projectId}\n`);
  return outputLines.join('');
};

describe('a new project, step by step', () => {
  it('is left empty by a dry run, even one that npm takes for its own flag', async () => {
    expect(await runOps('cities load --dry-run')).toContain('Dry run: 98 changes not made.');
    const { out } = await npmRunOps(`--dry-run -- cities load -p ${projectId.toUpperCase()}`);
    expect(out).toContain('Dry run: 98 changes not made.');
    expect(await db.listCollections()).toEqual([]);
  });

  it('gets the shipped cities', async () => {
    expect(await runOps('cities load')).toContain('Made 98 changes.');
    expect(await stored('cities/bengaluru')).toMatchObject({
      radiusKm: 32,
      stdCode: '080',
      enabledPartnerIds: [],
      busEnabled: false,
    });
  });

  it('gets a partner, which starts switched off', async () => {
    await runOps(
      'partners add Metro Cabs --adapter ONDC --external-id seller.example --ride-types Taxi, Auto --payments cash upi',
    );
    expect(await stored('partners/metro-cabs')).toMatchObject({ active: false });
  });

  it('has it switched on and enabled by city', async () => {
    await runOps('partners on METRO CABS');
    await runOps('partners enable metro-cabs --in Bangalore, new delhi');
    expect(await runOps('partners list')).toContain(
      'Metro Cabs (metro-cabs): cab, auto; takes Cash, UPI; through ondc as seller.example\n' +
        '  switched on; enabled in Bengaluru, Delhi NCR\n',
    );
  });

  it('sets the support contacts and scheduled rides of an existing partner', async () => {
    await runOps(
      'partners set Metro Cabs --support-phone 080 4000 1234 --support-url metro.example/help --scheduled-rides',
    );
    expect(await stored('partners/metro-cabs')).toMatchObject({
      active: true,
      takesScheduledRides: true,
      support: { phone: '08040001234', url: 'https://metro.example/help' },
    });
  });

  it('removes one support contact and keeps the other settings', async () => {
    await runOps('partners set Metro Cabs --no-support-phone');
    expect(await runOps('partners list')).toContain(
      'takes scheduled rides; through ondc as seller.example; support at https://metro.example/help\n',
    );
  });

  it('changes no city when one of the list is unknown', async () => {
    await expect(runOps('bus on Pune Atlantis')).rejects.toHaveProperty(
      'message',
      'No city is called "Atlantis". See "cities list".',
    );
    expect(await stored('cities/pune')).toMatchObject({ busEnabled: false });
  });

  it('keeps its flags when cities are loaded again', async () => {
    await runOps('bus on bangalore');
    writeTempCsv(
      'ID;Name;Latitude;Longitude;Radius (km)\r\nBengaluru;Bengaluru;12,97;77,59;40\r\n',
    );
    expect(await runOps('cities load table.csv')).toContain('Made 1 change.');
    expect(listCities(await readCatalog(db))).toContain(
      'Bengaluru (bengaluru): 40 km; Bus on; asks Metro Cabs\n',
    );
  });

  it('can have each switch undone, without undoing what a colleague did meanwhile', async () => {
    const catalog = await readCatalog(db);
    const plans: Plan[] = [
      switchBus(['all'], false),
      enablePartner(['Metro Cabs'], ['Bengaluru'], false),
      switchPartner(['metrocabs'], false),
    ];
    await db.doc('cities/bengaluru').update({ enabledPartnerIds: ['metro-cabs', 'other'] });
    await applyChanges(
      db,
      plans.flatMap(plan => plan(catalog)),
    );
    expect(await stored('cities/bengaluru')).toMatchObject({
      busEnabled: false,
      enabledPartnerIds: ['other'],
    });
    expect(await stored('partners/metro-cabs')).toMatchObject({ active: false, adapter: 'ondc' });
  });
});

it('checks a place file with no project, and names the row and cause of a fault', async () => {
  writeTempCsv('Malls\n\nName\tLatitude\tLongitude\nForum\t12,93\t77,61\n');
  expect((await npmRunOps('places check table.csv')).out).toBe('The file is fine: 1 row.\n');
  writeTempCsv('name,lat,lng\nForum,77.61,12.93');
  const { err } = await npmRunOps('places check table.csv');
  expect(err).toMatch(/^error: .*table\.csv, row 2: lat 77.61 and lng 12.93 are swapped\n$/);
});

it.each([
  ['cities load', 'Name the Firebase project with --project or GOOGLE_CLOUD_PROJECT.'],
  ['partners lst', "unknown command 'lst' (Did you mean list?)"],
])('refuses "%s" in one line', async (line, cause) => {
  expect(await npmRunOps(line)).toEqual({ failed: true, out: '', err: `error: ${cause}\n` });
});

it('explains itself', async () => {
  const { out } = await npmRunOps('-- --help');
  expect(out).toMatch(/--project.*--dry-run.*cities.*partners.*bus.*places.*Examples/s);
});
