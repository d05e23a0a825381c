import assert from 'node:assert/strict';
import { test } from 'node:test';
import { baby, entry, ok } from '../backend/test/support/parents.js';
import { until } from '../mobile/test/support/until.js';
import {
  byId,
  declineToLeave,
  newParent,
  openApp,
  sees,
  seesNo,
  serve,
  tap,
} from './support/app.js';
import { ownerOverHttp, shareLog, signInAs } from './support/sharing.js';
import { historyRows, homeRows, openEntry, waitForCount } from './support/timeline.js';

async function editingFeed(t, options) {
  const page = await newParent(t, options);
  await tap(page, 'log-feed');
  await openEntry(page, 'Feed');
  return page;
}

const seesRow = (page, title, detail) => sees(homeRows(page).filter({ hasText: title }), detail);

async function useUnit(page, unit) {
  await tap(page, 'tab-settings');
  await tap(page, `unit-${unit}`);
  await tap(page, 'tab-home');
}

test('acceptance 2: 120 ml set from the toast shows in the timeline, and as 4.1 fl oz', async (t) => {
  const page = await newParent(t);
  await tap(page, 'log-feed');
  await tap(page, 'toast-edit');
  await byId(page, 'amount').fill('120');
  await tap(page, 'back');
  await sees(homeRows(page), '120 ml');
  await useUnit(page, 'floz');
  await sees(homeRows(page), '4.1 fl oz');

  await openEntry(page, 'Feed');
  assert.equal(await byId(page, 'amount').inputValue(), '4.1');
  await byId(page, 'note').fill('drank well');
  await tap(page, 'back');
  await useUnit(page, 'ml');
  await seesRow(page, '120 ml', 'drank well');
});

test("each refused field is named, an amount in the parent's unit, and the other edits are kept", async (t) => {
  const page = await newParent(t, { time: '2027-01-06T16:00:00+09:00' });
  await useUnit(page, 'floz');
  await tap(page, 'log-feed');
  await openEntry(page, 'Feed');
  await byId(page, 'note').fill('sleepy');
  await byId(page, 'amount').fill('17');
  await sees(page, 'Enter 0 to 16.9 fl oz.');
  await byId(page, 'duration').fill('long');
  await byId(page, 'start-time').fill('17:00');
  await tap(page, 'back');
  await sees(byId(page, 'dialog'), /Amount: .*Duration: .*Time: .*Everything else is saved/s);
  await tap(page, 'dialog-confirm');
  await sees(homeRows(page), /^sleepy$/);

  await openEntry(page, 'Feed');
  await byId(page, 'amount').fill(' １６，９ ');
  await tap(page, 'done');
  await seesRow(page, '16.9 fl oz', 'sleepy');
});

test("the browser's back button and going to the background both save", async (t) => {
  const page = await editingFeed(t);
  await tap(page, 'amount-more');
  await byId(page, 'duration').fill('15');
  await page.goBack();
  await seesRow(page, '10 ml', '15 m');

  await openEntry(page, 'Feed');
  await byId(page, 'note').fill('half asleep');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  // Nothing on screen tells that the write is done.
  await page.waitForTimeout(2000);
  await page.goto('/');
  await sees(homeRows(page), 'half asleep');
});

test('the browser asks before a reload that would lose typing, and not otherwise', async (t) => {
  const page = await editingFeed(t);
  const asked = declineToLeave(page);
  await byId(page, 'note').fill('half a thought');
  await page.evaluate(() => location.reload());
  await tap(page, 'done');
  await sees(homeRows(page), 'half a thought');
  await page.reload();
  assert.deepEqual(asked, ['beforeunload']);
});

test('"Still asleep" beside a running sleep is refused in place, and the note is kept', async (t) => {
  const page = await newParent(t);
  for (const shown of [/Asleep|Tap to end/, 'Awake', /Asleep|Tap to end/]) {
    await tap(page, 'log-sleep');
    await sees(byId(page, 'log-sleep'), shown);
  }
  await openEntry(page, 'until');
  await byId(page, 'note').fill('in the pram');
  await tap(page, 'still-asleep');
  await sees(page, 'A sleep is already running.');
  await tap(page, 'done');
  await tap(page, 'dialog-confirm');
  await seesRow(page, 'until', 'in the pram');
});

