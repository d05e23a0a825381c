import { loudness, rms, SAMPLE_RATE } from './signal.js';

export function measure(signal) {
  // A click is a sharp bend in the wave. The bend where the loop joins is compared with the
  // sound's own, over the 20 ms around it: up to about 3 is what noise does everywhere.
  const reach = SAMPLE_RATE / 100;
  const bend = (i) => signal.at(i - 1) - 2 * signal.at(i) + signal.at(i + 1);
  const nearby = Float64Array.from({ length: 2 * reach }, (_, i) => bend(i - reach));
  return {
    seconds: signal.length / SAMPLE_RATE,
    lufs: loudness(signal),
    peakDb: 20 * Math.log10(signal.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)),
    seam: Math.max(Math.abs(bend(-1)), Math.abs(bend(0))) / rms(nearby),
  };
}
