import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, newParent, sees, tap } from './support/app.js';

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
