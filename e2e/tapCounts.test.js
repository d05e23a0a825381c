// Each test is one job of a real day, and counts the taps that it takes. Typing is not counted.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, sees, tap } from './support/app.js';
import { dose, joinDay, logged } from './support/day.js';
import { tapsOf } from './support/taps.js';
import { homeRows, waitForCount } from './support/timeline.js';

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
    await sees(byId(page, 'nursing-timer'), 'left 14 m');
    await page.clock.fastForward('12:00');
    await tap(page, 'nursing-top-up');
    await sees(byId(page, 'nursing-timer'), 'Added');
    await tap(page, 'nursing-done');
    await sees(byId(page, 'toast'), /Nursing ended, 2[67] m/);
  });
  assert.equal(taps, 5);
  await sees(newestRow(page), /14 m.*12 m\s.*40 ml/);
  assert.equal(await homeRows(page).count(), 2);
  assert.equal(await byId(page, 'nursing-timer').count(), 0);
});

for (const { job, before, button, chip } of [
  {
    job: 'the usual bottle with its milk',
    before: logged(3, { feed_kind: 'bottle', milk: 'formula', amount_ml: 120 }),
    button: 'feed',
    chip: 'Formula 120 ml',
  },
  {
    job: 'the same medicine and dose again',
    before: dose(3, 'Tylenol', '2.5 ml'),
    button: 'other',
    chip: 'Tylenol 2.5 ml',
  },
]) {
  test(`${job} takes 2 taps`, async (t) => {
    const { page } = await joinDay(t, [before]);
    const taps = await tapsOf(page, async () => {
      await tap(page, `log-${button}`);
      await byId(page, 'toast').getByText(chip).click();
      await homeRows(page).filter({ hasText: chip }).nth(1).waitFor();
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

test('a dose and a temperature take 4 taps, and are both kept', async (t) => {
  const { page } = await joinDay(t, [dose(5, 'Tylenol', '2.5 ml')]);
  const taps = await tapsOf(page, async () => {
    await tap(page, 'log-other');
    await tap(page, 'toast-medicine-0');
    await byId(page, 'toast-caution').waitFor();
    await tap(page, 'toast-temperature');
    await byId(page, 'temperature-c').and(page.locator(':focus')).fill('38.9');
    await tap(page, 'done');
    await sees(homeRows(page), 'Temperature 38.9 °C');
  });
  assert.equal(taps, 4);
  await waitForCount(homeRows(page).filter({ hasText: 'Tylenol 2.5 ml' }), 2);
  await sees(byId(page, 'log-other'), '38.9 °C, 0 m ago');
});

test("pumping, with today's amount, takes 3 taps", async (t) => {
  const before = logged(3, { type: 'other', other_kind: 'pump', amount_ml: 90 });
  const { page } = await joinDay(t, [before]);
  const taps = await tapsOf(page, async () => {
    await tap(page, 'log-other');
    await tap(page, 'toast-pump');
    const amount = byId(page, 'amount').and(page.locator(':focus'));
    assert.equal(await amount.inputValue(), '');
    await amount.fill('110');
    await tap(page, 'done');
    await sees(newestRow(page), 'Pumping 110 ml');
  });
  assert.equal(taps, 3);
});

test('solids, with a food that she has had before, take 3 taps', async (t) => {
  const { page } = await joinDay(t, [logged(24, { feed_kind: 'solids', food: 'Pear' })]);
  const taps = await tapsOf(page, async () => {
    await tap(page, 'log-feed');
    await tap(page, 'toast-solids');
    await tap(page, 'toast-food-0');
    await sees(newestRow(page), 'Pear');
  });
  assert.equal(taps, 3);
});

test('how the fever went takes 1 tap: the doses of the medicine that was touched, among the temperatures', async (t) => {
  const reading = (hours, temperature_c) =>
    logged(hours, { type: 'other', other_kind: 'temperature', temperature_c });
  const { page } = await joinDay(t, [
    ...[dose(1, 'Iron', '1 ml'), reading(2, 37.6), dose(5, 'Tylenol', '3 ml')],
    ...[reading(14, 39.1), dose(15, 'Tylenol', '2.5 ml'), dose(72, 'Tylenol', '2 ml')],
  ]);
  const taps = await tapsOf(page, async () => {
    await byId(page, 'last-dose').filter({ hasText: 'Tylenol' }).click();
    await sees(page, 'Doses in the last 24 h: 2');
  });
  assert.equal(taps, 1);
  const rows = await page.getByTestId(/^treatment-/).allInnerTexts();
  assert.deepEqual(
    rows.map((row) => row.match(/[\d.]+(?=\s(ml|°C))/)[0]),
    ['37.6', '3', '39.1', '2.5', '2'],
  );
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
    await sees(byId(page, 'last-dose'), /^Tylenol 1 h 1[56] m ago · Mum · 1 today$/);
    await sees(
      byId(page, 'handover'),
      /^Since 12:0[01] PM, Mum: 2 bottles, 80 ml · 3 diapers · 4 h 0 m asleep$/,
    );
  });
  assert.equal(taps, 0);
});
