import {
  DETAIL_FIELDS,
  descriptionOf,
  endIsLength,
  hasUnknownDetail,
  HOUR_MS,
} from '@baby-log/core';
import { hasSides, shownLength } from '../domain/lengths.js';

// What a title gives after the name, the first that the entry has.
const HEADLINES = ['dose', 'temperature_c', 'amount_g', 'amount_ml', 'ended_at'];
// A note that is no longer than this, and is all that an entry says, is its title.
const LONGEST_TITLE = 32;

const joined = (parts, between) => parts.filter(Boolean).join(between);

const asTyped = (text) => text?.replace(/\s+/g, ' ').trim();

/** Two parents' notes are kept a line each, and must not read as one sentence. */
const inOneLine = (note) => asTyped(note?.trim().replace(/\s*\n\s*/g, ' / '));

function sidesWords({ left_seconds, right_seconds }, t, format) {
  const side = (name, seconds) =>
    seconds > 0 && t(`row.${name}`, { amount: format.duration(seconds * 1000) });
  return joined([side('left', left_seconds), side('right', right_seconds)], ' · ');
}

function lengthWords(entry, t, format) {
  const ms = shownLength(entry);
  if (ms === null) return null;
  return ms > 0 && ms % HOUR_MS === 0 ? t('row.hours', { h: ms / HOUR_MS }) : format.duration(ms);
}

const untilWords = (entry, t, format) => t('row.until', { time: format.time(entry.ended_at) });

/** One detail of an entry in words, if it has it. 'ended_at' gives its length, side by side if timed. */
export function describeDetail(entry, field, t, format) {
  if (field === 'ended_at') {
    if (hasSides(entry)) return sidesWords(entry, t, format);
    const until = entry.ended_at && !endIsLength(entry) && untilWords(entry, t, format);
    return joined([lengthWords(entry, t, format), until], ' · ') || null;
  }
  const value = entry[field] ?? null;
  // The milk names a bottle or a top-up, and the sides are part of the length.
  if (value === null || field === 'milk' || field.endsWith('_seconds')) return null;
  if (typeof value === 'string') return asTyped(value);
  const amount = format.quantity(field, value);
  const [, side] = /^(left|right)_/.exec(field) ?? [];
  return side ? t(`row.${side}`, { amount }) : amount;
}

function nameOf(entry, { kind, isNursing, titleKey }, t) {
  if (isNursing) return t(kind && !hasSides(entry) ? `kinds.${kind}` : 'row.nursing');
  if (kind === 'medicine' && entry.medicine_name) return asTyped(entry.medicine_name);
  const isBottle = entry.type === 'feed' && (kind ?? 'bottle') === 'bottle';
  return t([`kinds.${isBottle && entry.milk}`, `kinds.${kind}`, titleKey]);
}

function topUpWords(entry, t, format) {
  const amount = describeDetail(entry, 'amount_ml', t, format);
  if (!amount && !entry.milk) return null;
  return joined([t([`row.topUp.${entry.milk}`, 'row.topUp.plain']), amount], ' ');
}

/** The `figure` for the title, and the `lines` under it. */
function detailsOf(row, entry, description, t, format) {
  const words = (field) => describeDetail(entry, field, t, format);
  const length = lengthWords(entry, t, format);
  if (entry.type === 'sleep') {
    if (!entry.ended_at) return { lines: [t(row.isStale ? 'entry.needsEnd' : 'entry.asleep')] };
    const endedBy = row.endedBy && t('row.endedBy', { name: row.endedBy });
    if (!row.isOvernight) return { figure: length, lines: [untilWords(entry, t, format), endedBy] };
    const [from, to] = [entry.started_at, entry.ended_at].map(format.time);
    return { lines: [t('row.overnight', { from, to, length }), endedBy], statesStart: true };
  }
  if (description.isNursing) {
    const timer = row.isTiming && t(`row.timer.${entry.timer}`);
    return {
      figure: length,
      lines: [timer, sidesWords(entry, t, format), topUpWords(entry, t, format)],
    };
  }
  const headline = HEADLINES.find(words);
  // An entry may hold more than its kind has a place for today, such as solids in ml.
  const others = [...new Set([...description.details, ...DETAIL_FIELDS])].filter(
    (field) => field !== headline && (field !== 'medicine_name' || description.kind !== 'medicine'),
  );
  const sides = others.filter((field) => /^(left|right)_/.test(field));
  const rest = others.filter((field) => !sides.includes(field));
  return {
    figure: headline && words(headline),
    lines: [sides, rest].map((fields) => joined(fields.map(words), ' · ')),
  };
}

/**
 * The `title`, `detail`, `icon` and `tone` of a timeline's row, or of just `{ entry }`. The title says
 * what it was, "Amoxicillin 4 ml", and the detail has a line for each further thing. `endedBy` is the
 * name of a sleep's ender, where that is worth saying. A detail that `statesStart` needs no time beside it.
 */
export function describeEntry(row, t, format) {
  // While a timer runs its stored minutes are out of date, and Home shows the true ones.
  const entry = row.isTiming
    ? { ...row.entry, left_seconds: null, right_seconds: null, ended_at: null }
    : row.entry;
  const description = descriptionOf(entry);
  const { icon, tone, kind, kindField, isKnown } = description;
  const { figure, lines, statesStart = false } = detailsOf(row, entry, description, t, format);
  const note = inOneLine(entry.note);
  const isJustANote = entry.type === 'other' && isKnown && !kind && !figure;
  const isNoteTheTitle = isJustANote && note && note.length <= LONGEST_TITLE;
  return {
    icon,
    tone,
    statesStart,
    title: isNoteTheTitle ? note : joined([nameOf(entry, description, t), figure], ' '),
    detail: joined(
      [
        // A newer version's type or kind has no words here, so its own name has to do.
        !isKnown && (entry[kindField] ?? entry.type).replaceAll('_', ' '),
        ...lines,
        (!isKnown || hasUnknownDetail('entries', entry)) && t('row.updateForMore'),
        !isNoteTheTitle && inOneLine(row.excerpt ?? entry.note),
      ],
      '\n',
    ),
  };
}
