import { UNIT_CHOICES, settingOf } from '../units.js';
import { childKey } from './children.js';
import { openFiles } from './open.js';
import { lacksUnit } from './quantities.js';
import { ImportRefusal, refusePast } from './refusal.js';
import { partOf } from './steps.js';
import { DATE_ORDERS, orderOf } from './times.js';
import { remembering } from './words.js';

/** Notes what a draft says of the whole: its child, the order of its dates, and any missing unit. */
function survey(draft, dates, { children, keyOf, units }) {
  const order = orderOf(draft.start ?? '');
  if (order) dates[order] ??= draft.start;
  const endOrder = draft.end && orderOf(draft.end);
  if (endOrder) dates[endOrder] ??= draft.end;

  // What a row of totals has in the child's column is nobody's name.
  if (draft.group ? /\d/.test(draft.start) : draft.child) {
    const key = keyOf(draft.child);
    if (!children.has(key)) children.set(key, { key, name: draft.child || '', baby: {} });
    refusePast('childNames', children.size);
    Object.assign(children.get(key).baby, draft.baby);
  }
  for (const field in draft.quantities) {
    const bare = [draft.quantities[field]].flat().find((text) => text && lacksUnit(text));
    if (bare) units[settingOf(field)] ??= bare;
  }
}

const provenOrders = ({ dates }) => DATE_ORDERS.filter((order) => dates[order]);

/** A file's own dates tell their order, or else the other files' do. Gives a date that is left open. */
function settleOrders(files) {
  const proven = new Set(files.flatMap(provenOrders));
  for (const file of files) {
    const own = provenOrders(file);
    if (own.length > 1) throw new ImportRefusal('mixed_dates', { name: file.name, ...file.dates });
    [file.order] = own.length === 0 && proven.size === 1 ? proven : own;
  }
  return files.find((file) => !file.order && file.dates.either)?.dates.either;
}

/**
 * Goes through the files of `unpack` for what must be asked. It throws an `ImportRefusal` if a limit
 * is passed or no file can be read, and awaits `pause(fraction)` often. Where the encoding is a
 * question, it is the only one until this is called again with the answer.
 *
 * @typedef {object} Source
 * @property {{ name, app, order, forEachRow }[]} files
 * @property {ImportRefusal[]} unread Why each other file was not read.
 * @property {NamedChild[]} children
 * @property {{ name, choices, example?, samples? }[]} questions What the files cannot tell.
 *
 * @returns {Promise<Source>}
 */
export async function readSource(unpacked, encoding, pause) {
  const { question, files: opened } = openFiles(unpacked, encoding);
  if (!opened) return { files: [], unread: [], children: [], questions: [question] };
  const unread = opened.filter((file) => file instanceof ImportRefusal);
  const files = opened.filter(({ app }) => app).map((file) => ({ ...file, dates: {} }));
  const found = { children: new Map(), keyOf: remembering(childKey), units: {} };
  let [rows, emptyRows] = [0, 0];

  for (const [at, file] of files.entries()) {
    function onRow(drafts) {
      if (drafts.length === 0) refusePast('emptyRows', (emptyRows += 1));
      else refusePast('rows', (rows += 1));
      for (const draft of drafts) survey(draft, file.dates, found);
    }
    await file.forEachRow(onRow, partOf(pause, at / files.length, (at + 1) / files.length));
  }
  if (rows === 0) throw unread[0] ?? new ImportRefusal('empty', { name: files[0].name });

  const children = [...found.children.values()];
  const openDate = settleOrders(files);
  const questions = [
    question,
    openDate && { name: 'order', choices: DATE_ORDERS, example: openDate },
    ...Object.entries(found.units).map(([name, example]) => ({
      name,
      choices: UNIT_CHOICES[name],
      example,
    })),
  ];
  return { files, unread, children, questions: questions.filter(Boolean) };
}
