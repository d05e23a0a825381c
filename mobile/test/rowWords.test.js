import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_KINDS, toInstant, TYPES } from '@baby-log/core';
import { buildTimeline } from '../src/domain/timeline.js';
import { totalsOfDay } from '../src/domain/totals.js';
import { describeEntry } from '../src/i18n/describeEntry.js';
import { describeTotals } from '../src/i18n/describeTotals.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import { keepTogether } from '../src/i18n/keepTogether.js';

process.env.TZ = 'Asia/Seoul';
const at = (time, day = 6) => toInstant(Date.parse(`2027-01-0${day}T${time}`));
const NOW = Date.parse(at('12:00'));

const entryOf = (values) => ({
  ...RECORD_KINDS.entries.blanks,
  id: 'one',
  type: 'feed',
  started_at: at('11:30'),
  ...values,
});

const rowsOf = (values) =>
  buildTimeline([entryOf(values)], { from: 0, now: NOW }).filter((item) => item.entry);

function describe(row, language = 'en') {
  const t = i18n.getFixedT(language);
  const units = { volume_unit: 'ml', temperature_unit: 'c' };
  return describeEntry(row, t, createFormat({ t, language, units }));
}

const inBoth = (row) =>
  ['en', 'ko'].map((language) => {
    const { title, detail } = describe(row, language);
    return [title, ...detail.split('\n')].filter(Boolean).join(' / ');
  });

const other = (other_kind, values) => ({ type: 'other', other_kind, ...values });
const sides = { feed_kind: 'breast_right', left_seconds: 840, right_seconds: 720 };

for (const [values, ...words] of [
  [
    { ...sides, amount_ml: 40, ended_at: at('11:56') },
    'Nursing 26 m / Left 14 m · Right 12 m / Top-up 40 ml',
    '모유 26분 / 왼쪽 14분 · 오른쪽 12분 / 보충 40 ml',
  ],
  [
    { feed_kind: 'breast_left', amount_ml: 40, milk: 'formula' },
    'Left breast / Formula top-up 40 ml',
    '모유 왼쪽 / 분유 보충 40 ml',
  ],
  [{ feed_kind: 'breast_left', ended_at: at('11:45') }, 'Left breast 15 m', '모유 왼쪽 15분'],
  [{ at_breast: true, ended_at: at('11:45') }, 'Nursing 15 m', '모유 15분'],
  [
    { ...sides, timer: 'running', timer_at: at('11:56') },
    'Right breast / Nursing now',
    '모유 오른쪽 / 수유 중',
  ],
  [{}, 'Feed', '수유'],
  [{ feed_kind: 'bottle', amount_ml: 120 }, 'Bottle 120 ml', '젖병 120 ml'],
  [
    { feed_kind: 'bottle', milk: 'formula', amount_ml: 0, ended_at: at('11:40') },
    'Formula 0 ml / 10 m',
    '분유 0 ml / 10분',
  ],
  [
    { feed_kind: 'solids', amount_g: 80, food: 'Pear', note: 'ate\nwell' },
    'Solids 80 g / Pear / ate / well',
    '이유식 80 g / Pear / ate / well',
  ],
  [{ feed_kind: 'solids', amount_ml: 30 }, 'Solids 30 ml', '이유식 30 ml'],
  [{ type: 'diaper', diaper_kind: 'wet' }, 'Wet', '소변'],
  [{ type: 'diaper' }, 'Diaper', '기저귀'],
  [
    { type: 'sleep', started_at: at('10:10'), ended_at: at('11:30') },
    'Sleep 1 h 20 m / until 11:30 AM',
    '수면 1시간 20분 / 오전 11:30까지',
  ],
  [
    other('medicine', { medicine_name: 'Tylenol', dose: '2.5 ml' }),
    'Tylenol 2.5 ml',
    'Tylenol 2.5 ml',
  ],
  [other('medicine', { dose: '1' }), 'Medicine 1', '투약 1'],
  [other('temperature', { temperature_c: 38.2 }), 'Temperature 38.2 °C', '체온 38.2 °C'],
  [
    other('pump', { amount_ml: 110, left_ml: 60, right_ml: 50, ended_at: at('11:50') }),
    'Pumping 110 ml / Left 60 ml · Right 50 ml / 20 m',
    '유축 110 ml / 왼쪽 60 ml · 오른쪽 50 ml / 20분',
  ],
  [other(null, { note: 'Vomited twice' }), 'Vomited twice', 'Vomited twice'],
  [other(null, { note: 'z'.repeat(33) }), `Other / ${'z'.repeat(33)}`, `기타 / ${'z'.repeat(33)}`],
  [
    other('nail_trim'),
    'Other / nail trim / Update the app to see more',
    '기타 / nail trim / 앱을 업데이트하면 자세히 보여요',
  ],
  [
    { type: 'vaccine', note: 'BCG' },
    'Entry / vaccine / Update the app to see more / BCG',
    '기록 / vaccine / 앱을 업데이트하면 자세히 보여요 / BCG',
  ],
]) {
  test(`a row reads "${words[0]}"`, () => assert.deepEqual(inBoth(rowsOf(values)[0]), words));
}

