// JSON.parse cannot be interrupted, and what it costs follows from a text's shape, not its length:
// 8 MB of brackets take seconds, and hundreds of megabytes. So a body is first measured, and then
// parsed a few records at a time.
import { LIMITS } from '#core';
import { Refusal } from '../refusal.js';
import { createBreaks } from '../services/breaks.js';

const MOST_DEPTH = 16;
// A record with every field, all the unknown ones that it may have, and a stamp for each.
const MOST_VALUES = LIMITS.pushRecords * 128;
// What cannot be cut in pieces: one record, or all that is outside the lists.
const MOST_UNCUT_VALUES = 5000;
const PIECE_BYTES = 8 * 1024;
const STEP_BYTES = 64 * 1024;

const codeOf = (sign) => sign.charCodeAt(0);
const [QUOTE, BACKSLASH, COMMA, LIST, LIST_END, OBJECT, OBJECT_END] = [...'"\\,[]{}'].map(codeOf);

export const invalidBody = (reason) => new Refusal('invalid_request', { field: 'body', reason });

/** Gives `readTo(end)`, which fills in `outline` from the bytes up to there, or refuses them. */
function createReader(bytes, outline) {
  let [position, level, isInText] = [0, 0, false];
  // `cuts` is set while inside one of the body's lists.
  let [cuts, inItem, outsideLists] = [undefined, 0, 0];

  function countValue() {
    if (++outline.values > MOST_VALUES) throw invalidBody(`more than ${MOST_VALUES} values`);
    if ((cuts ? ++inItem : ++outsideLists) > MOST_UNCUT_VALUES)
      throw invalidBody(`more than ${MOST_UNCUT_VALUES} values in one item`);
  }

  function readSign(sign, at) {
    if (sign === LIST || sign === OBJECT) {
      if (++level > MOST_DEPTH) throw invalidBody(`nested more than ${MOST_DEPTH} deep`);
      countValue();
      if (sign === LIST && level === 2) cuts = [at];
    } else if (sign === COMMA) {
      countValue();
      if (!cuts || level !== 2) return;
      inItem = 0;
      if (at - cuts.at(-1) > PIECE_BYTES) cuts.push(at);
    } else if ((sign === LIST_END || sign === OBJECT_END) && --level === 1 && cuts) {
      outline.lists.push([...cuts, at]);
      [cuts, inItem] = [undefined, 0];
    }
  }

  return function readTo(end) {
    let at = position;
    for (; at < end; at++) {
      const byte = bytes[at];
      if (byte === QUOTE) isInText = !isInText;
      else if (!isInText) readSign(byte, at);
      else if (byte === BACKSLASH) at++;
    }
    position = at;
    if (at >= bytes.length && (level !== 0 || isInText)) throw invalidBody('not valid JSON');
  };
}

/**
 * Resolves to about how many `values` a body holds, and to its `lists`. Each of those is the places
 * of its opening bracket, of the commas at which it can be cut, and of its closing bracket.
 */
export async function outlineOf(bytes) {
  const outline = { values: 0, lists: [] };
  const [readTo, takeBreak] = [createReader(bytes, outline), createBreaks()];
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    readTo(Math.min(start + STEP_BYTES, bytes.length));
    await takeBreak();
  }
  return outline;
}

/** Resolves to what `parse(text)` would make of the whole body. */
export async function parseInPieces(bytes, { lists }, parse) {
  const takeBreak = createBreaks();
  const textOf = (start, end) => bytes.toString('utf8', start, end);

  async function parseList(cuts) {
    const items = [];
    for (let at = 1; at < cuts.length; at++) {
      const piece = await parse(`[${textOf(cuts[at - 1] + 1, cuts[at])}]`);
      // Nothing after a comma.
      if (piece.length === 0 && cuts.length > 2) throw invalidBody('not valid JSON');
      items.push(...piece);
      await takeBreak();
    }
    return items;
  }

  // In the frame, each list holds only its own number.
  const [parsed, frame] = [[], []];
  let start = 0;
  for (const cuts of lists) {
    frame.push(textOf(start, cuts[0] + 1), parsed.length);
    parsed.push(await parseList(cuts));
    start = cuts.at(-1);
  }
  const body = await parse(frame.join('') + textOf(start));
  if (lists.length === 0) return body;
  for (const [name, value] of Object.entries(body))
    if (Array.isArray(value)) body[name] = parsed[value[0]];
  return body;
}
