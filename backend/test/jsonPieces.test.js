import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { outlineOf, parseInPieces } from '../plugins/jsonPieces.js';

const SEEDED = { seed: 2027, numRuns: 300 };

async function inPieces(text) {
  const bytes = Buffer.from(text);
  return parseInPieces(bytes, await outlineOf(bytes), JSON.parse);
}

async function assertAsJsonParse(text) {
  const outcomeOf = async (parse) => parse(text);
  const [expected, actual] = await Promise.allSettled([JSON.parse, inPieces].map(outcomeOf));
  assert.deepEqual([actual.status, actual.value], [expected.status, expected.value]);
}

const sign = fc.constantFrom(...'"\\,[]{}: 0a가👶');
// Long enough that lists are cut, and that a text runs over from one step to the next.
const longText = fc.array(sign, { maxLength: 6 }).map((signs) => signs.join('').repeat(2500));
const item = fc.oneof(fc.jsonValue({ maxDepth: 3 }), longText, fc.record({ note: longText }));
const body = fc.dictionary(fc.string(), fc.oneof(item, fc.array(item)), { maxKeys: 4 });
const json = fc
  .tuple(fc.oneof(body, fc.array(fc.array(item), { maxLength: 3 }), item), fc.nat(1))
  .map(([value, indent]) => JSON.stringify(value, null, indent));

test('a body in pieces is what it is whole', () =>
  fc.assert(fc.asyncProperty(json, assertAsJsonParse), SEEDED));

test('and a broken one is refused as it would be whole', async () => {
  const long = JSON.stringify('x'.repeat(9000));
  for (const list of [`[${long},]`, `[${long},,1]`, `[,${long}]`, `[${long}}`, `[${long} 1]`])
    await assertAsJsonParse(`{"entries":${list}}`);
  await assertAsJsonParse(`{"entries":[${long},],"entries":[1]}`);

  const broken = fc
    .tuple(json, fc.nat(), fc.oneof(sign, fc.constant('')))
    .map(([text, at, wrong]) => [...text].with(at % [...text].length, wrong).join(''));
  await fc.assert(fc.asyncProperty(broken, assertAsJsonParse), SEEDED);
});