test('an overnight sleep is its two times and its length, on both days', () => {
  const rows = rowsOf({ type: 'sleep', started_at: at('19:30:40', 5), ended_at: at('06:30') });
  const words = ['Sleep / 7:30 PM–6:30 AM · 11 h', '수면 / 오후 7:30–오전 6:30 · 11시간'];
  assert.deepEqual(rows.map(inBoth), [words, words]);
});

function totalsOf(entries, language, volumeUnit = 'ml') {
  const t = i18n.getFixedT(language);
  const units = { volume_unit: volumeUnit, temperature_unit: 'c' };
  const totals = totalsOfDay(entries.map(entryOf), Date.parse(at('00:00')), NOW, volumeUnit);
  return describeTotals(totals, t, createFormat({ t, language, units })).join(' · ');
}

test("a day's volume is the sum of its rows, in either unit", () => {
  const twice = (amount_ml) => [{ amount_ml }, { amount_ml }];
  assert.equal(totalsOf(twice(120), 'en', 'floz'), '2 feeds · 8.2 fl oz');
  assert.equal(totalsOf(twice(118.294), 'en'), '2 feeds · 236 ml');
});

test('each diaper is counted once, solids are no 수유, and the highest temperature is given', () => {
  const day = [
    { feed_kind: 'breast_left' },
    { feed_kind: 'solids', amount_g: 80 },
    { type: 'diaper', diaper_kind: 'both' },
    ...[38.2, 38.9].map((temperature_c) => other('temperature', { temperature_c })),
  ];
  assert.deepEqual(
    ['en', 'ko'].map((language) => totalsOf(day, language)),
    [
      '1 feed · 1 meal, 80 g · 1 diaper (1 wet and dirty) · highest 38.9 °C',
      '수유 1회 · 이유식 1회, 80 g · 기저귀 1회 (소변 + 대변 1회) · 최고 체온 38.9 °C',
    ],
  );
});

test('no line can break between a number and its unit, or next to a dot', () => {
  for (const [text, breaks] of [
    ['Tylenol 2.5 ml · 1 h 5 m ago', 'Tylenol|2.5 ml · 1 h|5 m|ago'],
    ['Formula 4.1 fl oz at 7:30 PM', 'Formula|4.1 fl oz|at|7:30 PM'],
    ['체온 38.2 °C 오후 7:30', '체온|38.2 °C|오후 7:30'],
  ]) {
    assert.equal(keepTogether(text).replaceAll(' ', '|').replaceAll('\u00a0', ' '), breaks);
  }
});

test('no two kinds share an icon', () => {
  const icons = Object.entries(TYPES).flatMap(([type, { kindField, kinds = {} }]) =>
    Object.keys(kinds).map(
      (kind) => describe({ entry: entryOf({ type, [kindField]: kind }) }).icon,
    ),
  );
  assert.equal(new Set(icons).size, icons.length);
});
