import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { fadeShare, SOUNDS, timerDeadline } from '../domain/sounds';
import i18n from '../i18n';
import { openPlayer } from '../platform/audio';
import { catchUpNowAndThen } from './background';
import { usePhoneStore } from './phone';
import { showFailure } from './toast';

/** What the parent last chose, remembered for the next night. */
export const useSoundChoice = create(
  persist(() => ({ sound: SOUNDS[0], minutes: 0, volumePercent: 80 }), {
    name: 'sound',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

const STOPPED = { status: 'stopped', secondsLeft: Infinity };

/** `status` is 'stopped', 'playing' or 'paused' (by a call, or from the lock screen). */
export const usePlayback = create(() => STOPPED);

let opening;
let player;
let deadline;
let ticker;

export const isStopped = () => usePlayback.getState().status === 'stopped';
const volumeNow = () =>
  (useSoundChoice.getState().volumePercent / 100) * fadeShare(deadline, Date.now());

function showOnLockScreen() {
  if (isStopped()) return;
  const title = i18n.t(`sounds.names.${useSoundChoice.getState().sound}`);
  player?.showOnLockScreen({ title, artist: i18n.t('appName') });
}

/** Sets the volume and the countdown from the wall clock, so it does not matter who calls it when. */
function followClock() {
  if (isStopped()) return;
  const secondsLeft = Math.ceil((deadline - Date.now()) / 1000);
  if (secondsLeft <= 0) return stopSound();
  player?.setVolume(volumeNow());
  usePlayback.setState({ secondsLeft });
}

function fail(error) {
  stopSound();
  showFailure(error, 'not_played');
}

// Android freezes JS timers in the background, but these events go on while the sound plays.
function onStatus({ paused, error }) {
  if (isStopped()) {
    // The system resumes a sound when a call ends, even one that was stopped during the call.
    if (!paused) player.stop();
  } else if (error) {
    fail(new Error(error));
  } else {
    usePlayback.setState({ status: paused ? 'paused' : 'playing' });
    followClock();
    catchUpNowAndThen();
  }
}

/** Starts, resumes or changes the sound. A timer that is running goes on. */
export async function playSound(sound) {
  useSoundChoice.setState({ sound });
  if (isStopped()) {
    deadline = timerDeadline(useSoundChoice.getState().minutes, Date.now());
    // A paused sound sends no events, and its countdown still runs.
    ticker = setInterval(followClock, 1000);
  }
  usePlayback.setState({ status: 'playing' });
  followClock();

  try {
    player = await (opening ??= openPlayer(onStatus));
    if (isStopped()) return;
    player.play(sound, volumeNow());
    showOnLockScreen();
  } catch (error) {
    if (!player) opening = undefined;
    fail(error);
  }
}

export function stopSound() {
  clearInterval(ticker);
  usePlayback.setState(STOPPED);
  player?.stop();
}

/** While a sound plays, the new timer starts now. */
export function chooseTimer(minutes) {
  useSoundChoice.setState({ minutes });
  deadline = timerDeadline(minutes, Date.now());
  followClock();
}

export function chooseVolume(percent) {
  useSoundChoice.setState({ volumePercent: Math.min(100, Math.max(0, percent)) });
  followClock();
}

i18n.on('languageChanged', showOnLockScreen);

// Signing out takes away the tabs, and the Stop button with them.
usePhoneStore.subscribe(({ log }) => {
  if (!log) stopSound();
});
