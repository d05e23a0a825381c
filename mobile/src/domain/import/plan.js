import { authorIdOf } from '../authors.js';
import { isOpenSleep, isStaleSleep, runningSleeps } from '../sleep.js';
import { stableId } from './ids.js';
import { readDraft } from './records.js';
import { inBatches, partOf } from './steps.js';

/** Counts a row under `reason`. The first of them stays as the example. */
export function tally(counts, reason, example) {
  counts[reason] ??= { ...example, count: 0 };
  counts[reason].count += 1;
}

export const exampleOf = ({ file, row }, value) => ({ file: file.name, row, value });

const contentOf = ({ started_at, ended_at, ...values }) =>
  JSON.stringify([values, ended_at && Date.parse(ended_at) - Date.parse(started_at)]);

const contentIn = (fields, record) =>
  contentOf(Object.fromEntries(fields.map((field) => [field, record[field] ?? null])));

// As `Map.groupBy`, which Node 20 lacks.
function groupBy(list, keyOf) {
  const groups = new Map();
  for (const each of list) {
    const key = keyOf(each);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(each);
  }
  return groups;
}

/**
 * Exports overlap, so of the files that hold one event, the one that says most about it is taken.
 * Within that file every row counts, even an exact repeat: the other app showed it too.
 */
function takeFromOneFile(sameEvent) {
  if (sameEvent.length === 1) return sameEvent;
  const byFile = groupBy(
    sameEvent.map((item) => ({ item, content: contentOf(item.record) })),
    ({ item }) => item.file,
  );
  const size = (rows) => rows.reduce((sum, { content }) => sum + content.length, 0);
  const [fullest] = [...byFile.values()].sort((a, b) => size(b) - size(a));
  // Their order in the file must not decide their ids.
  fullest.sort((a, b) => (a.content < b.content ? -1 : Number(a.content > b.content)));
  return fullest.map(({ item }) => item);
}

// What storing a record changes, and so says nothing of the row that it came from.
const BOOKKEEPING = ['id', 'baby_id', 'updated_at', 'field_at', 'deleted', 'undone'];

/**
 * The rows of a `crowd` are told apart only by their place, which shifts when a later export has
 * one more. This deals out their ids again, so that a row which is `stored` (by id) keeps its own.
 * It is known by the fields that no parent has edited: `isAsImported(record, field)`.
 */
export function keepStoredIds(crowd, stored, isAsImported) {
  const fields = Object.keys(crowd[0].record).filter((field) => !BOOKKEEPING.includes(field));
  const uneditedIn = (row) => fields.filter((field) => isAsImported(row, field));
  const ids = crowd.map(({ record }) => record.id);
  const editedAlike = groupBy(
    ids.flatMap((id) => stored.get(id) ?? []),
    (row) => uneditedIn(row).join(),
  );
  // The least edited choose first, as they are the surest.
  const turns = [...editedAlike.values()]
    .map((rows) => ({ rows, unedited: uneditedIn(rows[0]) }))
    .sort((a, b) => b.unedited.length - a.unedited.length);

  const kept = [];
  for (const { rows, unedited } of turns) {
    const alike = groupBy(rows, (row) => contentIn(unedited, row));
    crowd.forEach(({ record }, at) => {
      kept[at] ??= alike.get(contentIn(unedited, record))?.pop()?.id;
    });
  }
  const taken = new Set(kept);
  const free = ids.filter((id) => !taken.has(id)).reverse();
  crowd.forEach(({ record }, at) => (record.id = kept[at] ?? free.pop()));
}

/**
 * Makes the records of a `Source`, given the parent's `answers` to its questions. Every row ends in
 * `items` or is counted in `leftOut`, by reason. Each of `crowds` holds several items of one event.
 *
 * `storedName(name)` is an author's name as a member would store it, and `describeSleep(minutes)`
 * words a sleep that is too long to be one here.
 */
export async function planImport(source, answers, { now, pause, storedName, describeSleep }) {
  const leftOut = {};
  const events = new Map();
  const authors = new Map();
  function authorOf(name) {
    if (!authors.has(name)) authors.set(name, authorIdOf(storedName(name)));
    return authors.get(name);
  }

  const rows = source.files.flatMap((file) => {
    const order = file.order ?? answers.order;
    const { child } = answers;
    const context = { app: file.app, order, child, units: answers, now, authorOf, describeSleep };
    return file.drafts.map((draft) => ({ file, draft, context }));
  });
  await inBatches(rows, partOf(pause, 0, 0.8), (batch) => {
    for (const { file, draft, context } of batch) {
      const { items = [], leftOut: why } = readDraft(draft, context);
      if (why) tally(leftOut, why.reason, exampleOf({ file, row: draft.row }, why.value));
      for (const item of items) {
        const identity = item.id ?? item.event.identity;
        if (!events.has(identity)) events.set(identity, []);
        events.get(identity).push(Object.assign(item, { file, row: draft.row }));
      }
    }
  });

  // Our own export can hold the very record that another of the files gives.
  const byId = new Map();
  const crowds = [];
  await inBatches([...events.values()], partOf(pause, 0.8, 1), (batch) => {
    for (const sameEvent of batch) {
      takeFromOneFile(sameEvent).forEach((item, place) => {
        item.record.id = item.id ?? stableId(item.event, place);
        if (!byId.has(item.record.id)) byId.set(item.record.id, item);
      });
      const taken = [];
      for (const item of sameEvent) {
        if (byId.get(item.record.id) === item) taken.push(item);
        else tally(leftOut, 'repeated', exampleOf(item));
      }
      if (taken.length > 1) crowds.push(taken);
    }
  });
  return { items: [...byId.values()], crowds, leftOut };
}

/**
 * The sleeps with no end that cannot be running, and would only put a warning on Home. One is
 * running if no sleep of the file or the log (`logged`) has ended since, and none runs in the log.
 */
export function sleepsNotRunning(items, logged, now) {
  const sleeps = items.filter(({ record }) => record.type === 'sleep');
  const open = sleeps.filter(({ record }) => isOpenSleep(record));
  if (open.length === 0) return new Set();
  const ended = [...logged, ...sleeps.map(({ record }) => record)].filter(
    (sleep) => sleep.ended_at,
  );
  const latest = ended.reduce((a, b) => (b.ended_at > a.ended_at ? b : a), ended[0]);
  const others = latest ? [latest] : [];
  const isAsleepHere = runningSleeps(logged, now).length > 0;
  return new Set(open.filter(({ record }) => isAsleepHere || isStaleSleep(record, others, now)));
}
