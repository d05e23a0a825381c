import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@baby-log/core';
import { badgeText } from '../src/domain/members.js';

// Hermes has neither of these, and Node would hide a call to them.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
process.env.TZ = 'Asia/Seoul';
const { default: i18n } = await import('../src/i18n/index.js');
const { US } = await import('./support/strings.js');
const { createFormat } = await import('../src/i18n/format.js');

const formatIn = (language, settings) =>
  createFormat({
    t: i18n.getFixedT(language),
    language,
    units: { volume_unit: 'ml' },
    ...settings,
  });
const both = (say, settings) => ['en', 'ko'].map((language) => say(formatIn(language, settings)));
const at = (text) => Date.parse(text);

test('a refusal that will pass says how long to wait, and never less than that', () => {
  const refusal = (retryAfterMs) =>
    both((f) => f.failure({ code: 'too_many_tries', retryAfterMs }));
  assert.deepEqual(refusal(19 * MINUTE_MS + 1000), [
    'Too many tries. Try again in 20 m.',
    '너무 여러 번 시도했어요. 20분 뒤에 다시 시도해 주세요.',
  ]);
  assert.match(refusal(1000)[0], /in 1 m/);
  assert.match(refusal(24 * HOUR_MS)[1], /24시간 뒤에/);
});

test("clock times follow the language and the phone's 24-hour setting", () => {
  assert.deepEqual(
    both((f) => f.time(at('2026-03-08T03:05'))),
    ['3:05 AM', '오전 3:05'],
  );
  assert.deepEqual(
    both((f) => f.time(at('2026-03-08T00:05'))),
    ['12:05 AM', '오전 12:05'],
  );
  assert.deepEqual(
    both((f) => f.time(at('2026-03-08T15:05')), { uses24HourClock: true }),
    ['15:05', '15:05'],
  );
});

test('dates name nearby days, and give the year only when it is another', () => {
  const now = at('2026-03-20T12:00');
  assert.deepEqual(
    both((f) => f.day(at('2026-03-19T23:59'), now)),
    ['Yesterday', '어제'],
  );
  assert.deepEqual(
    both((f) => f.day(at('2026-03-08T12:00'), now)),
    ['Sun 8 Mar', '3월 8일 (일)'],
  );
  assert.deepEqual(
    both((f) => f.day(at('2025-12-31T12:00'), now)),
    ['Wed 31 Dec 2025', '2025년 12월 31일 (수)'],
  );
  assert.deepEqual(
    both((f) => f.date('2026-03-08')),
    ['8 Mar 2026', '2026년 3월 8일'],
  );
});

test('durations keep their short English forms, and "ago" never goes below zero', () => {
  assert.deepEqual(
    both((f) => f.ago(134.9 * MINUTE_MS)),
    ['2 h 14 m ago', '2시간 14분 전'],
  );
  assert.deepEqual(
    both((f) => f.ago(-10 * MINUTE_MS)),
    ['0 m ago', '방금 전'],
  );
  assert.deepEqual(
    both((f) => f.duration(3 * HOUR_MS - 5000)),
    ['3 h 0 m', '3시간'],
  );
  assert.deepEqual(
    both((f) => f.asleepFor(0)),
    ['Asleep for 0 m', '방금 잠들었어요'],
  );
  assert.deepEqual(
    both((f) => f.asleepFor(38 * MINUTE_MS)),
    ['Asleep for 38 m', '38분째 자는 중'],
  );
  assert.deepEqual(
    both((f) => f.ago(75 * HOUR_MS)),
    ['3 days ago', '3일 전'],
  );
});

test('Korean counts the day of birth as the first day, and English does not', () => {
  const age = (today) => both((f) => f.age('2026-01-01', at(`${today}T12:00`)));
  assert.deepEqual(age('2026-01-01'), ['Born today', '생후 1일']);
  assert.deepEqual(age('2026-01-02'), ['1 day old', '생후 2일']);
  assert.deepEqual(age('2026-04-10'), ['3 months 9 days', '생후 100일']);
  assert.deepEqual(age('2027-03-01'), ['14 months old', '생후 14개월']);
});

test('an English age is in days, then weeks, then months, then years', () => {
  const age = (born, today) => formatIn('en').age(born, at(`${today}T00:10`));
  const ages = {
    '2025-12-31': 'Born today',
    '2026-01-14': '13 days old',
    '2026-01-15': '2 weeks old',
    '2026-01-16': '2 weeks 1 day',
    '2026-03-31': '12 weeks 5 days',
    '2026-04-01': '3 months old',
    '2026-06-10': '5 months 9 days',
    '2027-12-31': '23 months 30 days',
    '2028-01-01': '2 years old',
    '2028-02-20': '2 years 1 month',
  };
  for (const [today, words] of Object.entries(ages)) assert.equal(age('2026-01-01', today), words);
  assert.equal(age('2026-01-31', '2026-04-30'), '3 months old');
  assert.equal(age('2026-01-31', '2026-05-30'), '3 months 30 days');
});

