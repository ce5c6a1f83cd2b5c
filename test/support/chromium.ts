import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
} satisfies BrowserContextOptions;

/** The machine's own Chromium: the one that KITNA_CHROMIUM names, else the first on PATH. */
export const chromiumOptions = (): LaunchOptions => {
  const setting = process.env.KITNA_CHROMIUM;
  const executablePath = (setting ? [setting] : NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is missing. Put it on PATH, or set KITNA_CHROMIUM to its file.');
  }
  // No name but our own resolves, so neither the app nor the browser can call out.
  const args = ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'];
  return { executablePath, args: [...args, '--disable-gpu', '--disable-quic'] };
};
