import { audio } from 'expo-audio';
import Toast from 'react-native-toast-message';
import i18n from '../../src/i18n';
import { usePhoneStore } from '../../src/stores/phone';
import {
  chooseTimer,
  chooseVolume,
  playSound,
  stopSound,
  usePlayback,
} from '../../src/stores/sound';

const MINUTE = 60_000;
const status = () => usePlayback.getState().status;

/** Time passes as on a locked Android phone: no JS timer fires, and only a playing sound reports. */
function pass(ms) {
  for (let passed = 0; passed < ms; passed += 250) {
    jest.setSystemTime(Date.now() + 250);
    if (!audio.player.paused) audio.player.report();
  }
}

function systemSets(paused) {
  audio.player.paused = paused;
  audio.player.report();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await i18n.changeLanguage('en');
  chooseVolume(80);
  chooseTimer(15);
  await playSound('rain');
});
afterEach(stopSound);

test('acceptance 7: with timers frozen, rain plays on, fades over the last 30 s and stops at 15 min', () => {
  expect(audio.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(audio.player).toMatchObject({ loop: true, lockScreen: { title: 'Rain' } });

  pass(14.5 * MINUTE);
  expect(audio.player).toMatchObject({ paused: false, volume: 0.8 });
  expect(usePlayback.getState().secondsLeft).toBe(30);
  pass(15_000);
  expect(audio.player.volume).toBeCloseTo(0.4);
  pass(14_750);
  expect(audio.player.paused).toBe(false);
  expect(audio.player.volume).toBeLessThan(0.01);
  pass(250);
  expect(audio.player).toMatchObject({ paused: true, volume: 0, lockScreen: null });
  expect(status()).toBe('stopped');
});

test('after a fade, the next sound starts at the chosen volume with a whole timer', async () => {
  pass(15 * MINUTE);
  await playSound('fan');
  expect(audio.player).toMatchObject({ paused: false, volume: 0.8, lockScreen: { title: 'Fan' } });
  expect(usePlayback.getState().secondsLeft).toBe(900);
});

test('another sound keeps the running timer, and another timer starts from now', async () => {
  pass(10 * MINUTE);
  await playSound('ocean');
  expect(usePlayback.getState().secondsLeft).toBe(300);
  pass(4.75 * MINUTE);
  chooseTimer(30);
  expect(usePlayback.getState().secondsLeft).toBe(1800);
  expect(audio.player.volume).toBe(0.8);
});

test('with the timer off, the sound is still playing in the morning', () => {
  chooseTimer(0);
  jest.setSystemTime(Date.now() + 600 * MINUTE);
  pass(1000);
  expect(audio.player).toMatchObject({ paused: false, volume: 0.8 });
});

test('a call pauses the sound, and it goes on afterwards', () => {
  systemSets(true);
  expect(status()).toBe('paused');
  pass(MINUTE);
  systemSets(false);
  expect(usePlayback.getState()).toEqual({ status: 'playing', secondsLeft: 840 });
});

test('a sound that is resumed from the lock screen asks for the focus again, so a call pauses it', () => {
  audio.player.pause();
  audio.player.report();
  systemSets(false);
  expect(audio.player).toMatchObject({ paused: false, hasFocus: true });
});

test('the player keeps the audio session when it stops, so the app that it interrupted stays silent', () => {
  expect(audio.player.options.keepAudioSessionActive).toBe(true);
});

test.each([
  ['was stopped', stopSound],
  ['ran out of time', () => pass(20 * MINUTE)],
])('a sound that %s during a call does not come back after it', (_, duringCall) => {
  systemSets(true);
  duringCall();
  systemSets(false);
  expect(audio.player).toMatchObject({ paused: true, volume: 0 });
  expect(status()).toBe('stopped');
});

test('the moment between two turns of the loop is not a pause', () => {
  audio.player.report({ playing: false });
  expect(status()).toBe('playing');
});

test('Stop straight after Play leaves silence', async () => {
  stopSound();
  const starting = playSound('rain');
  stopSound();
  await starting;
  expect(audio.player.paused).toBe(true);
});

test('the lock screen follows the language', async () => {
  await i18n.changeLanguage('ko');
  expect(audio.player.lockScreen).toEqual({ title: '빗소리', artist: i18n.t('appName') });
});

test('a sound that fails says so', () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const show = jest.spyOn(Toast, 'show');
  audio.player.report({ error: 'Source error' });
  expect(status()).toBe('stopped');
  expect(show.mock.lastCall[0].props.message).toMatch('could not be played');
});

test('signing out stops the sound', () => {
  usePhoneStore.setState({ log: null });
  expect(audio.player.paused).toBe(true);
});
