// A signal is a Float64Array of one turn of a loop. Every operation here treats it as a ring, so
// its last sample leads into its first with no crossfade and no click.
export const SAMPLE_RATE = 24_000;
export const TURN = 2 * Math.PI;

/** Numbers from 0 to 1, the same for the same seed (the Lehmer generator). */
export function seededRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** Samples `wave`, a function of the time in seconds. */
export const render = (seconds, wave) =>
  Float64Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, i) => wave(i / SAMPLE_RATE));

export const noise = (seconds, random) => render(seconds, () => random() + random() - 1);

export const shape = (signal, envelope) =>
  signal.map((sample, i) => sample * envelope(i / SAMPLE_RATE));

/** Adds `event` at a time in seconds. What runs past the end rings on at the start. */
export function place(signal, seconds, event) {
  const start = Math.round(seconds * SAMPLE_RATE);
  event.forEach((sample, i) => (signal[(start + i) % signal.length] += sample));
}

export const rms = (signal) =>
  Math.sqrt(signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length);

/** Sums `[weight, signal]` layers, each brought to the same power first. */
export function mix(...layers) {
  const sum = new Float64Array(layers[0][1].length);
  for (const [weight, signal] of layers) {
    const gain = weight / rms(signal);
    signal.forEach((sample, i) => (sum[i] += gain * sample));
  }
  return sum;
}

/** A second-order filter. It goes round twice, so that it starts in the state that it ends in. */
function biquad(signal, [b0, b1, b2], [a0, a1, a2]) {
  const filtered = new Float64Array(signal.length);
  let first = 0;
  let second = 0;
  for (let step = 0; step < 2 * signal.length; step += 1) {
    const i = step % signal.length;
    filtered[i] = (b0 * signal[i] + first) / a0;
    first = b1 * signal[i] - a1 * filtered[i] + second;
    second = b2 * signal[i] - a2 * filtered[i];
  }
  return filtered;
}

/** Builds a filter from its analogue numerator `[s², s, 1]`, by the bilinear transform. */
function filter([high, band, low]) {
  return (signal, hertz, q = Math.SQRT1_2) => {
    const k = Math.tan((Math.PI * hertz) / SAMPLE_RATE);
    const digital = (h, b, l) => [
      h + (b * k) / q + l * k * k,
      2 * (l * k * k - h),
      h - (b * k) / q + l * k * k,
    ];
    return biquad(signal, digital(high, band, low), digital(1, 1, 1));
  };
}

export const lowPass = filter([0, 0, 1]);
export const bandPass = filter([0, 1, 0]);
export const highPass = filter([1, 0, 0]);
const fourDecibelShelf = filter([10 ** (4 / 20), 10 ** (2 / 20), 1]);

/** Loudness in LUFS, with the K-weighting of ITU-R BS.1770 and no gate. */
export const loudness = (signal) =>
  20 * Math.log10(rms(highPass(fourDecibelShelf(signal, 1682), 38, 0.5))) - 0.691;
