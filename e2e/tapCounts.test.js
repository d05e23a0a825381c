// Each test is one job of a real day, and counts the taps that it takes. Typing is not counted.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, sees, tap } from './support/app.js';
import { dose, joinDay, logged } from './support/day.js';
import { tapsOf } from './support/taps.js';
import { homeRows } from './support/timeline.js';

const newestRow = (page) => homeRows(page).first();

test('nursing on both sides with the usual top-up takes 5 taps, and is one feed', async (t) => {
  const { page } = await joinDay(t, [logged(3, { feed_kind: 'breast_right', amount_ml: 40 })]);
  await sees(byId(page, 'log-feed'), 'Next: left');
  const taps = await tapsOf(page, async () => {
    await tap(page, 'log-feed');
    await tap(page, 'toast-breast_left');
    await sees(byId(page, 'nursing-top-up'), '40 ml');
    await page.clock.fastForward('14:00');
    await tap(page, 'nursing-switch');
    await sees(byId(page, 'nursing-timer'), /^Right 0:/);
    await page.clock.fastForward('12:00');
    await tap(page, 'nursing-top-up');
    await sees(byId(page, 'nursing-timer'), 'Added');
    await tap(page, 'nursing-done');
    await sees(byId(page, 'toast'), /Nursing ended, 2[67] m/);
  });
  assert.equal(taps, 5);
  await sees(newestRow(page), /14 m.*12 m.*40 ml/);
  assert.equal(await homeRows(page).count(), 2);
  assert.equal(await byId(page, 'nursing-timer').count(), 0);
});

for (const { job, before, button, chip, row } of [
  {
    job: 'the usual bottle with its milk',
    before: logged(3, { feed_kind: 'bottle', milk: 'formula', amount_ml: 120 }),
    button: 'feed',
    chip: 'Formula 120 ml',
    row: /Formula.*120 ml/,
  },
  {
    job: 'the same medicine and dose again',
    before: dose(3, 'Tylenol', '2.5 ml'),
    button: 'other',
    chip: 'Tylenol 2.5 ml',
    row: /Tylenol.*2\.5 ml/,
  },
  {
    job: 'pumping the usual amount',
    before: logged(3, { type: 'other', other_kind: 'pump', amount_ml: 90 }),
    button: 'other',
    chip: 'Pumping 90 ml',
    row: /Pumping.*90 ml/,
  },
]) {
  test(`${job} takes 2 taps`, async (t) => {
    const { page } = await joinDay(t, [before]);
    const taps = await tapsOf(page, async () => {
      await tap(page, `log-${button}`);
      await byId(page, 'toast').getByText(chip).click();
      await homeRows(page).filter({ hasText: row }).nth(1).waitFor();
    });
    assert.equal(taps, 2);
  });
}

test('a temperature takes 3 taps', async (t) => {
  const { page } = await joinDay(t, []);
  const taps = await tapsOf(page, async () => {
    await tap(page, 'log-other');
    await tap(page, 'toast-temperature');
    await byId(page, 'temperature-c').and(page.locator(':focus')).fill('38.2');
    await tap(page, 'done');
    await sees(newestRow(page), '38.2 °C');
  });
  assert.equal(taps, 3);
});

test('time awake, the last dose and what happened meanwhile take no tap', async (t) => {
  const { page, owner, passHours } = await joinDay(t, []);
  const bottle = (hours) => logged(hours, { feed_kind: 'bottle', amount_ml: 40 });
  const taps = await tapsOf(page, async () => {
    await passHours(7);
    await owner.pushEntries([
      ...[-0.5, -6].map(bottle),
      ...[-0.6, -5.5, -6.5].map((hours) => logged(hours, { type: 'diaper' })),
      logged(-1.25, { type: 'sleep' }, 4),
      dose(-5.75, 'Tylenol', '2.5 ml'),
    ]);
    await sees(byId(page, 'log-sleep'), /^Awake 1 h 4[56] m$/);
    await sees(byId(page, 'last-doses'), /^Tylenol 2\.5 ml · 1 h 1[56] m ago · Mum$/);
    await sees(
      byId(page, 'handover'),
      /^Since 12:0[01] PM, Mum: 2 bottles, 80 ml · 3 diapers · 4 h 0 m asleep · Tylenol 2\.5 ml$/,
    );
  });
  assert.equal(taps, 0);
});
