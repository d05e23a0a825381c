import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, newParent, onboard, openApp, sees, seesNo, serve, tap } from './support/app.js';
import { homeRows, waitForCount } from './support/timeline.js';

const NIGHT = '2027-01-06T03:12:00+09:00';

test('acceptance 1: after onboarding, one tap logs a feed at the current time', async (t) => {
  const page = await openApp(t, await serve(t), { time: NIGHT });
  await byId(page, 'baby-name').waitFor();
  await page.context().setOffline(true);
  await onboard(page);
  await tap(page, 'log-feed');
  await sees(page, 'Last feed 0 m ago');
  await sees(byId(page, 'toast'), 'Feed logged – Edit');
  assert.match(
    await homeRows(page).getAttribute('aria-label'),
    /^Feed, 3:1[23] AM, M, Recorded by Mum$/,
  );
  assert.equal(await byId(page, 'dialog').count(), 0);

  await page.clock.fastForward('02:14:00');
  await sees(page, 'Last feed 2 h 14 m ago');
  await byId(page, 'toast').waitFor({ state: 'detached' });
});

test('acceptance 12: a second tap on Sleep ends it and shows its duration', async (t) => {
  const page = await newParent(t, { time: NIGHT });
  await tap(page, 'log-sleep');
  await sees(page, 'Asleep for 0 m');
  await page.clock.fastForward('38:00');
  await sees(page, 'Asleep for 38 m');
  await tap(page, 'log-sleep');
  await sees(page, 'Sleep ended, 38 m');
  await sees(homeRows(page), /^Sleep 38 m$/);
  await sees(homeRows(page), /^until 3:5\d AM$/);
  await seesNo(page, 'Asleep for');
});

test("a tap's toast does not follow the parent to another screen", async (t) => {
  const page = await newParent(t, { time: NIGHT });
  await tap(page, 'log-feed');
  await byId(page, 'toast').waitFor();
  await tap(page, 'open-profile');
  await byId(page, 'baby-name').waitFor();
  assert.equal(await byId(page, 'toast').count(), 0);
});

test("a tap's toast outlasts a change of the window's height", async (t) => {
  const page = await newParent(t, { time: NIGHT, viewport: { width: 375, height: 667 } });
  await byId(page, 'log-feed').waitFor();
  await page.clock.pauseAt('2027-01-06T03:20:00+09:00');
  await byId(page, 'log-feed').dispatchEvent('click');
  await byId(page, 'toast').waitFor({ state: 'attached' });
  const pinned = await byId(page, 'log-feed').elementHandle();
  // As when a browser's address bar slides in.
  await page.setViewportSize({ width: 375, height: 560 });
  await pinned.waitForElementState('hidden');
  await page.clock.runFor(1000);
  assert.equal(await byId(page, 'toast-undo').count(), 1);
});

test('a toast on its way in takes no touch that was meant for a tab', async (t) => {
  const page = await newParent(t, { time: NIGHT });
  await byId(page, 'log-feed').waitFor();
  await page.clock.pauseAt('2027-01-06T03:20:00+09:00');
  await tap(page, 'log-feed');
  await page.getByTestId('toast').waitFor({ state: 'attached' });
  const isReachable = (tab) => {
    const { x, y, width, height } = tab.getBoundingClientRect();
    return tab.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  };
  for (let frame = 0; frame < 10; frame += 1) {
    assert.ok(await byId(page, 'tab-settings').evaluate(isReachable), `covered in frame ${frame}`);
    await page.clock.runFor(16);
  }
});

test('onboarding names what is missing, in place and above Start, and keeps what was typed', async (t) => {
  const page = await openApp(t, await serve(t), { time: NIGHT });
  const problem = byId(page, 'start-problem');
  await byId(page, 'birth-date').fill('2027-01-07');
  await tap(page, 'start-log');
  await sees(problem, 'Enter a name.');
  const [above, start] = [await problem.boundingBox(), await byId(page, 'start-log').boundingBox()];
  assert.ok(above.y + above.height <= start.y);
  assert.equal(await byId(page, 'toast').count(), 0);

  await byId(page, 'baby-name').fill('닭'.repeat(41));
  await tap(page, 'start-log');
  for (const message of [
    'Use 40 characters or fewer.',
    'This date is in the future.',
    'Choose girl or boy.',
  ]) {
    await sees(page, message);
  }
  assert.equal(await byId(page, 'baby-name').inputValue(), '닭'.repeat(41));

  await byId(page, 'baby-name').fill('닭'.repeat(40));
  await byId(page, 'birth-date').fill('2026-10-08');
  await sees(problem, 'Choose girl or boy.');
  await tap(page, 'sex-female');
  await problem.waitFor({ state: 'detached' });
  await tap(page, 'start-log');
  await sees(page, /^닭{40}$/);
});

