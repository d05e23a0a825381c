import { SEXES, toInstant } from '@baby-log/core';
import { UNIT_CHOICES, settingOf } from '../units.js';
import { textOf, unpack } from './files.js';
import { FORMATS } from './formats/index.js';
import { lacksUnit } from './quantities.js';
import { ImportRefusal, refusePast } from './refusal.js';
import { inBatches, partOf } from './steps.js';
import { findHeader, readRows, START_OF_FILE } from './table.js';
import { DATE_ORDERS, orderOf, readTime } from './times.js';
import { keyword } from './words.js';

const LAYOUTS = FORMATS.flatMap(({ name, layouts = [] }) =>
  layouts.map((layout) => ({ ...layout, app: name })),
);

/** Tells a file's format from its content. Gives `{ app, forEachRow(onDrafts, pause) }`. */
function openFile(file) {
  const { name } = file;
  const text = textOf(file);
  if (text.trim() === '') throw new ImportRefusal('empty', { name });

  const header = findHeader(text, LAYOUTS);
  if (header) {
    const { app, read } = header.layout;
    // Cells past the last column mean that the others have shifted, and none can be trusted.
    const draftsOf = (row, isShifted) => (isShifted ? { isShifted } : read(row, name));
    const forEachRow = (onDrafts, pause) =>
      readRows(name, header, (row, at, isShifted) => onDrafts(draftsOf(row, isShifted), at), pause);
    return { app, forEachRow };
  }

  const format = FORMATS.find(({ recognises }) => recognises?.(text.slice(0, START_OF_FILE)));
  if (!format) throw new ImportRefusal('unknown_format', { name });
  const forEachRow = (onDrafts, pause) =>
    inBatches(format.recordsOf(text), pause, (records) => {
      for (const { record, line } of records) onDrafts(format.read(record, name), line);
    });
  return { app: format.name, forEachRow };
}

const childKey = (name) => keyword(name) || name;

/** Notes what a draft says of the whole: its child, the order of its dates, and any missing unit. */
function survey(draft, file, { children, units }) {
  const order = orderOf(draft.start ?? '');
  if (order) file.dates[order] ??= draft.start;
  const endOrder = draft.end && orderOf(draft.end);
  if (endOrder) file.dates[endOrder] ??= draft.end;

  // What a row of totals has in the child's column is nobody's name.
  if (draft.child && (draft.baby || /\d/.test(draft.start))) {
    const key = childKey(draft.child);
    if (!children.has(key)) children.set(key, { name: draft.child });
    draft.child = Object.assign(children.get(key), draft.baby).name;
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
 * Reads what the parent picked, as far as that needs no answers. It throws an `ImportRefusal` if a
 * limit is passed or no file can be read, and awaits `pause(fraction)` often.
 *
 * @typedef {object} Source
 * @property {{ name, app, order, drafts }[]} files
 * @property {ImportRefusal[]} unread Why each other file was not read.
 * @property {{ name, birth_date?, sex? }[]} children
 * @property {{ name, choices, example? }[]} questions What the files cannot tell.
 *
 * @param {{ name: string, size: number, readBytes: () => Promise<Uint8Array> }[]} picked
 * @returns {Promise<Source>}
 */
export async function readSource(picked, pause) {
  const unpacked = await unpack(picked);
  const [files, unread] = [[], []];
  const found = { children: new Map(), units: {} };
  let rows = 0;

  for (const [at, packed] of unpacked.entries()) {
    let opened;
    try {
      opened = openFile(packed);
    } catch (error) {
      if (!(error instanceof ImportRefusal)) throw error;
      unread.push(error);
      continue;
    }
    const file = { name: packed.name, app: opened.app, drafts: [], dates: {} };
    const onDrafts = (drafts, row) => {
      refusePast('rows', (rows += 1));
      for (const draft of [drafts].flat()) {
        survey(Object.assign(draft, { row }), file, found);
        file.drafts.push(draft);
      }
    };
    await opened.forEachRow(
      onDrafts,
      partOf(pause, at / unpacked.length, (at + 1) / unpacked.length),
    );
    files.push(file);
  }
  if (rows === 0) throw unread[0] ?? new ImportRefusal('empty', { name: picked[0].name });

  const children = [...found.children.values()];
  const openDate = settleOrders(files);
  const questions = [
    children.length > 1 && { name: 'child', choices: children.map(({ name }) => name) },
    openDate && { name: 'order', choices: DATE_ORDERS, example: openDate },
    ...Object.entries(found.units).map(([name, example]) => ({
      name,
      choices: UNIT_CHOICES[name],
      example,
    })),
  ];
  return { files, unread, children, questions: questions.filter(Boolean) };
}

/** The answers that need no asking: of several children, the one with the name of this log's baby. */
export function answersKnown({ children }, babyName) {
  const child = babyName && children.find(({ name }) => childKey(name) === childKey(babyName));
  return child ? { child: child.name } : {};
}

/** What the files say of the chosen `child`, as values of the form that starts a log. */
export function babyIn({ children }, child) {
  const { name, birth_date, sex } =
    (children.length === 1 ? children[0] : children.find(({ name }) => name === child)) ?? {};
  const born = birth_date && !orderOf(birth_date) && readTime(birth_date);
  return {
    // Baby Buddy may know a child by its number alone.
    ...(name && !name.startsWith('#') && { name }),
    ...(born && { birth_date: toInstant(born.wall).slice(0, 10) }),
    ...(SEXES.includes(sex) && { sex }),
  };
}
