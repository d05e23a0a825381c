import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { lengthOf, MINUTE_MS } from '@baby-log/core';
import { format } from 'date-fns/format';
import { readChildren } from '../../src/db/children.js';
import { newId } from '../../src/db/edits.js';
import { importPlan, previewPlan } from '../../src/db/imports.js';
import { selectRecords } from '../../src/db/rows.js';
import { authorNameOf, enderNameOf } from '../../src/domain/authors.js';
import { placeChildren } from '../../src/domain/import/children.js';
import { unpack } from '../../src/domain/import/files.js';
import { readItems } from '../../src/domain/import/items.js';
import { planImport } from '../../src/domain/import/plan.js';
import { readSource } from '../../src/domain/import/source.js';
import i18n from '../../src/i18n/index.js';
import { importWords } from '../../src/i18n/importWords.js';
import { openLog } from './log.js';

export const NOW = Date.parse('2027-01-06T12:00:00Z');

const noPause = () => {};
const OPTIONS = { pause: noPause, ...importWords(i18n.getFixedT('en')) };

/** Files as the picker gives them, from their texts or bytes by name. */
export const picked = (files) =>
  Object.entries(files).map(([name, content]) => {
    const bytes = Buffer.from(content);
    return { name, size: bytes.length, readBytes: async () => bytes };
  });

export const sourceOf = async (files, encoding) =>
  readSource(await unpack(picked(files)), encoding, noPause);

export const planOf = async (files, answers = {}, now = NOW) =>
  planImport(await sourceOf(files, answers.encoding), answers, { ...OPTIONS, now });

/** What the readers make of the files, before any plan: the `items`, and the rows `leftOut`. */
export async function itemsIn(files, answers = {}) {
  const [items, leftOut] = [[], {}];
  await readItems(
    await sourceOf(files, answers.encoding),
    answers,
    { ...OPTIONS, now: NOW },
    {
      onItem: (item) => items.push(item),
      onLeftOut: (reason, first) => ((leftOut[reason] ??= { ...first, count: 0 }).count += 1),
    },
  );
  return { items, leftOut };
}

export async function previewIn(db, files, answers, now = NOW) {
  const plan = await planOf(files, answers, now);
  return db.read((sql) => previewPlan(sql, plan, now, noPause));
}

/** Gives the `ImportSummary`. */
export async function importInto(db, files, answers, now = NOW) {
  const plan = await planOf(files, answers, now);
  return db.write((sql) => importPlan(sql, plan, now, noPause));
}

/** The same, with the files' children paired with the log's. `children` holds the answers by key. */
export async function importChildren(db, files, children = {}) {
  const answers = { children: new Map(Object.entries(children)) };
  const [source, ofLog] = [await sourceOf(files), await db.read(readChildren)];
  const { destinations } = placeChildren(source, ofLog, answers, { now: NOW, newId });
  assert.ok(destinations, 'a child is yet to be answered for');
  return importInto(db, files, { destinations });
}

/** What the files say of the child with whom they would start a log. */
export const babyIn = async (files) =>
  placeChildren(await sourceOf(files), [], {}, { now: NOW, newId }).pairs[0].startsLog;

export const liveRecords = (db, kind = 'entries') =>
  db.read((sql) =>
    selectRecords(
      sql,
      `SELECT * FROM ${kind} WHERE log_id = (SELECT log_id FROM phone) AND NOT deleted
       ORDER BY ${kind === 'entries' ? 'started_at' : 'measured_on'}, rowid`,
    ),
  );

const BOOKKEEPING = [
  ...['id', 'baby_id', 'updated_at', 'field_at', 'sync_state'],
  ...['steps', 'origin', 'replaced', 'author_name', 'ender_name'],
];

/** A record's filled fields, with its authors by name. */
export const inShort = (record) =>
  Object.fromEntries(
    Object.entries({
      ...record,
      recorded_by: authorNameOf(record),
      ended_by: record.ended_by ? enderNameOf(record) : null,
    }).filter(
      ([field, value]) => value !== null && value !== false && !BOOKKEEPING.includes(field),
    ),
  );

export const countsOf = (tallies) =>
  Object.fromEntries(Object.entries(tallies).map(([reason, { count }]) => [reason, count]));

/** Imports into a new log. Gives its records in short, oldest first, and the counts by reason. */
export async function imported(files, answers) {
  const db = await openLog();
  const summary = await importInto(db, files, answers);
  return {
    entries: (await liveRecords(db)).map(inShort),
    measurements: (await liveRecords(db, 'measurements')).map(inShort),
    groups: summary.groups,
    leftOut: countsOf(summary.leftOut),
    caveats: countsOf(summary.caveats),
  };
}

/** The made-up files in fixtures/import with these names, each under its own name. */
export const fixtures = (...names) =>
  Object.fromEntries(
    names.map((name) => [
      name,
      readFileSync(new URL(`../fixtures/import/${name}`, import.meta.url), 'utf8'),
    ]),
  );

/** An entry of `imported` as a line: its local time, its length in minutes, then its other values. */
export function lineOf({ started_at, ended_at, recorded_by, type, note, ...details }) {
  const minutes = ended_at && `${lengthOf({ started_at, ended_at }) / MINUTE_MS}m`;
  const values = Object.entries(details).map(([field, value]) =>
    /_kind$|^milk$/.test(field) ? value : `${field}=${value}`,
  );
  const at = format(started_at, 'MM-dd HH:mm:ss').replace(/:00$/, '');
  return [at, minutes, type, ...values.sort(), note && `"${note}"`].filter(Boolean).join(' ');
}
