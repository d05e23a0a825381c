import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DIAPER_KINDS, ENTRY_TYPES, FEED_KINDS, MEMBER_COLOURS, OTHER_KINDS } from '@baby-log/core';
import { REFUSAL_STATUS } from '../../backend/refusal.js';
import { SOUNDS } from '../src/domain/sounds.js';
import { UNIT_CHOICES } from '../src/domain/units.js';
import { stringsOf, US } from './support/strings.js';
import { APP_TEXTS, CALLS, CODE_WORDS, ERROR_CODES } from './support/stringUses.js';

const [en, ko] = ['en', 'ko'].map(stringsOf);
const KEYS = Object.keys(en);
const GROUPS = new Set(KEYS.map((key) => key.split('.')[0]));

const HOLE = /\$\{.*?\}/g;
const PLACEHOLDER = /\{\{(\w+).*?\}\}/g;
const placeholdersOf = (text) =>
  [...new Set([...text.matchAll(PLACEHOLDER)].map(([, name]) => name))].sort();
const none = (faults) => assert.deepEqual([...new Set(faults)], []);

/** The keys that a key in the code can mean. Each `${…}` in it stands for one part. */
function keysMeantBy(use) {
  const pattern = new RegExp(`^${use.replace(HOLE, '\\w+').replaceAll('.', '\\.')}$`);
  return KEYS.filter((key) => pattern.test(key));
}

const looksLikeKey = (text) =>
  /^\w+(\.\w+)+$/.test(text.replace(HOLE, 'part')) && GROUPS.has(text.split('.')[0]);
const USES = [...CALLS.flatMap(({ keys }) => keys), ...APP_TEXTS.filter(looksLikeKey)];

test('both languages have the same keys', () => {
  assert.deepEqual(Object.keys(ko).sort(), KEYS.toSorted());
});

test('US English holds only what differs, and leaves no British word', () => {
  const differences = stringsOf(US);
  const isSound = ([key, text]) =>
    key in en && text !== en[key] && `${placeholdersOf(text)}` === `${placeholdersOf(en[key])}`;
  none(Object.entries(differences).filter((string) => !isSound(string)));
  const BRITISH =
    /\bmum|colour|favour|behaviour|grey|napp(y|ie)|centre|cancell[ei]|(gn|an|or)is[ei]/i;
  const texts = Object.values({ ...en, ...differences });
  none(texts.filter((text) => BRITISH.test(text.replace(PLACEHOLDER, ''))));
});

test('no key that the code uses is missing', () => {
  none(USES.filter((use) => keysMeantBy(use).length === 0));
});

test('every choice that the code names by its id has words', () => {
  const kinds = [...FEED_KINDS, ...DIAPER_KINDS, ...OTHER_KINDS];
  const choices = {
    types: ENTRY_TYPES,
    'home.logged': ENTRY_TYPES,
    kinds,
    chips: kinds,
    units: Object.values(UNIT_CHOICES).flat(),
    'members.colours': MEMBER_COLOURS,
    'sounds.names': SOUNDS,
  };
  const keys = Object.entries(choices).flatMap(([group, ids]) => ids.map((id) => `${group}.${id}`));
  none(keys.filter((key) => !en[key]));
});

test('every error code of the server, the rules and the app has words', () => {
  none([...Object.keys(REFUSAL_STATUS), ...ERROR_CODES].filter((code) => !en[`errors.${code}`]));
});

test('no key is unused', () => {
  const used = new Set(USES.flatMap(keysMeantBy));
  const isSpeltSomewhere = (key) => key.split('.').every((part) => CODE_WORDS.has(part));
  none(KEYS.filter((key) => !used.has(key) || !isSpeltSomewhere(key)));
});

test('nothing is left untranslated', () => {
  // Units, date patterns and the languages' own names are letters in both.
  const SAME_LETTERS = /^(units|patterns|languages)\./;
  const LATIN_IN_KOREAN = /CSV|UTF|QR|WHO|https|localhost|name@example\.com|I, L, O|^P$/g;
  const wordsOf = (text) => text.replace(PLACEHOLDER, '');
  const isTranslated = (key) =>
    en[key].trim() &&
    ko[key].trim() &&
    !/[가-힣]/.test(en[key]) &&
    !/[a-z]/i.test(wordsOf(ko[key]).replace(LATIN_IN_KOREAN, ''));
  none(KEYS.filter((key) => key in ko && !SAME_LETTERS.test(key) && !isTranslated(key)));
});

test('both languages have the same placeholders', () => {
  const differs = (key) => String(placeholdersOf(en[key])) !== String(placeholdersOf(ko[key]));
  none(KEYS.filter((key) => key in ko && differs(key)));
});

test('each call gives a value for every placeholder', () => {
  const unfilled = ({ keys, values }) =>
    keys
      .filter((key) => key in en)
      .flatMap((key) =>
        placeholdersOf(en[key])
          .filter((placeholder) => !values.includes(placeholder))
          .map((placeholder) => `${key} ${placeholder}`),
      );
  none(CALLS.filter(({ values }) => values).flatMap(unfilled));
});

test('no Korean particle depends on the last letter of a name or number', () => {
  // A count of records always ends in 개.
  const afterPlaceholder = /(?<!records)\}\}([이가은는을를과와아야]|으?로|예요)/;
  const undecided = /\([이가은는을를과와으]\)/;
  none(Object.values(ko).filter((text) => afterPlaceholder.test(text) || undecided.test(text)));
});

test("the iOS widget and the installed web app carry the app's name in both languages", () => {
  const readJson = (path) => JSON.parse(readFileSync(new URL(`../${path}`, import.meta.url)));
  const widget = readJson('targets/widget/InfoPlist.xcstrings').strings.CFBundleDisplayName;
  const web = readJson('public/manifest.json');
  const names = [en.appName, ko.appName];
  assert.deepEqual(
    Object.values(widget.localizations).map((each) => each.stringUnit.value),
    names,
  );
  assert.deepEqual([web.name, web.name_localized.ko], names);
});
