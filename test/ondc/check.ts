// npm run check:ondc -- DIRECTORY
// Prints one JSON line for each callback under the directory. All else goes to standard error.
import path from 'node:path';
import { requireDirectoryArgument } from './directoryArgument';
import { createIssueReadings } from './issues';
import { listFiles, readRideCallbacks } from './logs';
import { createReading } from './received';
import { checkSentMessages, RULES_FILE, SCHEMA_FILE } from './sent';
import { checkSigningVector } from './signingVector';

const checkDirectory = (directory: string): string[] => {
  const files = listFiles(directory);
  const findFile = (name: string): string | undefined => {
    const file = files.find(candidate => path.basename(candidate) === name);
    console.error(file ? `Checking against ${file}` : `No ${name} in the directory: skipped`);
    return file && path.join(directory, file);
  };

  const readings = [
    ...readRideCallbacks(directory).map(createReading),
    ...createIssueReadings(directory),
  ];
  for (const reading of readings) console.log(JSON.stringify(reading));
  console.error(`Read ${readings.length} messages`);

  const vector = findFile('signing-vector.json');
  return [
    ...readings.flatMap(({ file, problem }) => (problem ? `${file}: ${problem}` : [])),
    ...(vector ? checkSigningVector(vector) : []),
    ...checkSentMessages(findFile(SCHEMA_FILE), findFile(RULES_FILE)),
  ];
};

const problems = checkDirectory(requireDirectoryArgument('check:ondc'));
console.error(problems.join('\n') || 'All checks passed');
process.exitCode = problems.length > 0 ? 1 : 0;
