// npm run check:ondc -- FOLDER
// Prints one JSON line for each seller's message in the folder. All else goes to standard error.
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { readingOf } from './received';
import { checkSentMessages, RULES_FILE, SCHEMA_FILE } from './sent';
import { checkSigningVector } from './signingVector';

const check = (folder: string): string[] => {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort();
  const find = (name: string): string | undefined => {
    const file = files.find(candidate => path.basename(candidate) === name);
    console.error(file ? `Checking against ${file}` : `No ${name} in the folder: skipped`);
    return file && path.join(folder, file);
  };

  const readings = files
    .filter(file => file.endsWith('.json'))
    .flatMap(file => readingOf(folder, file) ?? []);
  for (const reading of readings) console.log(JSON.stringify(reading));
  console.error(`Read ${readings.length} messages`);

  const vector = find('signing-vector.json');
  return [
    ...readings.flatMap(({ file, problem }) => (problem ? `${file}: ${problem}` : [])),
    ...(vector ? checkSigningVector(vector) : []),
    ...checkSentMessages(find(SCHEMA_FILE), find(RULES_FILE)),
  ];
};

const [argument] = process.argv.slice(2);
const folder = argument && path.resolve(process.env.INIT_CWD ?? '.', argument);
const problems =
  folder && existsSync(folder + path.sep)
    ? check(folder)
    : [`${argument ? `${argument} is not a folder. ` : ''}Usage: npm run check:ondc -- FOLDER`];

console.error(problems.join('\n') || 'All checks passed');
process.exitCode = problems.length > 0 ? 1 : 0;