test('at 00:10, a feed moved to 23:50 is yesterday, and the quick steps go back from there', async (t) => {
  const page = await editingFeed(t, { time: '2027-01-05T00:10:00+09:00' });
  await byId(page, 'start-time').fill('23:50');
  await sees(page, /^Yesterday$/);
  await tap(page, 'start-earlier-15');
  await tap(page, 'back');
  await sees(homeRows(page), '11:35 PM');
  await sees(page, /^Last feed 3[56] m ago$/);
});

test("at 12:30, last night's 23:50 changed to 00:10 is today, and yesterday is one tap away", async (t) => {
  const page = await newParent(t, { time: '2027-01-04T23:50:00+09:00' });
  await tap(page, 'log-feed');
  await waitForCount(homeRows(page), 1);
  await page.clock.fastForward('12:40:00');
  await tap(page, 'tab-history');
  await historyRows(page).click();
  await byId(page, 'start-time').fill('00:10');
  await sees(page, 'Guessed date: Today');
  await tap(page, 'start-other-day');
  await seesNo(page, 'Guessed date');
  assert.equal(await byId(page, 'start-date').inputValue(), '2027-01-04');
});

test('a kind that does not fit asks, and what a change replaces can be got back', async (t) => {
  const page = await newParent(t, { baby: { who: null } });
  await tap(page, 'log-other');
  await tap(page, 'toast-edit');
  await sees(page, 'Recorded by you');
  await tap(page, 'kind-medicine');
  await byId(page, 'medicine-name').fill('Tylenol');
  await byId(page, 'dose').fill('2.5 ml');
  await tap(page, 'kind-medicine');
  await tap(page, 'kind-temperature');
  await tap(page, 'dialog-confirm');
  await sees(byId(page, 'saved'), 'Tylenol 2.5 ml');
  await byId(page, 'temperature-c').fill('38.2');
  await tap(page, 'done');
  await sees(homeRows(page), 'Temperature 38.2 °C');

  await openEntry(page, 'Tylenol 2.5 ml');
  await tap(page, 'kind-pump');
  await tap(page, 'dialog-replace');
  await page.getByRole('heading', { name: 'Pumping' }).waitFor();
  await byId(page, 'left-ml').fill('60');
  await byId(page, 'right-ml').fill('50');
  await tap(page, 'done');
  await openEntry(page, 'Pumping 110 ml');
  await byId(page, 'note').fill('oops');
  await tap(page, 'earlier-versions');
  await tap(page, 'version-0');
  await byId(page, 'dose').waitFor();
  await tap(page, 'done');
  await sees(homeRows(page), 'Tylenol 2.5 ml');
  await waitForCount(homeRows(page), 2);
});

test("Combine leaves the partner's open form as it is", async (t) => {
  const { mum, dad } = await shareLog(t);
  await tap(mum, 'log-feed');
  await tap(mum, 'toast-edit');
  await byId(mum, 'amount').fill('90');
  await tap(mum, 'done');
  await tap(dad, 'log-feed');
  await tap(dad, 'toast-edit');
  await byId(dad, 'amount').fill('140');
  await byId(dad, 'note').fill('burped');

  await byId(mum, 'review-mark').first().click();
  await tap(mum, 'combine');
  await sees(byId(dad, 'meanwhile'), 'Amount 90 ml');
  assert.equal(await byId(dad, 'amount').inputValue(), '140');
  await tap(dad, 'done');
  await seesRow(mum, '140 ml', 'burped');
  await waitForCount(homeRows(mum), 1);
});

