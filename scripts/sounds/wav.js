import { RECIPES } from './recipes.js';
import { loudness, SAMPLE_RATE, seededRandom } from './signal.js';

const SEED = 20_261_008;
const TARGET_LUFS = -23;
const HEADER_BYTES = 44;
const FULL_SCALE = 2 ** 15;

export const soundFile = (id) => new URL(`../../mobile/assets/sounds/${id}.wav`, import.meta.url);

/** One sound as 16-bit mono PCM. Compressed formats pad their ends, which a loop plays as a gap. */
export function makeWav(id) {
  const signal = RECIPES[id](seededRandom(SEED));
  const gain = FULL_SCALE * 10 ** ((TARGET_LUFS - loudness(signal)) / 20);

  const wav = Buffer.alloc(HEADER_BYTES + 2 * signal.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // length of the format block
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // channels
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(2 * SAMPLE_RATE, 28); // bytes a second
  wav.writeUInt16LE(2, 32); // bytes a sample
  wav.writeUInt16LE(16, 34); // bits a sample
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTES, 40);
  // This throws on a sample that would clip.
  signal.forEach((sample, i) => wav.writeInt16LE(Math.round(gain * sample), HEADER_BYTES + 2 * i));
  return wav;
}

export const readSignal = (wav) =>
  Float64Array.from(
    { length: (wav.length - HEADER_BYTES) / 2 },
    (_, i) => wav.readInt16LE(HEADER_BYTES + 2 * i) / FULL_SCALE,
  );
