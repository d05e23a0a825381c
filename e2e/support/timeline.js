import { anySpace, byId, inView } from './page.js';

export const homeRows = (page) => inView(page.getByTestId(/^entry-/));
export const historyRows = (page) => inView(page.getByTestId(/^history-entry-/));

/** Waits until a list has exactly `count` rows. */
export async function waitForCount(rows, count) {
  if (count > 0) await rows.nth(count - 1).waitFor();
  await rows.nth(count).waitFor({ state: 'detached' });
}

/** Opens the editor of the Home row that shows `text`. */
export async function openEntry(page, text) {
  await homeRows(page)
    .filter({ hasText: anySpace(text) })
    .first()
    .click();
  await byId(page, 'note').waitFor();
}
