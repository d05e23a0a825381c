import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, newParent } from './support/app.js';

const slot = (page) => page.getByTestId('ad-slot');
const placesOfButtons = (page) =>
  Promise.all(
    ['feed', 'diaper', 'sleep', 'other'].map((type) => byId(page, `log-${type}`).boundingBox()),
  );

test('acceptance 6: no ad at 23:30, and one at 08:00', async (t) => {
  const page = await newParent(t, { time: '2027-01-05T23:30:00+09:00' });
  await byId(page, 'log-feed').waitFor();
  assert.equal(await slot(page).count(), 0);

  await page.clock.setSystemTime(new Date('2027-01-06T08:00:00+09:00'));
  await slot(page).waitFor();
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`at ${viewport.width} px the ad goes at 22:00 and comes at 07:00, and the buttons stay put`, async (t) => {
    const page = await newParent(t, { time: '2027-01-05T21:30:00+09:00', viewport });
    await slot(page).waitFor();
    const places = await placesOfButtons(page);

    await page.clock.pauseAt(new Date('2027-01-05T21:59:58+09:00'));
    assert.equal(await slot(page).count(), 1);
    await page.clock.runFor(3000);
    await slot(page).waitFor({ state: 'detached' });
    assert.deepEqual(await placesOfButtons(page), places);

    await page.clock.pauseAt(new Date('2027-01-06T06:59:58+09:00'));
    assert.equal(await slot(page).count(), 0);
    await page.clock.runFor(3000);
    await slot(page).waitFor();
    assert.deepEqual(await placesOfButtons(page), places);
  });
}
