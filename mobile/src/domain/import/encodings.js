// A browser's own decoders. On a phone the library brings its tables, and loads them when first used.
import { getBOMEncoding, legacyHookDecode, TextDecoder } from '@exodus/bytes/encoding-browser.js';

/** What Excel saves in when it is not UTF-8: in Korea (as CP949), and in Europe and the Americas. */
export const ENCODINGS = ['euc-kr', 'windows-1252'];

const SAMPLE_CHARACTERS = { before: 12, after: 24 };

/** Whether `bytes` tell their own encoding: by a BOM, or by being UTF-8. */
function tellEncoding(bytes) {
  if (getBOMEncoding(bytes)) return true;
  try {
    new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    return true;
  } catch {
    return false;
  }
}

/**
 * Gives a file of `unpack` its `nameIn(encoding)` and `textIn(encoding, mostBytes)`. The encoding is
 * used only for what does not tell its own. Of that there is then a `sampleIn(encoding)`.
 */
export function asText({ path, pathBytes, bytes }) {
  const [isNameOpen, isTextOpen] = [pathBytes, bytes].map((each) => each && !tellEncoding(each));
  const nameIn = (encoding) =>
    (isNameOpen ? legacyHookDecode(pathBytes, encoding) : path).split(/[/\\]/).pop();
  const textIn = (encoding, mostBytes) =>
    legacyHookDecode(bytes.subarray(0, mostBytes), isTextOpen ? encoding : 'utf-8');

  function lineIn(encoding) {
    const { before, after } = SAMPLE_CHARACTERS;
    // Up to the first byte that is not ASCII, a byte is a character in any of them.
    const at = bytes.findIndex((byte) => byte > 0x7f);
    const lead = legacyHookDecode(bytes.subarray(Math.max(0, at - before), at), encoding);
    const rest = legacyHookDecode(bytes.subarray(at, at + 2 * after), encoding).slice(0, after);
    return lead.split(/[\r\n]/).pop() + rest.split(/[\r\n]/)[0];
  }

  return {
    nameIn,
    textIn,
    sampleIn: (isTextOpen && lineIn) || (isNameOpen && nameIn) || undefined,
  };
}
