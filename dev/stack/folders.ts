import path from 'node:path';
import type { StackAddress } from './address';

export const inProject = (...parts: string[]): string => path.join(__dirname, '../..', ...parts);

/** Everything that a stack generates goes into an ignored folder of its own. */
export const inStackFolder = ({ ports }: StackAddress, ...parts: string[]): string =>
  inProject('.local', `stack-${ports.auth}`, ...parts);

export const logFileOf = (address: StackAddress, program: string): string =>
  inStackFolder(address, 'logs', `${program}.log`);
