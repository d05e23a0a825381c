import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { measurement, ok } from '../backend/test/support/parents.js';
import { needsTables } from '../mobile/test/support/who.js';
import { byId, inView, newParent, sees, seesNo, tap } from './support/app.js';
import { download } from './support/download.js';
import { joinFilledLog } from './support/seeded.js';
import { shareLog } from './support/sharing.js';

// The baby of `onboard` is 90 days old.
const PHONE = { time: '2027-01-06T12:00:00+09:00' };

const rows = (page) => inView(page.getByTestId(/^measurement-/));

async function save(page, typed) {
  for (const [testID, text] of Object.entries(typed)) await byId(page, testID).fill(text);
  await tap(page, 'save-measurement');
}

async function openForm(page) {
  await tap(page, 'tab-growth');
  await tap(page, 'add-measurement');
}

test(
  'acceptance 8: a girl of 90 days at 5.8 kg is a point at percentile 49',
  needsTables,
  async (t) => {
    const page = await newParent(t, PHONE);
    await openForm(page);
    await save(page, { weight: '5.8' });

    assert.equal(await byId(page, 'percentile-weight').textContent(), '49th percentile');
    const chart = byId(page, 'chart-weight');
    for (const curve of [3, 15, 50, 85, 97]) await sees(chart, new RegExp(`^P${curve}$`));
    const [dot, median] = await Promise.all(
      [chart.locator('circle'), chart.getByText('P50')].map((part) => part.boundingBox()),
    );
    const middleOf = ({ y, height }) => y + height / 2;
    assert.ok(Math.abs(middleOf(dot) - middleOf(median)) < 4, 'the point lies on the median');
    assert.match(await chart.getAttribute('aria-label'), /5.8 kg on 6 Jan 2027, 49th percentile$/);
    await sees(byId(page, 'growth-height'), 'Not measured yet');
  },
);

test('the form says what it refuses, and loses nothing without asking', async (t) => {
  const page = await newParent(t, PHONE);
  await openForm(page);
  await save(page, {});
  await sees(page, 'Enter a weight, a height or a head size.');
  await byId(page, 'height').fill('60');
  await seesNo(page, 'Enter a weight, a height or a head size.');

  await save(page, { weight: '3330', 'measured-on': '2026-10-07' });
  await sees(page, 'Enter 0.5 to 30 kg.');
  await sees(page, 'This date is before the baby’s birth.');
  await save(page, { weight: '5,8', 'measured-on': '2027-01-07' });
  await sees(page, 'This date is in the future.');

  await tap(page, 'back');
  await tap(page, 'dialog-cancel');
  await byId(page, 'measured-on').fill('2027-01-05');
  await byId(page, 'save-measurement').dblclick();
  await sees(rows(page), /5.8\skg.*60\scm/);
  assert.equal(await rows(page).count(), 1);
});

test('a US phone weighs in pounds and ounces, and the later of a day’s two is current', async (t) => {
  const page = await newParent(t, { ...PHONE, locale: 'en-US', timezoneId: 'America/Chicago' });
  await openForm(page);
  await save(page, { weight: '7.11' });
  await sees(page, 'Enter whole pounds here');
  await save(page, { weight: '7', 'weight-oz': '11' });
  await sees(byId(page, 'growth-weight'), '7 lb 11 oz on Jan 5, 2027');

  await tap(page, 'add-measurement');
  await save(page, { weight: '15', 'weight-oz': '6' });
  await rows(page)
    .filter({ hasText: /7\slb/, hasNotText: /15\slb/ })
    .click();
  await save(page, { height: '23' });
  await sees(byId(page, 'growth-height'), '23 in');
  await sees(byId(page, 'growth-weight'), '15 lb 6 oz on Jan 5, 2027');
});

test('a point from before the birth date is said to be off the chart', async (t) => {
  const measurements = ['2026-10-01', '2026-12-01'].map((measured_on) =>
    measurement({ measured_on }),
  );
  const { page } = await joinFilledLog(t, { ...PHONE, born: '2026-10-08', measurements });
  await tap(page, 'tab-growth');
  await sees(byId(page, 'growth-weight'), 'Not on the chart: 1 measurement from before the birth');
  await sees(rows(page).last(), 'Before the birth date');
  assert.equal(await byId(page, 'chart-weight').locator('circle').count(), 1);
});

