import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { makeSnapshot, TAP_TYPES } from '../src/domain/widget.js';
import { createFormat } from '../src/i18n/format.js';
import i18n from '../src/i18n/index.js';
import { parseSwift, structFields, SWIFT_SOURCES } from './support/swift.js';
import { SWIFT_TAP } from './support/swiftTap.js';

// The parser marks what it cannot read as an error, and what it had to invent as an empty token.
const faults = (node) =>
  node.is('ERROR') || (node.isLeaf() && node.text() === '')
    ? [node.range().start.line + 1]
    : node.children().flatMap(faults);

test('the parser refuses broken Swift', () => {
  assert.notDeepEqual(faults(parseSwift('struct A { let b: = }')), []);
  assert.notDeepEqual(faults(parseSwift('struct A { func b() { c(1) }')), []);
});

for (const [name, source] of Object.entries(SWIFT_SOURCES)) {
  test(`${name} parses`, () => assert.deepEqual(faults(parseSwift(source)), []));
}

test('what the widget says before the app has written to it is in both languages', () => {
  const catalogue = new URL('../targets/widget/Localizable.xcstrings', import.meta.url);
  const { strings } = JSON.parse(readFileSync(catalogue));
  const used = Object.values(SWIFT_SOURCES)
    .join()
    .match(/(?<=")widget\.\w+(?=")/g);
  assert.deepEqual([...new Set(used)].sort(), Object.keys(strings));
  for (const { localizations } of Object.values(strings)) {
    assert.match(localizations.en.stringUnit.value, /^[A-Z]/);
    assert.match(localizations.ko.stringUnit.value, /^[가-힣]/);
  }
});

const isText = (value) => typeof value === 'string';
const DECODES = {
  Bool: (value) => typeof value === 'boolean',
  Int64: Number.isSafeInteger,
  String: isText,
  'String?': (value) => value === null || isText(value),
  '[String: Int64]': (value) => Object.values(value).every(Number.isSafeInteger),
  Labels: (value) => decodes('Labels', value),
};
const decodes = (struct, json) =>
  Object.entries(structFields(struct)).every(([field, type]) => DECODES[type](json[field]));

test('the queue file that the import is tested with is the one that the Swift writes', () => {
  const tap = JSON.parse(SWIFT_TAP.text);
  assert.ok(decodes('Tap', tap));
  assert.deepEqual(Object.keys(tap), Object.keys(structFields('Tap')).sort());
  assert.equal(SWIFT_TAP.name, `${tap.id}.json`);
  const buttons = SWIFT_SOURCES['LogView.swift'].match(/(?<=button\(")\w+/g);
  assert.deepEqual(buttons, TAP_TYPES);
});

test('the Swift can decode each snapshot that the app writes', () => {
  for (const language of ['en', 'ko']) {
    const t = i18n.getFixedT(language);
    const wording = { t, language, format: createFormat({ t, language }), lastSyncedAt: 1e12 };
    for (const facts of [
      { hasLog: false, isShared: false, latest: {} },
      { hasLog: true, isShared: true, latest: { feed: 1e12 } },
    ]) {
      const snapshot = makeSnapshot(facts, wording);
      assert.ok(decodes('Snapshot', snapshot));
      assert.equal(snapshot.labels.ago.split('%@').length, 2);
    }
  }
});
