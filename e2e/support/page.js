import { setTimeout as sleep } from 'node:timers/promises';
import { BOUNCE_MS } from '@baby-log/core';

/** Screens behind the current one stay in the page, so look only at what is in view. */
export const inView = (locator) =>
  locator.and(locator.page().locator(':not([aria-hidden=true] *):visible'));
export const byId = (page, testID) => inView(page.getByTestId(testID));

const lastTaps = new WeakMap();

/**
 * Taps as a parent would, never so soon after a tap on the same control that it counts as a bounce.
 * A button that has just appeared takes no touch yet, and the click itself waits for that.
 */
export async function tap(page, testID) {
  const last = lastTaps.get(page);
  if (last?.testID === testID) await sleep(Math.max(0, last.at + BOUNCE_MS - Date.now()));
  await byId(page, testID).click();
  lastTaps.set(page, { testID, at: Date.now() });
}

/** Lets the spaces of a pattern match no-break ones too, as those of plain text do. */
export const anySpace = (text) =>
  text instanceof RegExp ? new RegExp(text.source.replaceAll(' ', '\\s'), text.flags) : text;

/** Waits until `text` (a substring or a pattern) is in view, inside a page or a locator. */
export const sees = (scope, text, options) =>
  inView(scope.getByText(anySpace(text)))
    .first()
    .waitFor(options);
export const seesNo = (scope, text) =>
  inView(scope.getByText(anySpace(text)))
    .first()
    .waitFor({ state: 'detached' });

/** Answers "Stay" whenever the browser asks, and gives the growing list of its dialogs' types. */
export function declineToLeave(page) {
  const asked = [];
  page.on('dialog', (dialog) => {
    asked.push(dialog.type());
    return dialog.dismiss();
  });
  return asked;
}

/** Stops the page's clock a little ahead of now, since it cannot stop at a time that has passed. */
export const stopClock = async (page, aheadMs = 2000) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + aheadMs);

/** From the next load on, does what the browser's own text size setting does. */
export const setTextSize = (page, textPercent) =>
  page.addInitScript((percent) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${percent}% }`);
    document.adoptedStyleSheets.push(sheet);
  }, textPercent);
