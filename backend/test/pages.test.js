import assert from 'node:assert/strict';
import { test } from 'node:test';
import en from '../pages/en.js';
import ko from '../pages/ko.js';
import { PAGES } from '../pages/render.js';
import { testServer } from './support/setup.js';

const env = { OPERATOR: 'Kim <b>& Sons</b>', OPERATOR_EMAIL: 'help@example.com' };
const server = await testServer({ env });

async function read(path, headers, from = server) {
  const response = await fetch(from.url + path, { headers });
  assert.equal(response.headers.get('content-type'), 'text/html; charset=utf-8');
  return response.text();
}
const titleOf = (html) => /<h1>(.*)<\/h1>/.exec(html)[1];

for (const page of PAGES) {
  test(`/${page} names the operator as text, in both languages and with no script`, async () => {
    for (const [language, words] of Object.entries({ en, ko })) {
      const html = await read(`/${page}?lang=${language}`);
      assert.equal(titleOf(html), words[page].title);
      assert.ok(html.includes('Kim &#60;b&#62;&#38; Sons&#60;/b&#62;'));
      assert.ok(html.includes('href="mailto:help@example.com"'));
      assert.doesNotMatch(html, /<script|undefined/);
    }
  });

  test(`/${page} has as many points in Korean as in English`, () => {
    const shapeOf = (words) => Object.values(words[page].sections).map(({ length }) => length);
    assert.deepEqual(shapeOf(ko), shapeOf(en));
  });
}

test("a page is in the link's language, then the browser's, and otherwise in English", async () => {
  for (const [query, accepted, words] of [
    ['', 'ja, ko-KR;q=0.9, en;q=0.8', ko],
    ['?lang=en-US', 'ko', en],
    ['?lang=constructor', 'fr', en],
  ]) {
    const html = await read(`/privacy${query}`, { 'accept-language': accepted });
    assert.equal(titleOf(html), words.privacy.title);
  }
});

test('with no operator and no web app, a page claims neither', async (t) => {
  const html = await read('/delete-account', {}, await testServer({}, t));
  assert.match(html, /has not given a name/);
  assert.doesNotMatch(html, /mailto|href="\/"/);
});
