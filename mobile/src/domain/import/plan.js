import { later } from '@baby-log/core';
import { groupBy } from '../steps/crowds.js';
import { holdsAllOf } from '../steps/measurements.js';
import { sortOf } from '../steps/moved.js';
import { contentOf, packItem, recordOf } from '../steps/planned.js';
import { stableId } from './ids.js';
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

/**
 * Makes the records of a `Source`, given the parent's `answers` to its questions. Every row ends in
 * one of `events`, each a list of the `Planned` items of one event, or is counted in `leftOut`.
 * `strays` are the ids of entries that an earlier reading may have made of these rows in error.
 */
export async function planImport(source, answers, options) {
  const { pause } = options;
  const leftOut = {};
  const spans = new Map();
  const byEvent = new Map();
  const strayEvents = [];
  let lastWaking = '';

  function onItem(item) {
    if (!spans.has(item.file)) spans.set(item.file, newSpan(item.file));
    const span = spans.get(item.file);
    widen(span, item);
    const identity = item.id ?? item.event.identity;
    const planned = packItem(item, span);
    if (!byEvent.get(identity)?.push(planned)) byEvent.set(identity, [planned]);
    if (item.record.type === 'sleep') lastWaking = later(lastWaking, item.record.ended_at ?? '');
    if (item.strayEntry) strayEvents.push(item.strayEntry);
  }
  const onLeftOut = (reason, example) => tally(leftOut, reason, example);
  const reading = { ...options, pause: partOf(pause, 0, 0.9) };
  await readItems(source, answers, reading, { onItem, onLeftOut });

  // Our own export can hold the very record that another of the files gives.
  const ids = new Set();
  const events = [];
  const measurements = [];
  function keep(taken, all) {
    const kept = new Set(taken);
    for (const item of all) if (!kept.has(item)) tally(leftOut, 'repeated', exampleOf(item));
    if (taken.length > 0) events.push([...taken]);
  }
  await inBatches([...byEvent.values()], partOf(pause, 0.9, 1), (batch) => {
    for (const sameEvent of batch) {
      const taken = takeFromOneFile(sameEvent).filter((item, place) => {
        item.id ??= stableId(item.event, place);
        return !ids.has(item.id) && ids.add(item.id);
      });
      if (sameEvent[0].kind === 'entries') keep(taken, sameEvent);
      else measurements.push([taken, sameEvent]);
    }
  });
  const outdone = outdoneMeasurements(measurements.flatMap(([taken]) => taken));
  const isFullest = (item) => !outdone.has(item);
  for (const [taken, all] of measurements) keep(taken.filter(isFullest), all);

  const strays = [...groupBy(strayEvents, ({ identity }) => identity).values()]
    .flatMap((same) => same.map(stableId))
    .filter((id) => !ids.has(id));
  return { events, files: [...spans.values()], strays, lastWaking, leftOut };
}
