import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { TAP_TYPES } from '@baby-log/core';
import { parseSwift, SWIFT_SOURCES } from './support/swift.js';

// What needs no compiler, and covers the views too. swift/ compiles and runs the rest.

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

test('the widget has a button for each type of tap', () => {
  assert.deepEqual(SWIFT_SOURCES['LogView.swift'].match(/(?<=button\(")\w+/g), TAP_TYPES);
});
