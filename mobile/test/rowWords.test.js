import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_KINDS, toInstant, TYPES } from '@baby-log/core';
import { buildTimeline } from '../src/domain/timeline.js';
import { describeEntry } from '../src/i18n/describeEntry.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';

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
    return `${title}: ${detail}`;
  });

const other = (other_kind, values) => ({ type: 'other', other_kind, ...values });
const sides = { feed_kind: 'breast_right', left_seconds: 840, right_seconds: 720 };

for (const [values, ...words] of [
  [
    { ...sides, amount_ml: 40, ended_at: at('11:56') },
    'Feed: Left 14 m · Right 12 m · top-up 40 ml',
    '수유: 왼쪽 14분 · 오른쪽 12분 · 보충 40 ml',
  ],
  [
    { feed_kind: 'breast_left', ended_at: at('11:45') },
    'Feed: Left breast · 15 m',
    '수유: 모유 왼쪽 · 15분',
  ],
  [
    { ...sides, timer: 'running', timer_at: at('11:56') },
    'Feed: Right breast · nursing now',
    '수유: 모유 오른쪽 · 수유 중',
  ],
  [
    { feed_kind: 'breast_left', started_at: at('09:00'), timer: 'running', timer_at: at('09:00') },
    'Feed: Left breast',
    '수유: 모유 왼쪽',
  ],
  [{ feed_kind: 'bottle', amount_ml: 120 }, 'Feed: Bottle · 120 ml', '수유: 젖병 · 120 ml'],
  [
    { feed_kind: 'bottle', milk: 'formula', amount_ml: 0 },
    'Feed: Formula · 0 ml',
    '수유: 분유 · 0 ml',
  ],
  [
    { feed_kind: 'solids', amount_g: 80, note: 'pear\nand rice' },
    'Solids: 80 g · pear and rice',
    '이유식: 80 g · pear and rice',
  ],
  [{ feed_kind: 'solids', amount_ml: 30 }, 'Solids: 30 ml', '이유식: 30 ml'],
  [
    other('medicine', { medicine_name: 'Tylenol', dose: '2.5 ml' }),
    'Medicine: Tylenol · 2.5 ml',
    '투약: Tylenol · 2.5 ml',
  ],
  [other('temperature', { temperature_c: 38.2 }), 'Temperature: 38.2 °C', '체온: 38.2 °C'],
  [
    other('pump', { amount_ml: 110, ended_at: at('11:50') }),
    'Pumping: 110 ml · 20 m',
    '유축: 110 ml · 20분',
  ],
  [
    other('nail_trim'),
    'Other: nail trim · Update the app to see more',
    '기타: nail trim · 앱을 업데이트하면 자세히 보여요',
  ],
  [
    { type: 'vaccine', note: 'BCG' },
    'Entry: vaccine · BCG · Update the app to see more',
    '기록: vaccine · BCG · 앱을 업데이트하면 자세히 보여요',
  ],
]) {
  test(`a row reads "${words[0]}"`, () => assert.deepEqual(inBoth(rowsOf(values)[0]), words));
}

test("an overnight sleep gives the waking time and each day's share", () => {
  const rows = rowsOf({ type: 'sleep', started_at: at('21:00:40', 5), ended_at: at('05:30') });
  assert.deepEqual(rows.map(inBoth), [
    [
      'Sleep: 8 h 30 m · until 5:30 AM · from the day before · 5 h 30 m on this day',
      '수면: 8시간 30분 · 오전 5:30까지 · 전날부터 · 이날 5시간 30분',
    ],
    [
      'Sleep: 8 h 30 m · until 5:30 AM · into the next day · 3 h 0 m on this day',
      '수면: 8시간 30분 · 오전 5:30까지 · 다음 날로 이어짐 · 이날 3시간',
    ],
  ]);
});

test('no two kinds share an icon', () => {
  const icons = Object.entries(TYPES).flatMap(([type, { kindField, kinds = {} }]) =>
    Object.keys(kinds).map(
      (kind) => describe({ entry: entryOf({ type, [kindField]: kind }) }).icon,
    ),
  );
  assert.equal(new Set(icons).size, icons.length);
});
