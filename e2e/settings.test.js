import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, newParent, openApp, sees, serve, tap } from './support/app.js';

const isChosen = async (page, testID) =>
  (await byId(page, testID).getAttribute('aria-checked')) === 'true';

const inkOf = (page, text) =>
  page.getByRole('heading', { name: text }).evaluate((node) => getComputedStyle(node).color);

test('language, units and theme change at once, and outlast a restart', async (t) => {
  const page = await newParent(t, { locale: 'en-GB', colorScheme: 'light' });
  const choices = ['unit-floz', 'unit-lb', 'unit-in', 'theme-dark', 'language-ko'];
  await tap(page, 'tab-settings');
  for (const choice of choices) {
    assert.equal(await isChosen(page, choice), false, choice);
    await tap(page, choice);
  }
  await sees(page, '기록 내보내기');

  await page.reload();
  for (const choice of choices) assert.equal(await isChosen(page, choice), true, choice);
  assert.equal(await inkOf(page, '설정'), 'rgb(255, 255, 255)');
  await tap(page, 'theme-system');
  assert.equal(await inkOf(page, '설정'), 'rgb(15, 23, 42)');
});

test("first launch follows the browser's language and region", async (t) => {
  const server = await serve(t);
  for (const [locale, timezoneId, title, choices] of [
    ['ko-KR', 'Asia/Seoul', '베이비로그', 'language-ko unit-ml unit-kg unit-cm'],
    ['en-US', 'America/Chicago', 'Baby Log', 'language-en unit-floz unit-lb unit-in'],
    ['en-US', 'Asia/Seoul', 'Baby Log', 'language-en unit-ml unit-kg unit-cm'],
    ['fr-FR', 'Europe/Paris', 'Baby Log', 'language-en unit-ml unit-kg unit-cm'],
  ]) {
    const page = await openApp(t, server, { locale, timezoneId });
    for (const choice of choices.split(' '))
      assert.ok(await isChosen(page, choice), `${choice} for ${locale} in ${timezoneId}`);
    assert.equal(await page.title(), title);
  }
});

test('a change of language rewords a form in place, and keeps a half-typed syllable', async (t) => {
  const page = await openApp(t, await serve(t));
  const keyboard = await page.context().newCDPSession(page);
  await byId(page, 'birth-date').fill('2026-10-08');
  await byId(page, 'baby-name').fill('닭'.repeat(39));
  await tap(page, 'start-log');
  await sees(page, 'Choose girl or boy.');

  // The fortieth syllable, which a length limit on the field would cut short.
  await byId(page, 'baby-name').press('End');
  for (const text of ['ㄱ', '가', '갑', '값'])
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await tap(page, 'language-ko');

  await sees(page, '성별을 선택해 주세요.');
  await sees(page, '2026년 10월 8일');
  assert.deepEqual(await page.evaluate(() => [document.title, document.documentElement.lang]), [
    '베이비로그',
    'ko',
  ]);
  await tap(page, 'sex-female');
  await tap(page, 'start-log');
  await sees(page, /^닭{39}값$/);
});
