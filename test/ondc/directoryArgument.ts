import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns the absolute path of the directory on the command line, or exits with the usage. */
export const requireDirectoryArgument = (scriptName: string): string => {
  const [argument] = process.argv.slice(2);
  const directory = argument && path.resolve(process.env.INIT_CWD ?? '.', argument);
  if (directory && existsSync(directory + path.sep)) return directory;
  if (argument) console.error(`${argument} is not a directory.`);
  console.error(`Usage: npm run ${scriptName} -- DIRECTORY`);
  process.exit(1);
};
