import { bandPass, highPass, lowPass, mix, noise, place, render, shape, TURN } from './signal.js';

const silence = (seconds) => render(seconds, () => 0);

/** A struck tone that dies away. It starts and ends at zero, so placing it makes no click. */
function ping(hertz, decay, gain, attack = 0.0005) {
  const length = 7 * decay;
  const envelope = (t) => Math.min(1, t / attack) * Math.exp(-t / decay) * (1 - t / length);
  return render(length, (t) => gain * envelope(t) * Math.sin(TURN * hertz * t));
}

/** Drops of water, of which most are faint and a few are near. */
function drops(seconds, random, { perSecond, from, to, decay }) {
  const signal = silence(seconds);
  for (let drop = 0; drop < seconds * perSecond; drop += 1) {
    const hertz = from * (to / from) ** random();
    place(signal, random() * seconds, ping(hertz, decay * (0.5 + random()), random() ** 3));
  }
  return signal;
}

const whiteNoise = (random) => lowPass(noise(15, random), 10_000);

function rain(random) {
  const seconds = 20;
  const far = highPass(lowPass(noise(seconds, random), 1500, 0.4), 100);
  return mix(
    [0.8, shape(far, (t) => 1 + 0.12 * Math.sin((TURN * 2 * t) / seconds))],
    [0.5, drops(seconds, random, { perSecond: 350, from: 1500, to: 8000, decay: 0.0008 })],
    [0.45, drops(seconds, random, { perSecond: 45, from: 600, to: 3000, decay: 0.003 })],
  );
}

function shower(random) {
  const seconds = 15;
  return mix(
    [1, bandPass(noise(seconds, random), 4600, 1.3)],
    [0.8, drops(seconds, random, { perSecond: 3000, from: 1800, to: 6500, decay: 0.001 })],
    // The spray drumming on the tub.
    [0.6, drops(seconds, random, { perSecond: 600, from: 240, to: 800, decay: 0.006 })],
  );
}

function heartbeat(random) {
  const beat = 60 / 72;
  const beats = 18;
  const signal = silence(beat * beats);
  // A phone's speaker plays little below 200 Hz, so the overtones carry the thump there.
  const thump = (at, hertz, gain) => {
    for (const [times, share] of [
      [1, 1],
      [1.9, 0.9],
      [3.1, 0.8],
      [4.4, 0.55],
      [6.1, 0.3],
    ]) {
      place(signal, at, ping(hertz * times, 0.07 / Math.sqrt(times), gain * share, 0.014));
    }
  };
  for (let count = 0; count < beats; count += 1) {
    thump((count + 0.2) * beat, 56, 0.95 + 0.05 * random());
    thump((count + 0.55) * beat, 70, 0.7 + 0.05 * random());
  }
  return mix([1, signal], [0.14, bandPass(lowPass(noise(beat * beats, random), 400), 200)]);
}

function fan(random) {
  const seconds = 15;
  // Whole numbers of hertz, so that each fits the loop.
  const tone = (hertz, t) => Math.sin(TURN * hertz * t);
  const air = highPass(lowPass(noise(seconds, random), 650, 0.5), 70);
  const motor = render(seconds, (t) => tone(120, t) + 0.6 * tone(240, t) + 0.3 * tone(360, t));
  return mix(
    [1, shape(air, (t) => 1 + 0.22 * tone(19, t))],
    [0.35, motor],
    [0.15, bandPass(noise(seconds, random), 1700, 1.5)],
  );
}

function ocean(random) {
  const seconds = 30;
  const waves = [
    { at: 1, size: 1 },
    { at: 8.5, size: 0.75 },
    { at: 15, size: 0.95 },
    { at: 23.5, size: 0.8 },
  ];
  // Each wave swells for `rise` seconds and draws back more slowly.
  const surf = (delay, rise) => (t) =>
    waves.reduce((sum, { at, size }) => {
      const age = ((t - at - delay + seconds) % seconds) / rise;
      return sum + size * (age * Math.exp(1 - age)) ** 3;
    }, 0.06);
  return mix(
    [0.3, highPass(lowPass(noise(seconds, random), 260), 50)],
    [1, shape(highPass(lowPass(noise(seconds, random), 800, 0.5), 90), surf(0, 2))],
    // The foam hisses after the wave has broken.
    [0.45, shape(bandPass(noise(seconds, random), 2800, 0.5), surf(1.2, 1.8))],
  );
}

// "Ah! vous dirai-je, maman" (Twinkle, Twinkle, Little Star), an 18th-century tune, in semitones
// above C. A line is seven notes, the last held, over four bass notes.
const OPENING = { tune: [0, 0, 7, 7, 9, 9, 7], bass: [0, 4, 5, 4] };
const ANSWER = { tune: [5, 5, 4, 4, 2, 2, 0], bass: [2, 0, -5, 0] };
const MIDDLE = { tune: [7, 7, 5, 5, 4, 4, 2], bass: [4, 2, 0, -5] };
const LINES = [OPENING, ANSWER, MIDDLE, MIDDLE, OPENING, ANSWER];

function lullaby() {
  const beat = 0.75;
  const signal = silence(LINES.length * 8 * beat);
  // A music box: a long fundamental under overtones that die sooner.
  const pluck = (beats, semitones, gain) => {
    const hertz = 523.25 * 2 ** (semitones / 12);
    const at = (beats + 0.25) * beat;
    place(signal, at, ping(hertz, 0.7, gain, 0.006));
    place(signal, at, ping(hertz * 2, 0.3, gain * 0.22, 0.006));
    place(signal, at, ping(hertz * 4, 0.09, gain * 0.07, 0.006));
  };
  LINES.forEach(({ tune, bass }, line) => {
    tune.forEach((note, index) => pluck(line * 8 + index, note, 1));
    bass.forEach((note, index) => pluck(line * 8 + index * 2, note - 12, 0.45));
  });
  return signal;
}

export const RECIPES = { whiteNoise, rain, shower, heartbeat, fan, ocean, lullaby };
