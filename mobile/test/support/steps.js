import { buildCsv } from '../../src/db/csvExport.js';
import { LOGGED_KINDS } from '../../src/db/rows.js';
import { listSetAside } from '../../src/db/account/setAside.js';
import { listSteps } from '../../src/db/steps.js';
import { previewUndo, undoStep } from '../../src/db/undo.js';
import { createFormat } from '../../src/i18n/format.js';
import i18n from '../../src/i18n/index.js';
import { importInto, liveRecords } from './importing.js';

/** A Huckleberry export with these rows. */
export const huckleberry = (...rows) => ({
  'huckleberry.csv': [
    'Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes,Logged By',
    ...rows,
  ].join('\n'),
});

/** `time` is an hour, or a time such as '10:20'. */
export const bottle = (time, ml, author = '', note = '') =>
  `Feed,2026-03-02 ${`${time}:00`.slice(0, 5)},,,Formula,Bottle,${ml}ml,${note},${author}`;

export const bring = (phone, files) => importInto(phone.db, files, {}, phone.now());

export const amounts = async ({ db }) => (await liveRecords(db)).map((entry) => entry.amount_ml);

export const stepsOn = (phone) => phone.db.read((sql) => listSteps(sql, phone.now()));

/** Undoes a phone's latest step, or the one that many `back`. Gives what its question said. */
export async function undo(phone, back = 0) {
  const { id } = (await stepsOn(phone))[back];
  const asked = await phone.db.read((sql) => previewUndo(sql, id, phone.now()));
  await phone.db.write((sql) => undoStep(sql, id, phone.now()));
  return asked;
}

export async function mergeAgain(phone) {
  for (const { id } of await phone.db.read(listSetAside)) await phone.account.mergeSetAside(id);
}

const UNITS = { volume_unit: 'ml', weight_unit: 'kg', length_unit: 'cm', temperature_unit: 'c' };

/** The files of our own export, by name. */
export async function exportOf({ db }, language = 'en', units = UNITS) {
  const format = createFormat({ t: i18n.getFixedT(language), language, units });
  const files = {};
  for (const kind of LOGGED_KINDS)
    files[`${kind}.csv`] = (await buildCsv(db, kind, { format })).join('');
  return files;
}
