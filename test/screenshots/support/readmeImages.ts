import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { inProject } from '../../../dev/stack/folders';
import { chromiumOptions } from '../../support/chromium';
import { getScreenshotPath, type ColorScheme } from './paths';

interface ReadmeImage {
  fileName: string;
  colorScheme: ColorScheme;
  screenNames: string[];
}

const README_IMAGES: ReadmeImage[] = [
  {
    fileName: 'kitna.png',
    colorScheme: 'light',
    screenNames: ['home', 'compare', 'confirm', 'assigned', 'summary'],
  },
  {
    fileName: 'kitna-dark.png',
    colorScheme: 'dark',
    screenNames: ['welcome', 'search', 'compare', 'on-trip', 'commutes'],
  },
];

const STYLESHEET = `
  body { display: flex; gap: 24px; width: max-content; margin: 0; padding: 24px; background: #d9dee3; }
  img { border-radius: 32px; }
`;

const createImageTag = (colorScheme: ColorScheme, screenName: string): string => {
  const screenshotPath = getScreenshotPath('large', colorScheme, `commute-${screenName}`);
  return `<img src="data:image/png;base64,${readFileSync(screenshotPath, 'base64')}">`;
};

/** Converts a PNG to a 256-colour palette to reduce its file size. Requires ImageMagick. */
const quantizeImage = (imagePath: string): void => {
  execFileSync('mogrify', ['-strip', '-dither', 'None', '-colors', '256', imagePath]);
};

/** Writes each README image to docs/images as one row of the commute journey's screenshots. */
export const writeReadmeImages = async (): Promise<void> => {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const { fileName, colorScheme, screenNames } of README_IMAGES) {
    const imageTags = screenNames.map(screenName => createImageTag(colorScheme, screenName));
    await page.setContent(`<!doctype html><style>${STYLESHEET}</style>${imageTags.join('')}`);
    const imagePath = inProject('docs/images', fileName);
    await page.locator('body').screenshot({ path: imagePath });
    quantizeImage(imagePath);
  }
  await browser.close();
};