test('a US phone has its own order of dates, and Mom', () => {
  const format = createFormat({ t: i18n.getFixedT(US), language: 'en' });
  assert.equal(format.date('2027-01-07'), 'Jan 7, 2027');
  assert.equal(format.day(at('2026-03-08T12:00'), at('2026-03-20T12:00')), 'Sun, Mar 8');
  assert.equal(format.memberName({ display_name: ':mum' }), 'Mom');
});

test('a weight is in pounds and ounces, or in kilograms to the gram', () => {
  const weight = (kg, weight_unit) =>
    formatIn('en', { units: { weight_unit } }).quantity('weight_kg', kg);
  assert.equal(weight(6.973977, 'lb'), '15 lb 6 oz');
  assert.equal(weight(5.8, 'lb'), '12 lb 12.6 oz');
  assert.equal(weight(3.628, 'lb'), '8 lb 0 oz');
  assert.deepEqual(
    [3.402, 3.404, 3.4].map((kg) => weight(kg, 'kg')),
    ['3.402 kg', '3.404 kg', '3.4 kg'],
  );
});

test('counts and percentiles', () => {
  assert.deepEqual(
    both((f) => f.count('records', 1)),
    ['1 record', '기록 1개'],
  );
  assert.deepEqual(
    both((f) => f.count('records', 12345)),
    ['12,345 records', '기록 12,345개'],
  );
  assert.deepEqual(
    both((f) => f.percentile(42)),
    ['42nd percentile', '백분위 42'],
  );
  assert.deepEqual(
    both((f) => f.percentile(100)),
    ['>99th percentile', '백분위 99 초과'],
  );
});

test('120 ml and 4 fl oz make 238 ml or 8.1 fl oz, and a limit is given in the unit in use', () => {
  const inFloz = formatIn('en', { units: { volume_unit: 'floz' } });
  assert.equal(formatIn('en').quantity('amount_ml', 120 + 118.294), '238 ml');
  assert.equal(inFloz.quantity('amount_ml', 120 + 118.294), '8.1 fl oz');
  assert.equal(inFloz.error('out_of_range', 'amount_ml'), 'Enter 0 to 16.9 fl oz.');
});

test('a preset name follows the language, and a typed one stays as typed', () => {
  assert.deepEqual(
    both((f) => f.memberName({ display_name: ':mum' })),
    ['Mum', '엄마'],
  );
  assert.deepEqual(
    both((f) => f.memberName({ display_name: 'Mum' })),
    ['Mum', 'Mum'],
  );
});

test('a particle suits any name', () => {
  const t = i18n.getFixedT('ko');
  const sentences = {
    아빠: ['아빠가 기록했어요', '아빠와 함께 기록 중'],
    공동양육자: ['공동양육자가 기록했어요', '공동양육자와 함께 기록 중'],
    이모님: ['이모님이 기록했어요', '이모님과 함께 기록 중'],
    민수: ['민수 님이 기록했어요', '민수 님과 함께 기록 중'],
    Tom: ['Tom 님이 기록했어요', 'Tom 님과 함께 기록 중'],
    '🐻': ['🐻 님이 기록했어요', '🐻 님과 함께 기록 중'],
  };
  for (const [name, expected] of Object.entries(sentences))
    assert.deepEqual(
      [t('entry.recordedBy', { name }), t('sharing.sharedWith', { name })],
      expected,
    );
  assert.equal(t('join.bornSharedBy', { date: '1일', name: '엄마' }), '1일생 · 엄마의 초대');
});

test('a name that looks like a template or markup stays text', () => {
  for (const name of ['{{name}}', '$t(appName)', '<b>&', '$&']) {
    assert.equal(i18n.t('entry.recordedBy', { name, lng: 'en' }), `Recorded by ${name}`);
    assert.equal(i18n.t('entry.recordedBy', { name, lng: 'ko' }), `${name} 님이 기록했어요`);
  }
});

test('badges suit Hangul, Latin, emoji and mixed names', () => {
  const badges = {
    엄마: '엄마',
    김지우: '지우',
    '김 지우': '지우',
    '지우 아빠': '아빠',
    할머니: '할머니',
    민수Kim: '민수',
    'tom 아빠': 'T',
    '(Jo)': 'J',
    '👩‍🍼 Jo': '👩‍🍼',
    élise: 'É',
  };
  for (const [name, badge] of Object.entries(badges))
    assert.equal(badgeText(name.normalize('NFD')), badge);
});
