import path from 'node:path';
import { RIDE_TYPES, normalizeLine } from '@kitna/core';
import { Command, Option } from 'commander';
import { readCityFile } from '../places/cityFile';
import { SHIPPED_CITY_FILE } from '../../tools/places/dataFiles';
import { readPlaceFile } from '../../tools/places/placeFile';
import type { Plan, StoredCatalog } from './catalogStore';
import { loadCities, onOrOff, switchBus } from './cities';
import { listCities, listPartners } from './listings';
import { newPartner, type TypedPartner } from './newPartner';
import { addPartner, enablePartner, setPartner, switchPartner, type AddOptions } from './partners';
import { addSettingsOptions, type PartnerSettings } from './partnerSettings';
import { runPlaceImport } from './placeImport';
import { changeProject, counted, openProject } from './project';

const PARTNER = 'its name or id';
const CITIES = 'names, ids or aliases, or "all"';

const EXAMPLES = `
Examples:
  npm run ops -- --project my-kitna cities load --dry-run
  npm run ops -- --project my-kitna partners enable Metro Cabs --in Bangalore, New Delhi
  npm run ops -- --project my-kitna bus on Pune
  npm run ops -- places check malls.csv
  npm run ops -- places import india-latest.osm.pbf --out india.csv

It signs in with Google's application default credentials. See docs/partners.md.`;

export const program = new Command('npm run ops --')
  .description("Manages Kitna's cities and partners.")
  .addOption(new Option('-p, --project <id>', 'the Firebase project').env('GOOGLE_CLOUD_PROJECT'))
  // Typed without the "--", the flag goes to npm, which passes it on only in this variable.
  .addOption(new Option('-n, --dry-run', 'show the changes, make none').env('npm_config_dry_run'))
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: (text, write) => write(`${normalizeLine(text)}\n`) })
  .addHelpText('after', EXAMPLES);

const change = (plan: Plan): Promise<void> => changeProject(program.opts(), plan);

const show = async (listing: (catalog: StoredCatalog) => string): Promise<void> =>
  console.log(listing(await openProject(program.opts())));

/** npm runs a script in the project's root, wherever the command was typed. */
const typedPath = (file: string): string => path.resolve(process.env.INIT_CWD ?? '', file);

const addCheck = (parent: Command, read: (file: string) => object[]): Command =>
  parent
    .command('check')
    .description('check a file; needs no project')
    .argument('<file>', 'a CSV file', typedPath)
    .option('--rows', 'print each row as it was understood')
    .action((file: string, options: { rows?: boolean }) => {
      const rows = read(file);
      if (options.rows) for (const row of rows) console.log(JSON.stringify(row));
      console.log(`The file is fine: ${counted(rows.length, 'row')}.`);
    });

const cities = program.command('cities').alias('city').description('load, list or check cities');
cities
  .command('load')
  .description('add and update cities, keeping their partners and Bus flags')
  .argument('[file]', 'a CSV file (default: the shipped cities)', typedPath)
  .action((file: string = SHIPPED_CITY_FILE) => change(loadCities(readCityFile(file))));
cities
  .command('list')
  .description('show each city, its Bus flag and the partners asked there')
  .action(() => show(listCities));
addCheck(cities, readCityFile);

const partners = program
  .command('partners')
  .alias('partner')
  .description('list, add and change partners, switch them on and off, enable them by city');
partners
  .command('list')
  .description('show each partner and its cities')
  .action(() => show(listPartners));
const addCommand = partners
  .command('add')
  .description('add a partner, switched off and in no city')
  .argument('<name...>', 'the name that riders see')
  .requiredOption('--adapter <name>', 'the protocol that reaches it')
  .requiredOption('--ride-types <types...>', RIDE_TYPES.join(', '))
  .requiredOption('--payments <methods...>', 'with commas between them: Cash, UPI')
  .option('--external-id <id>', 'what the protocol calls this partner, in its exact spelling')
  .option('--needs-link', 'riders must link their account before booking')
  .option('--id <id>', 'its id in Kitna (default: made from the name)')
  .option('--replace', 'change the partner with this id, keeping its switch, cities and settings')
  .action((name: string[], options: Omit<TypedPartner, 'name'> & AddOptions) =>
    change(addPartner(newPartner({ ...options, name }), options)),
  );
addSettingsOptions(addCommand);
addSettingsOptions(partners.command('set'))
  .description("change a partner's support contacts, or whether it takes scheduled rides")
  .usage('<partner...> [options]')
  .argument('<partner...>', PARTNER)
  .action((partner: string[], settings: PartnerSettings) => change(setPartner(partner, settings)));

const bus = program.command('bus').description('switch Bus on or off by city');
for (const on of [true, false]) {
  partners
    .command(onOrOff(on))
    .description(`switch a partner ${onOrOff(on)} in all its cities`)
    .argument('<partner...>', PARTNER)
    .action((partner: string[]) => change(switchPartner(partner, on)));
  partners
    .command(on ? 'enable' : 'disable')
    .description(on ? 'add a partner to cities' : 'take a partner out of cities')
    .usage('<partner...> --in <cities...>')
    .argument('<partner...>', PARTNER)
    .requiredOption('--in <cities...>', CITIES)
    .action((partner: string[], options: { in: string[] }) =>
      change(enablePartner(partner, options.in, on)),
    );
  bus
    .command(onOrOff(on))
    .description(on ? 'let riders book buses' : 'show Bus as coming soon')
    .argument('<cities...>', CITIES)
    .action((typed: string[]) => change(switchBus(typed, on)));
}

const places = program.command('places').alias('place').description('import or check places');
places
  .command('import')
  .description('turn an OpenStreetMap extract into a place file; needs no project')
  .argument('<file>', 'an .osm.pbf file', typedPath)
  .requiredOption('-o, --out <file>', 'the CSV file to write', typedPath)
  .option('--cities <file>', 'the service areas to keep (default: the shipped cities)', typedPath)
  .action(runPlaceImport);
addCheck(places, readPlaceFile);
