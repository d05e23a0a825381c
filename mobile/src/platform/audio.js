import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

const FILES = {
  whiteNoise: require('../../assets/sounds/whiteNoise.wav'),
  rain: require('../../assets/sounds/rain.wav'),
  shower: require('../../assets/sounds/shower.wav'),
  heartbeat: require('../../assets/sounds/heartbeat.wav'),
  fan: require('../../assets/sounds/fan.wav'),
  ocean: require('../../assets/sounds/ocean.wav'),
  lullaby: require('../../assets/sounds/lullaby.wav'),
};

/**
 * Opens a player that belongs to no screen, so it plays on across tabs. `onStatus` hears
 * `{ paused, error }` five times a second while it plays, with the screen off too.
 */
export async function openPlayer(onStatus) {
  // Not mixing is what makes a call pause the sound, and what the lock-screen controls need.
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  // If iOS got the session back at a pause, the podcast that the sound interrupted would go on.
  const player = createAudioPlayer(null, { updateInterval: 200, keepAudioSessionActive: true });
  let onLockScreen = false;
  let wasPaused = false;

  player.addListener('playbackStatusUpdate', ({ playing, isBuffering, error }) => {
    // `playing` is also false for a moment while a sound loads or starts its next turn.
    const paused = !playing && !isBuffering && player.paused;
    onStatus({ paused, error });
    // Android's lock screen resumes without the audio focus, and a call then pauses nothing.
    if (wasPaused && playing && !player.paused) player.play();
    if (paused || playing) wasPaused = paused;
  });

  return {
    play(sound, volume) {
      player.replace(FILES[sound]);
      // On the web, `replace` forgets these two.
      player.loop = true;
      player.volume = volume;
      player.play();
    },
    setVolume(volume) {
      player.volume = volume;
    },
    /** Android ends background sound after three minutes unless it is on the lock screen. */
    showOnLockScreen(names) {
      if (onLockScreen) player.updateLockScreenMetadata(names);
      else player.setActiveForLockScreen(true, names, { isLiveStream: true });
      onLockScreen = true;
    },
    stop() {
      // Silent as well, for the moment in which the end of a call may start it again.
      player.volume = 0;
      player.pause();
      player.clearLockScreenControls();
      onLockScreen = false;
    },
  };
}