test('both parents edit one measurement, in different units, and one deletes it', async (t) => {
  const { mum, dad } = await shareLog(t, { mum: PHONE, dad: PHONE });
  await openForm(mum);
  await save(mum, { weight: '5.8', height: '60' });

  for (const testID of ['tab-settings', 'unit-lb', 'unit-in', 'tab-growth']) await tap(dad, testID);
  await rows(dad).click();
  assert.equal(await byId(dad, 'weight').inputValue(), '12');
  assert.equal(await byId(dad, 'weight-oz').inputValue(), '12.6');
  await byId(dad, 'head').fill('15');
  await rows(mum).click();
  await save(mum, { height: '61' });
  await save(dad, {});
  await sees(rows(mum), /^5.8\skg.*\s61\scm.*\s38.1\scm$/);

  await tap(mum, 'tab-settings');
  const { text } = await download(mum, 'export-measurements');
  const [{ weight_kg, height_cm, head_cm }] = Papa.parse(text, { header: true }).data;
  assert.deepEqual([weight_kg, height_cm, head_cm], ['5.8', '61', '38.1']);

  await rows(dad).click();
  await tap(dad, 'delete-measurement');
  await tap(dad, 'dialog-confirm');
  await tap(mum, 'tab-growth');
  await sees(mum, 'No measurements yet');
});

test(
  'the percentile is the latest value’s, and an age past the tables has none',
  needsTables,
  async (t) => {
    const measurements = [
      measurement({ measured_on: '2021-01-01', weight_kg: 3.2, height_cm: 40, head_cm: 25 }),
      measurement({ measured_on: '2021-02-01', weight_kg: null, head_cm: 50 }),
    ];
    const { page, owner } = await joinFilledLog(t, { ...PHONE, born: '2021-01-01', measurements });
    await tap(page, 'tab-growth');
    await sees(byId(page, 'percentile-height'), '<1st percentile');
    await sees(byId(page, 'percentile-head'), '>99th percentile');

    await ok(owner.push({ measurements: [measurement({ weight_kg: 20 })] }));
    await sees(byId(page, 'growth-weight'), 'WHO’s curves end at 5 years');
    assert.equal(await byId(page, 'percentile-weight').count(), 0);
    assert.equal(await byId(page, 'chart-weight').locator('circle').count(), 2);
  },
);

test('a newborn’s weights show their changes', async (t) => {
  const measurements = [
    ['01', 2.15],
    ['03', 1.96],
    ['06', 2.04],
  ].map(([day, weight_kg]) => measurement({ measured_on: `2027-01-${day}`, weight_kg }));
  const { page } = await joinFilledLog(t, { ...PHONE, born: '2027-01-01', measurements });
  await tap(page, 'tab-growth');
  await sees(byId(page, 'growth-weight'), /^−110\sg \(−5.1%\) from birth$/);
  await sees(rows(page).first(), /\+80\sg since 3\sJan/);
  await sees(byId(page, 'chart-weight'), 'Age in days');
});

test(
  'a due date puts the corrected percentile beside the other, until it is removed',
  needsTables,
  async (t) => {
    const page = await newParent(t, { ...PHONE, baby: { born: '2026-09-08', sex: 'male' } });
    await openForm(page);
    await save(page, { weight: '5.6' });
    async function editProfile(edit) {
      for (const testID of ['tab-settings', 'settings-profile']) await tap(page, testID);
      await edit();
      for (const testID of ['save-profile', 'tab-growth']) await tap(page, testID);
    }
    await editProfile(() => byId(page, 'due-date').fill('2026-10-20'));
    await sees(byId(page, 'corrected-percentile-weight'), '26th percentile');
    await sees(byId(page, 'growth-weight'), /Corrected age:\s78\sdays/);
    await sees(byId(page, 'percentile-weight'), '3rd percentile');

    await editProfile(() => tap(page, 'clear-due-date'));
    await seesNo(page, 'Corrected age');
  },
);