test('two taps 200 ms apart are one entry, and two taps 1 s apart are two', async (t) => {
  const page = await newParent(t, { time: NIGHT });
  await byId(page, 'log-feed').waitFor();
  await page.clock.pauseAt('2027-01-06T03:20:00+09:00');
  for (const [type, gap] of [
    ['feed', 200],
    ['diaper', 1000],
  ]) {
    await byId(page, `log-${type}`).dispatchEvent('click');
    await page.clock.runFor(gap);
    await byId(page, `log-${type}`).dispatchEvent('click');
  }
  await page.clock.resume();
  await waitForCount(homeRows(page).filter({ hasText: 'Diaper' }), 2);
  assert.equal(await homeRows(page).filter({ hasText: 'Feed' }).count(), 1);
});

test('the toast adds a detail in one tap, remembers the bottle and undoes', async (t) => {
  const page = await newParent(t);
  await tap(page, 'log-feed');
  await tap(page, 'toast-edit');
  await byId(page, 'amount').fill('120');
  await tap(page, 'back');

  await tap(page, 'log-feed');
  await sees(byId(page, 'toast'), 'Bottle 120 ml');
  await tap(page, 'toast-bottle');
  await sees(homeRows(page), 'Bottle 120 ml');
  await tap(page, 'toast-breast_left');
  await sees(homeRows(page), /^Nursing now$/);
  await sees(byId(page, 'nursing-timer'), 'Left');

  await tap(page, 'toast-undo');
  await waitForCount(homeRows(page), 1);
  await seesNo(page, 'Nursing now');
});

test('a write that fails is never shown as logged', async (t) => {
  const page = await newParent(t);
  await byId(page, 'log-feed').waitFor();
  await page
    .workers()
    .at(-1)
    .evaluate(() => {
      self.FileSystemSyncAccessHandle.prototype.write = () => {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      };
    });
  await tap(page, 'log-feed');
  await sees(page, 'Not saved. This phone may be out of storage.');
  assert.equal(await page.getByText(/Feed logged/).count(), 0);
  assert.equal(await homeRows(page).count(), 0);
});

test('a sleep opened 25 hours ago needs an end time, and a new one can start', async (t) => {
  const page = await newParent(t, { time: NIGHT });
  await tap(page, 'log-sleep');
  await sees(page, 'Asleep for');
  await page.clock.fastForward('25:00:00');
  await sees(page, 'A sleep needs an end time');
  await tap(page, 'log-sleep');
  await sees(page, 'Asleep for 0 m');

  await tap(page, 'fix-sleep');
  await byId(page, 'end-time').fill('05:13');
  await sees(page, /^Slept 2 h [01] m$/);
  await tap(page, 'done');
  await sees(page, 'Asleep for');
  await seesNo(page, 'A sleep needs an end time');
});

test('Home keeps last evening after midnight, and starts the new day at 07:00', async (t) => {
  const page = await newParent(t, { time: '2027-01-05T23:50:00+09:00' });
  await tap(page, 'log-diaper');
  await sees(page, /^Today$/);
  await page.clock.fastForward('15:00');
  await sees(page, /^Yesterday$/);
  await sees(page, '12 weeks 6 days');
  await page.clock.fastForward('07:00:00');
  await sees(page, 'Nothing logged today');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 375, height: 667 },
  { width: 390, height: 844 },
]) {
  test(`at ${viewport.width} px the buttons are large, stay put and are clear of the toast`, async (t) => {
    const page = await newParent(t, { viewport });
    const before = await byId(page, 'log-other').boundingBox();
    await tap(page, 'log-sleep');
    await tap(page, 'log-feed');
    await tap(page, 'toast-breast_right');
    await byId(page, 'nursing-timer').waitFor();
    await page.context().setOffline(true);
    await sees(page, 'offline — saved on this phone');
    await tap(page, 'log-feed');
    await byId(page, 'toast-solids').hover();
    const [button, toast] = await Promise.all(
      ['log-other', 'toast'].map((id) => byId(page, id).boundingBox()),
    );
    assert.deepEqual(button, before);
    assert.ok(button.width >= viewport.width / 4);
    assert.ok(toast.y >= button.y + button.height);
  });
}
