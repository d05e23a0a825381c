import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The program that the `setting` names, or else the first of `names` on PATH. */
export function findBrowser(setting, names) {
  const onPath = process.env.PATH.split(delimiter).flatMap((dir) =>
    names.map((name) => join(dir, name)),
  );
  return process.env[setting] ?? onPath.find(existsSync);
}

export function launchOptions() {
  const executablePath = findBrowser('CHROMIUM', NAMES);
  if (!executablePath)
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-quic', '--font-render-hinting=none'] };
}

export const launchBrowser = () => chromium.launch(launchOptions());

/** A browser context is a phone: it has its own storage, clock, language and network. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // British wording, with a 12-hour clock.
  locale: 'en-AU',
  timezoneId: 'Asia/Seoul',
  serviceWorkers: 'block',
};
