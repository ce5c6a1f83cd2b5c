import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Chromium reads only the last `--disable-features`, so this repeats Playwright's that apply. */
const DISABLED_FEATURES = [
  // Each of these two starts a renderer process in every context, for an address bar nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const ARGUMENTS = [
  // No name but our own resolves, so neither the app nor the browser can call out.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  '--disable-gpu',
  '--disable-quic',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

export const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
} satisfies BrowserContextOptions;

/** The machine's own Chromium: the one that KITNA_CHROMIUM names, else the first on PATH. */
export const chromiumOptions = (extraArguments: string[] = []): LaunchOptions => {
  const setting = process.env.KITNA_CHROMIUM;
  const executablePath = (setting ? [setting] : NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is missing. Put it on PATH, or set KITNA_CHROMIUM to its file.');
  }
  return { executablePath, args: [...ARGUMENTS, ...extraArguments] };
};