test("one tap moves a dose to the twin, with what is typed, and warns of the twin's last", async (t) => {
  const server = await serve(t);
  const owner = await ownerOverHttp(server);
  const twin = baby({ name: 'Seo-u' });
  const at = new Date().toISOString();
  const dose = { type: 'other', other_kind: 'medicine', medicine_name: 'Tylenol', started_at: at };
  const entries = [entry(dose), entry({ ...dose, baby_id: twin.id })];
  for (const baby_id of [null, twin.id])
    entries.push(entry({ type: 'sleep', started_at: at, baby_id }));
  await ok(owner.push({ children: true, babies: [twin], entries }));
  const page = await openApp(t, server);
  await signInAs(page, server, owner.email);

  await openEntry(page, 'Asleep');
  await tap(page, 'for-child-1');
  await sees(page, 'Not moved: Seo-u already had a sleep running.');
  await tap(page, 'delete-entry');
  await sees(byId(page, 'dialog'), 'Jiwoo · ');
  await tap(page, 'dialog-confirm');

  await openEntry(page, 'Tylenol');
  await byId(page, 'dose').fill('2.5 ml');
  await tap(page, 'for-child-1');
  await sees(page, 'Moved to Seo-u.');
  await sees(byId(page, 'dose-caution'), 'Already given: Tylenol');
  assert.equal(await byId(page, 'dose').inputValue(), '2.5 ml');
  await tap(page, 'back');
  await waitForCount(homeRows(page), 1);

  await byId(page, 'log-diaper').click({ delay: 800 });
  await tap(page, 'for-child-1');
  await tap(page, 'another-dirty');
  await sees(byId(page, 'saved'), 'Seo-u · Diaper');
  await tap(page, 'done');
  await sees(byId(page, 'toast'), 'Seo-u · Dirty');
  assert.equal(await homeRows(page).count(), 1);
});

test('deleting asks first, and can be undone', async (t) => {
  const page = await editingFeed(t);
  await byId(page, 'note').fill('a mistake');
  await tap(page, 'delete-entry');
  await tap(page, 'dialog-cancel');
  await tap(page, 'delete-entry');
  await tap(page, 'dialog-confirm');
  await sees(page, 'Nothing logged today');
  await sees(page, 'Entry deleted');
  await tap(page, 'toast-undo');
  await sees(homeRows(page), 'a mistake');
});

test('History shows days with totals, filters, jumps to a date, and swipes to edit or delete', async (t) => {
  const page = await newParent(t, { time: '2027-01-04T21:00:00+09:00' });
  await tap(page, 'log-diaper');
  await tap(page, 'log-sleep');
  await sees(page, 'Asleep for');
  await page.clock.fastForward('06:00:00');
  await tap(page, 'log-sleep');
  await tap(page, 'log-feed');
  await tap(page, 'tab-history');
  await waitForCount(historyRows(page), 4);
  await sees(page, /^1 feed · 3 h [01] m asleep$/);
  await sees(page, /^1 diaper · (3 h 0|2 h 59) m asleep$/);

  await byId(page, 'history-date').fill('2027-01-04');
  // The later day is drawn above, out of sight, so the day's place tells that it has jumped.
  const diaper = historyRows(page).filter({ hasText: 'Diaper' });
  await until(async () => (await diaper.boundingBox())?.y < 330);
  await tap(page, 'history-latest');
  await until(async () => (await diaper.boundingBox())?.y > 330);
  await tap(page, 'filter-feed');
  await waitForCount(historyRows(page), 1);
  await sees(historyRows(page), 'Feed');

  async function swipe() {
    await historyRows(page).hover();
    const { x, y, width } = await historyRows(page).boundingBox();
    await page.mouse.move(x + width - 60, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 40, y + 20, { steps: 10 });
    await page.mouse.up();
  }
  await swipe();
  await tap(page, 'swipe-edit');
  await tap(page, 'back');
  await byId(page, 'swipe-edit').waitFor({ state: 'detached' });
  await swipe();
  await tap(page, 'swipe-delete');
  await tap(page, 'dialog-confirm');
  await sees(page, 'No entries here');
});

test("the profile changes the baby and this parent's badge, and asks before losing an edit", async (t) => {
  const page = await newParent(t);
  await tap(page, 'log-feed');
  await tap(page, 'open-profile');
  await byId(page, 'baby-name').fill('  Ji   woo ');
  await byId(page, 'who-name').fill('김민지');
  await tap(page, 'back');
  await tap(page, 'dialog-cancel');
  await tap(page, 'save-profile');
  await sees(page, /^Ji woo$/);
  await sees(homeRows(page), /^민지$/);
  await seesNo(page, 'Your colour');
});
