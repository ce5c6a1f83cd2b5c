import type { Environment } from './environment';
import { inProject } from './folders';

export interface Program {
  /** Also names its log file. */
  name: string;
  command: [string, ...string[]];
  env?: Environment;
  cwd?: string;
  /** The line by which a server says that it is ready. Without one, it runs to its end. */
  readyLine?: RegExp;
}

export const typeScript = (file: string, ...args: string[]): Program['command'] => [
  process.execPath,
  '--import',
  'tsx',
  inProject(file),
  ...args,
];

/** Not through npx, which would stand between us and the program's signals. */
export const packageCommand = (name: string, ...args: string[]): Program['command'] => [
  inProject('node_modules/.bin', name),
  ...args,
];
