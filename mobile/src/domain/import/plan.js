import { later } from '@baby-log/core';
import { groupBy } from '../steps/crowds.js';
import { holdsAllOf } from '../steps/measurements.js';
import { sortOf } from '../steps/moved.js';
import { contentOf, idOfRow, isOwnExport, packItem, recordOf } from '../steps/planned.js';
import { readItems } from './items.js';
import { inBatches, partOf } from './steps.js';
import { exampleOf, tally } from './summary.js';

const newSpan = ({ name, app }) => ({ name, app, to: '', sorts: new Set(), authors: new Set() });

function widen(span, { kind, record, author }) {
  const start = record.started_at ?? record.measured_on;
  if (!(span.from <= start)) span.from = start;
  span.to = later(span.to, record.ended_at ?? start);
  span.authors.add(author);
  if (kind === 'entries') span.sorts.add(sortOf(record));
}

const byText = (a, b) => (a < b ? -1 : Number(a > b));

/**
 * Exports overlap, so of the files that hold one event, the one that says most about it is taken,
 * or else the latest. Within that file every row counts, even an exact repeat: the other app showed
 * it too.
 */
function takeFromOneFile(sameEvent) {
  if (sameEvent.length === 1) return sameEvent;
  const filled = (items) =>
    items.reduce((sum, item) => sum + Object.keys(recordOf(item)).length, 0);
  const [fullest] = [...groupBy(sameEvent, ({ file }) => file).values()].sort(
    (a, b) => filled(b) - filled(a) || byText(b[0].file.to, a[0].file.to),
  );
  // Their order in the file must not decide their ids.
  return fullest
    .map((item) => ({ item, content: contentOf(item) }))
    .sort((a, b) => byText(a.content, b.content))
    .map(({ item }) => item);
}

/** The measurements that another of the files has too, with more beside them. */
function outdoneMeasurements(items) {
  const read = items.map((item) => ({ item, record: recordOf(item) }));
  const outdone = new Set();
  for (const ofDay of groupBy(read, ({ record }) => record.measured_on).values()) {
    for (const { item, record } of ofDay) {
      const outdoes = (other) =>
        other.item.file !== item.file &&
        !outdone.has(other.item) &&
        holdsAllOf(other.record, record);
      if (ofDay.some(outdoes)) outdone.add(item);
    }
  }
  return outdone;
}

/** Gathers one child's items by their event. Most events have one, which needs no list. */
function startPart(child) {
  const spans = new Map();
  const byEvent = new Map();
  const ownIds = new Set();
  const strayEvents = [];
  let lastWaking = '';

  function add(item) {
    if (!spans.has(item.file)) spans.set(item.file, newSpan(item.file));
    widen(spans.get(item.file), item);
    const planned = packItem(item, spans.get(item.file));
    const others = byEvent.get(planned.identity);
    if (Array.isArray(others)) others.push(planned);
    else byEvent.set(planned.identity, others ? [others, planned] : planned);
    if (item.id) ownIds.add(item.id);
    if (item.record.type === 'sleep') lastWaking = later(lastWaking, item.record.ended_at ?? '');
    if (item.strayEntry) strayEvents.push(item.strayEntry);
  }

  async function finish(onRepeated, pause) {
    const all = [...byEvent.values()];
    const measurements = all.flat().filter(({ kind }) => kind === 'measurements');
    const outdone = outdoneMeasurements(measurements);
    // Our own export can hold the very record that another of the files gives.
    const isRepeat = (item, place) =>
      isOwnExport(item) ? place > 0 : ownIds.size > 0 && ownIds.has(idOfRow(item, place, child));
    const events = [];
    await inBatches(all, pause, (batch) => {
      for (const sameEvent of batch.map(itemsOf)) {
        const taken = takeFromOneFile(sameEvent).filter(
          (item, place) => !outdone.has(item) && !isRepeat(item, place),
        );
        const isTaken = new Set(taken);
        for (const item of sameEvent) if (!isTaken.has(item)) onRepeated(item);
        if (taken.length > 0) events.push(taken.length > 1 ? taken : taken[0]);
      }
    });
    const strays = [...groupBy(strayEvents, ({ identity }) => identity).values()].flatMap((same) =>
      same.map((event, place) => idOfRow(event, place, child)),
    );
    return { child, events, files: [...spans.values()], strays, lastWaking };
  }
  return { add, finish };
}

/** The items of one of a part's `events`. */
export const itemsOf = (event) => (Array.isArray(event) ? event : [event]);

const FIRST_CHILD = { isFirst: true };

/**
 * Plans the import of a `Source`, given the parent's `answers` to its questions. Every row ends in
 * one of `parts`, which are one child's each, or is counted in `leftOut`.
 *
 * @typedef {object} Part
 * @property {{ id?: string, isFirst: boolean, profile?: object }} child With a `profile`, a new one.
 * @property {Array} events Each holds the `Planned` items of one event: see `itemsOf`.
 * @property {import('../steps/planned.js').Span[]} files
 * @property {string[]} strays The ids of entries that an earlier reading may have made in error.
 * @property {string} lastWaking When the last of the sleeps ended.
 *
 * @returns {Promise<{ parts: Part[], leftOut: object }>}
 */
export async function planImport(source, answers, options) {
  const { pause } = options;
  const leftOut = {};
  const started = new Map();

  function onItem(item) {
    const { child = FIRST_CHILD } = item;
    const key = child.isFirst || child.id;
    if (!started.has(key)) started.set(key, startPart(child));
    started.get(key).add(item);
  }
  const onLeftOut = (reason, example) => tally(leftOut, reason, example);
  const reading = { ...options, pause: partOf(pause, 0, 0.9) };
  await readItems(source, answers, reading, { onItem, onLeftOut });

  const parts = [];
  const onRepeated = (item) => onLeftOut('repeated', exampleOf(item));
  for (const { finish } of started.values()) {
    const share = (at) => 0.9 + (0.1 * at) / started.size;
    parts.push(
      await finish(onRepeated, partOf(pause, share(parts.length), share(parts.length + 1))),
    );
  }
  return { parts, leftOut };
}
