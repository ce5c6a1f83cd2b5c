import path from 'node:path';
import { inProject } from '../../../dev/stack/folders';

export type ColorScheme = 'light' | 'dark';

export const OUTPUT_DIRECTORY = inProject('.local', 'screenshots');

export const getScreenshotPath = (
  projectName: string,
  colorScheme: ColorScheme,
  screenName: string,
): string => path.join(OUTPUT_DIRECTORY, `${projectName}-${colorScheme}`, `${screenName}.png`);
