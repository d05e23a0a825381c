// expo-audio as its native source behaves, with the phone's part played by the test.
export const audio = { mode: null, player: null };

export async function setAudioModeAsync(mode) {
  audio.mode = mode;
}

export function createAudioPlayer(source, options) {
  const listeners = [];
  audio.player = {
    options,
    paused: true,
    hasFocus: false,
    volume: 1,
    lockScreen: null,
    addListener: (event, listener) => event === 'playbackStatusUpdate' && listeners.push(listener),
    replace(source) {
      this.source = source;
    },
    play() {
      this.paused = false;
      this.hasFocus = true;
    },
    pause() {
      this.paused = true;
      this.hasFocus = false;
    },
    setActiveForLockScreen(active, names) {
      this.lockScreen = active ? names : null;
    },
    updateLockScreenMetadata(names) {
      this.lockScreen &&= names;
    },
    clearLockScreenControls() {
      this.lockScreen = null;
    },
    /** The test's own: sends one status event. */
    report(status) {
      for (const listener of listeners)
        listener({ playing: !this.paused, isBuffering: false, ...status });
    },
  };
  return audio.player;
}
