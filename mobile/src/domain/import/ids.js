import { MINUTE_MS, timeOrderedId } from '@baby-log/core';

// What these give for a row must never change: it is how a second import knows the first one's rows.

/** 32 bits of FNV-1a from `seed`, in hexadecimal. */
function hash(text, seed) {
  let value = seed;
  for (let at = 0; at < text.length; at += 1) {
    value = Math.imul(value ^ text.charCodeAt(at), 0x01000193);
  }
  return (value >>> 0).toString(16).padStart(8, '0');
}

/**
 * What makes a row the same event in any export of `app`: its kind, and the app's own key or else
 * the minute on the wall clock. Seconds are lost in a spreadsheet, and values are corrected later.
 */
export function eventOf(app, { group, name = '', key }, wall) {
  const minute = key ? 0 : wall - (wall % MINUTE_MS);
  return { minute, identity: [app, group, name, key ?? minute].join('|') };
}

/** The id of an event's row. `place` tells apart the rows of one file that are the same event. */
export function stableId({ minute, identity }, place) {
  const text = `${place}|${identity}`;
  const [first, second] = [hash(text, 0x811c9dc5), hash(text, 0x2f6b3a1d)];
  const uuid = `00000000-0000-4000-8${first.slice(1, 4)}-${first.slice(4)}${second}`;
  return timeOrderedId(uuid, minute);
}
