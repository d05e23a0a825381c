import {
  checkChanges,
  DAY_MS,
  descriptionOf,
  FUTURE_ALLOWANCE_MS,
  LIMITS,
  MINUTE_MS,
  normalise,
  RECORD_KINDS,
  toInstant,
} from '@baby-log/core';
import { readQuantity, unitOf } from '../units.js';
import { eventOf } from './ids.js';
import { storedName } from './names.js';
import { readLength, withUnit } from './quantities.js';
import { readTime } from './times.js';

const leaveOut = (reason, value) => ({ leftOut: { reason, value } });

/** Gives `{ changes }`, the filled ones of `values` as the rules clean them, or a refused `field`. */
function checkFilled(kind, values) {
  const filled = {};
  for (const field in values)
    if (values[field] || values[field] === 0) filled[field] = values[field];
  return checkChanges(kind, RECORD_KINDS[kind].blanks, filled);
}

/** A draft's quantities in stored units. Those that cannot be stored are added to `refused`. */
function readQuantities({ quantities }, units, refused) {
  const values = {};
  for (const field in quantities) {
    for (const text of [quantities[field]].flat().filter(Boolean)) {
      const value = field.endsWith('_seconds')
        ? readLength(text) / 1000
        : readQuantity(field, text, units).value;
      if (Number.isFinite(value)) values[field] = Number(((values[field] ?? 0) + value).toFixed(6));
      else refused.push(withUnit(text, unitOf(field, units)));
    }
  }
  return values;
}

/**
 * Checks an entry. A value that the rules refuse is taken out, and joins the draft's words and note
 * in the entry's note. Gives `{ record, caveat }`.
 */
function toEntry(values, draft, refused) {
  const said = [...new Set([...(draft.words ?? []), ...refused])].filter(Boolean).join(' · ');
  const note = [said, draft.note].filter(Boolean).join('\n');
  const { changes: record, field } = checkFilled('entries', { ...values, note });
  if (record) {
    const caveat = refused.length > 0 && { reason: 'in_note', value: refused[0] };
    return {
      record,
      caveat: caveat || (draft.isLacked && { reason: 'as_other', value: draft.words[0] }),
    };
  }
  if (field === 'note') {
    const start = [...normalise(note, 'NFC')].slice(0, LIMITS.noteCharacters - 1).join('');
    const { record: cut } = toEntry(values, { note: `${start}…` }, []);
    return { record: cut, caveat: { reason: 'note_cut', value: note } };
  }
  const written = [draft.quantities?.[field] ?? values[field]].flat().filter(Boolean).join(' + ');
  return toEntry({ ...values, [field]: null }, draft, [...refused, written]);
}

/** A measurement has no note, so its words, and any value that is refused, make an Other entry. */
function readGrowth(draft, start, context) {
  const refused = [];
  const values = readQuantities(draft, context.units, refused);
  const measured_on = toInstant(start.wall).slice(0, 10);
  const { changes: record } = checkFilled('measurements', { measured_on, ...values });
  const entry = toEntry({ type: 'other', started_at: toInstant(start.instant) }, draft, refused);
  const items = [
    Object.keys(values).length > 0 && {
      kind: 'measurements',
      group: 'growth',
      record,
      id: draft.id,
    },
    entry.record.note && { kind: 'entries', group: 'other', ...entry },
  ].filter(Boolean);
  return items.length > 0 ? { items } : leaveOut('no_value');
}

/** With no length of its own a nursing lasts as long as its sides, and one side as long as it. */
function fillSides(values, length) {
  const sides = (values.left_seconds ?? 0) + (values.right_seconds ?? 0);
  const side = sides === 0 && descriptionOf(values).side;
  if (side && length > 0) values[side] = Math.round(length / 1000);
  return length > 0 ? length : sides * 1000;
}

function readEntry(draft, start, context) {
  const refused = [];
  const values = { ...draft.fields, ...readQuantities(draft, context.units, refused) };
  const stated = readLength(draft.length);
  if (Number.isNaN(stated)) refused.push(draft.length);
  const end = draft.end && readTime(draft.end, context.order, draft.timeZone);
  if (draft.end && !end?.hasClock) refused.push(draft.end);
  let length = stated || (end?.hasClock ? end.instant - start.instant : stated);
  if (draft.isBySide) length = fillSides(values, length);

  let { group } = draft;
  if (values.type === 'sleep') {
    if (!(length > 0) && (draft.end || draft.length)) {
      return length <= 0 && length !== null
        ? leaveOut('no_length', draft.start)
        : leaveOut('unreadable_time', draft.end || draft.length);
    }
    // A sleep cannot be this long here, and with no end it would be running.
    if (length >= DAY_MS) {
      refused.push(context.describeSleep(Math.round(length / MINUTE_MS)));
      [values.type, group, length] = ['other', 'other', null];
    }
  } else if (length < 0) refused.push(draft.end);

  values.started_at = toInstant(start.instant);
  if (length > 0 && length < 365 * DAY_MS) values.ended_at = toInstant(start.instant + length);
  else if (length > 0) refused.push(draft.length || draft.end);
  const ender = draft.ender ? storedName(draft.ender) : undefined;
  return {
    items: [{ kind: 'entries', group, id: draft.id, ender, ...toEntry(values, draft, refused) }],
  };
}

/**
 * Makes records of a draft, or says why it is left out.
 *
 * @typedef {object} Item A record to add, whose id and stamp are yet to be set.
 * @property {'entries' | 'measurements'} kind
 * @property {string} group
 * @property {object} record Its filled fields alone.
 * @property {object} child Its `Destination`.
 * @property {string} author A name, as a member would store it.
 * @property {string} [ender]
 * @property {string} [id] If it is from our own export.
 * @property {object} event What its id is made of otherwise.
 * @property {object} [strayEntry] The event of an entry that an earlier reading may have made of
 *   this measurement's row, and that the row no longer gives.
 * @property {{ reason, value }} [caveat] How it differs from its row.
 *
 * @returns {{ items: Item[] } | { leftOut: { reason, value } }}
 */
export function readDraft(draft, context) {
  if (draft.isShifted) return leaveOut('extra_cells');
  if (!draft.group) return leaveOut('profile');

  const start = readTime(draft.start, context.order, draft.timeZone);
  const isGrowth = draft.group === 'growth';
  if (!start || !(start.hasClock || isGrowth)) return leaveOut('unreadable_time', draft.start);
  const child = context.childNamed(draft.child);
  if (!child) return leaveOut('other_child');
  if (start.instant > context.now + FUTURE_ALLOWANCE_MS) return leaveOut('future', draft.start);

  const read = (isGrowth ? readGrowth : readEntry)(draft, start, context);
  const { idGroup = draft.group, name, key } = draft;
  const eventIn = (kind) =>
    eventOf(context.app, { group: `${kind} ${idGroup}`, name, key }, start.wall);
  for (const item of read.items ?? []) {
    item.child = child;
    item.author = storedName(draft.author || context.app);
    item.event = eventIn(item.kind);
    if (item.kind === 'measurements' && read.items.length === 1)
      item.strayEntry = eventIn('entries');
  }
  return read;
}
