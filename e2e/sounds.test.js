import assert from 'node:assert/strict';
import { test } from 'node:test';
import { byId, newParent, sees, seesNo, tap } from './support/app.js';

const START = new Date('2027-01-06T21:00:00+09:00');
const after = (seconds) => new Date(START.getTime() + seconds * 1000);

/** Opens Sounds. The player's audio element is not in the page, so catch it as it plays. */
async function openSounds(t, options) {
  const page = await newParent(t, options);
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.played = this;
      return play.call(this);
    };
  });
  await tap(page, 'tab-sounds');
  return page;
}

const hears = (page, sound) =>
  page.waitForFunction(
    (name) =>
      window.played?.src.includes(name) && window.played.currentTime > 0 && !window.played.paused,
    sound,
  );
const hearsVolume = (page, volume) =>
  page.waitForFunction((wanted) => Math.abs(window.played.volume - wanted) < 0.02, volume);
const isPaused = (page) => page.evaluate(() => window.played.paused);

test('acceptance 7: rain with a 15 min timer goes on behind another tab, fades and stops at 15 min', async (t) => {
  const page = await openSounds(t, { time: after(-600) });
  await page.clock.setFixedTime(START);
  await tap(page, 'sound-rain');
  await tap(page, 'timer-15');
  await hears(page, 'rain');
  await sees(page, '15:00 left');
  await tap(page, 'tab-home');

  await page.clock.setFixedTime(after(14.5 * 60));
  await hearsVolume(page, 0.8);
  await page.clock.setFixedTime(after(14.75 * 60));
  await hearsVolume(page, 0.4);
  await page.clock.setFixedTime(after(15 * 60 - 1));
  await hearsVolume(page, 0.03);
  assert.equal(await isPaused(page), false);
  await tap(page, 'tab-sounds');
  await sees(page, '0:01 left');

  await page.clock.setFixedTime(after(15 * 60));
  await sees(page, 'Not playing');
  assert.equal(await isPaused(page), true);
});

test('each of the seven sounds plays in a loop, under its name in the system player', async (t) => {
  const page = await openSounds(t, { locale: 'ko-KR' });
  const names = {
    whiteNoise: '백색소음',
    rain: '빗소리',
    shower: '샤워기 소리',
    heartbeat: '심장박동',
    fan: '선풍기',
    ocean: '파도 소리',
    lullaby: '자장가',
  };
  for (const [sound, title] of Object.entries(names)) {
    await tap(page, `sound-${sound}`);
    await hears(page, sound);
    const playing = await page.evaluate(() => [
      window.played.loop,
      navigator.mediaSession.metadata.title,
    ]);
    assert.deepEqual(playing, [true, title]);
  }
  await tap(page, 'sound-stop');
  assert.equal(await isPaused(page), true);
});

test('a pause from outside shows and can be resumed, and the choices outlive a restart', async (t) => {
  const page = await openSounds(t);
  await tap(page, 'sound-fan');
  await hears(page, 'fan');
  await page.evaluate(() => window.played.pause());
  await sees(page, 'Paused');
  await tap(page, 'sound-resume');
  await hears(page, 'fan');

  await tap(page, 'timer-90');
  await tap(page, 'volume');
  await hearsVolume(page, 0.5);
  await page.getByRole('button', { name: 'Quieter' }).click();
  await hearsVolume(page, 0.4);

  await page.reload();
  await tap(page, 'tab-sounds');
  await sees(page, 'Not playing');
  for (const id of ['sound-fan', 'timer-90']) assert.ok(await byId(page, id).isChecked());
  assert.equal(await byId(page, 'volume').getAttribute('aria-valuenow'), '40');

  await seesNo(page, 'Silent');
  await page.getByRole('button', { name: 'Quieter' }).click({ clickCount: 4 });
  await tap(page, 'sound-play');
  await sees(page, 'Silent: the volume is at zero');
});

test('on a small phone the timer and the volume are clear of the player', async (t) => {
  const page = await openSounds(t, { viewport: { width: 360, height: 640 } });
  const [first, last, volume, play] = await Promise.all(
    ['timer-0', 'timer-90', 'volume', 'sound-play'].map((id) => byId(page, id).boundingBox()),
  );
  assert.equal(first.y, last.y);
  // The player's card begins 13 px above its button.
  assert.ok(volume.y + volume.height <= play.y - 13);
});
