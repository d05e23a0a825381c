// Checks every stop of support/tour/stops.js. TOUR_SHOTS names a folder for their screenshots.
// Before a release, TOUR_ALL=1 walks them in all four settings.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { stringsOf } from '../mobile/test/support/strings.js';
import i18n from '../mobile/src/i18n/index.js';
import { openApp, sees, serve, setTextSize } from './support/app.js';
import { inspect } from './support/tour/checks.js';
import { START, TYPED } from './support/tour/family.js';
import { LEGS } from './support/tour/stops.js';

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };

// Colours do not move text, so the phones share out the two themes.
const TOURS = [
  { locale: 'en-GB', textPercent: 100, colorScheme: 'dark', viewports: [SMALL, USUAL] },
  { locale: 'ko-KR', textPercent: 200, colorScheme: 'light', viewports: [SMALL] },
  { locale: 'ko-KR', textPercent: 100, colorScheme: 'light', viewports: [SMALL, USUAL] },
  { locale: 'en-US', textPercent: 200, colorScheme: 'dark', viewports: [SMALL] },
].slice(0, process.env.TOUR_ALL ? undefined : 2);
const SETTLE_TRIES = 4;

const wordsSeen = new Set();

const nextPaint = (page) =>
  page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );

/** A fault counts once it has lasted: a layout takes a few frames to follow a new width. */
async function inspectSettled(page, options) {
  for (let tries = 1; ; tries += 1) {
    await nextPaint(page);
    const found = await inspect(page, options);
    if (found.faults.length === 0 || tries === SETTLE_TRIES) return found;
    await page.waitForTimeout(100 * tries);
  }
}

/** Saves the screen, and then the whole of a page that scrolls. */
async function saveShots(page, name) {
  const save = async (suffix) => {
    await page.waitForTimeout(150);
    await page.screenshot({ path: join(process.env.TOUR_SHOTS, `${name}${suffix}.png`) });
  };
  await save('');
  const hidden = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div:not([aria-hidden=true] *)')]
        .filter((box) => getComputedStyle(box).overflowY === 'auto')
        .map((box) => box.scrollHeight - box.clientHeight),
    ),
  );
  if (hidden <= 0) return;
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: Math.min(height + hidden, 2400) });
  await save('.whole');
  await page.setViewportSize({ width, height });
}

async function newPhone(t, { locale, textPercent, colorScheme }) {
  const offset = START - Date.now();
  const server = await serve(t, { now: () => Date.now() + offset });
  const options = { time: START, locale, colorScheme, viewport: SMALL };
  // Not the app yet, since it reads the text size as it loads.
  const page = await openApp(t, server, { ...options, path: 'about:blank' });
  await setTextSize(page, textPercent);
  await page.goto('/');
  return { server, page };
}

async function walk(context, leg, tour) {
  const { locale, textPercent } = tour;
  const [language] = locale.split('-');
  const { server, page } = await newPhone(context, tour);
  const t = i18n.getFixedT(locale);
  const typed = TYPED[language];
  const shows = (key) => sees(page, t(key));
  const options = { language, typed: Object.values(typed) };
  const viewports = [...tour.viewports];
  const faults = [];

  for await (const stop of leg({ page, server, typed, t, shows })) {
    // Each stop starts at the width where the last one ended.
    for (const [index, viewport] of viewports.reverse().entries()) {
      await page.setViewportSize(viewport);
      const name = `${locale}-${textPercent}-${viewport.width}-${stop}`;
      const withAxe = textPercent === 100 && index === 0;
      const found = await inspectSettled(page, { ...options, withAxe });
      for (const text of found.words) wordsSeen.add(text);
      faults.push(...found.faults.map((fault) => `${name}: ${fault}`));
      if (process.env.TOUR_SHOTS) await saveShots(page, name);
    }
  }
  assert.ok(faults.length === 0, faults.join('\n'));
}

describe('the tour', { concurrency: 2 }, () => {
  for (const tour of TOURS) {
    for (const [name, leg] of Object.entries(LEGS)) {
      test(`${name} in ${tour.locale} at ${tour.textPercent}% text`, (t) => walk(t, leg, tour));
    }
  }
});

test('the tour has seen every title, so a new screen or dialog needs a stop', () => {
  const missed = Object.entries(stringsOf('ko'))
    .filter(([key]) => /title$/i.test(key))
    .filter(([, title]) => {
      const parts = title.split(/\{\{.*?\}\}/);
      return ![...wordsSeen].some((text) => parts.every((part) => text.includes(part)));
    });
  assert.deepEqual(missed, []);
});
