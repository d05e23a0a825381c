import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Lang, parse } from '@ast-grep/napi';

const ROOT = join(import.meta.dirname, '../../..');

function readSources(...paths) {
  const files = paths.flatMap((path) =>
    path.endsWith('.js')
      ? path
      : readdirSync(join(ROOT, path), { recursive: true }).map((name) => join(path, name)),
  );
  return files
    .filter(
      (file) => file.endsWith('.js') && !/\b(test|node_modules)\b|i18n.(en|ko)\.js/.test(file),
    )
    .map((file) => parse(Lang.JavaScript, readFileSync(join(ROOT, file), 'utf8')).root());
}

const app = readSources('mobile/src', 'mobile/App.js', 'mobile/app.config.js');
const core = readSources('core');
const rules = readSources('core/records.js', 'core/text.js', 'core/accounts.js');
const everything = [...app, ...core, ...readSources('backend')];

const findAll = (sources, rule) => sources.flatMap((source) => source.findAll({ rule }));
const unquoted = (node) => node.text().slice(1, -1);
const TEXT = { any: [{ kind: 'string' }, { kind: 'template_string' }] };

/** The texts that an expression can come to, through `?:`, `??` and lists. */
function textsOf(node) {
  if (node.matches({ rule: TEXT })) return [unquoted(node)];
  if (node.is('ternary_expression'))
    return ['consequence', 'alternative'].flatMap((side) => textsOf(node.field(side)));
  const isChoice = ['array', 'binary_expression', 'subscript_expression'].includes(node.kind());
  return isChoice ? node.children().flatMap(textsOf) : [];
}

const namesIn = (object) =>
  object
    .children()
    .filter((member) => member.isNamed() && !member.is('comment'))
    .map((member) => (member.field('key') ?? member).text());

/** Each call of `t`: its `keys`, which may hold `${…}`, and the `values` that it names, if it does. */
export const CALLS = findAll(app, {
  kind: 'call_expression',
  has: { field: 'function', regex: '^(i18n\\.)?t$' },
}).map((call) => {
  const [key, options] = call
    .field('arguments')
    .children()
    .filter((argument) => argument.isNamed());
  const values = !options ? [] : options.is('object') ? namesIn(options) : null;
  return {
    keys: textsOf(key),
    values: values?.some((name) => name.startsWith('...')) ? null : values,
  };
});

/** Every string and template in the app. A key may wait in a table, far from its call. */
export const APP_TEXTS = findAll(app, TEXT).map(unquoted);

/** Every word in the code of app, core and server, which is where the parts of a key come from. */
export const CODE_WORDS = new Set(
  findAll(everything, {
    any: ['string_fragment', 'property_identifier', 'shorthand_property_identifier'].map(
      (kind) => ({ kind }),
    ),
  }).flatMap((node) => node.text().split('.')),
);

/** The error codes that are spelt out where an error is made. */
export const ERROR_CODES = [
  ...findAll(everything, { pattern: 'new $TYPE($CODE $$$)' })
    .filter((made) => /^(ApiError|Refusal)$/.test(made.getMatch('TYPE').text()))
    .map((made) => made.getMatch('CODE')),
  ...findAll(everything, { kind: 'pair', has: { field: 'key', regex: '^(error|code)$' } }).map(
    (pair) => pair.field('value'),
  ),
  // A rule's message comes after its limit or its check.
  ...findAll(rules, { kind: 'string', follows: { regex: '^,$' }, inside: { kind: 'arguments' } }),
]
  .flatMap(textsOf)
  .filter((text) => /^[a-z_]+$/.test(text));
