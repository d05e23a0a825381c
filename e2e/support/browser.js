import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((dir) =>
    NAMES.map((name) => join(dir, name)),
  );
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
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
