import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import { authorOf, enderOf } from './members.js';
import { inUnit, unitOf } from './units.js';

// Without it, Excel reads Hangul as another encoding.
const BOM = '\uFEFF';
const NEWLINE = '\r\n';
// Papa Parse's own pattern misses a formula that spans lines, or follows a space. Text that looks
// escaped already is escaped again, so that an import can tell.
const FORMULA = /^'*(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** A cell's text as it was before the export kept it from being a formula. */
export const unescapeFormula = (cell) =>
  cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;

// A column is made of stored `fields`, and its `cells(record, reader)` stand under its `names`.

const column = (field, names, cellsOf) => ({
  fields: [field],
  names,
  cells: (record, reader) => cellsOf(record[field], reader),
});

const plain = (field) => column(field, [field], (value) => [value]);

const flag = (field) => column(field, [field], (isSet) => [isSet ? 'true' : null]);

const instant = (field) => column(field, [field], (value) => [value && formatISO(new Date(value))]);

/** What `instant` leaves out, so that an import gives back the very time. */
const milliseconds = (field, name) =>
  column(field, [name], (value) => [value && Number(value.slice(-4, -1))]);

/** The stored metric value, then the same as the parent sees it, then that unit. */
const quantity = (field, name) =>
  column(field, [field, name, `${name}_unit`], (value, { units }) => {
    const unit = unitOf(field, units);
    return value === null ? [null, null, null] : [value, inUnit(value, unit), unit];
  });

const recorder = {
  fields: ['recorded_by', 'author_name'],
  names: ['recorded_by'],
  cells: (record, { members, memberName }) => [memberName(authorOf(members, record))],
};

const ender = {
  fields: ['ended_by', 'ender_name'],
  names: ['ended_by'],
  cells: (entry, { members, memberName }) => [
    entry.ended_by && memberName(enderOf(members, entry)),
  ],
};

/** Whose record it is, with all that an import needs to add that child. */
const child = column(
  'baby_id',
  ['baby_birth_date', 'baby_sex', 'baby_due_date', 'baby'],
  (babyId, { children }) => {
    const { birth_date, sex, due_date, name } =
      children.find(({ id }) => id === babyId) ?? children[0];
    return [birth_date, sex, due_date, name];
  },
);

// Each file starts with the record's id and the time that its rows are sorted by. Spreadsheets and
// scripts count on each column's place, so a new one goes last.
const COLUMNS = {
  entries: [
    plain('id'),
    instant('started_at'),
    instant('ended_at'),
    plain('type'),
    plain('feed_kind'),
    quantity('amount_ml', 'amount'),
    plain('diaper_kind'),
    plain('other_kind'),
    plain('note'),
    recorder,
    ender,
    ...['left_seconds', 'right_seconds', 'milk', 'amount_g', 'medicine_name', 'dose'].map(plain),
    quantity('temperature_c', 'temperature'),
    flag('kept_both'),
    milliseconds('started_at', 'started_ms'),
    milliseconds('ended_at', 'ended_ms'),
    ...['food', 'left_ml', 'right_ml'].map(plain),
    flag('at_breast'),
    child,
  ],
  measurements: [
    plain('id'),
    plain('measured_on'),
    quantity('height_cm', 'height'),
    quantity('weight_kg', 'weight'),
    quantity('head_cm', 'head'),
    recorder,
    child,
  ],
};

/** The stored fields that a file is made of. A `row` below is their values, in this order. */
export const csvFields = (kind) => [...new Set(COLUMNS[kind].flatMap(({ fields }) => fields))];

export const oldestFirst = (a, b) => (a[1] < b[1] ? -1 : Number(a[1] > b[1]));

export const csvHeader = (kind) =>
  BOM + Papa.unparse([COLUMNS[kind].flatMap(({ names }) => names)]);

/** The text that adds `rows` to a file. `reader` is `{ units, children, members, memberName(member) }`. */
export function csvLines(kind, rows, reader) {
  const fields = csvFields(kind);
  const record = {};
  const table = rows.map((row) => {
    fields.forEach((field, at) => (record[field] = row[at]));
    const line = [];
    for (const { cells } of COLUMNS[kind]) line.push(...cells(record, reader));
    return line;
  });
  return NEWLINE + Papa.unparse(table, { newline: NEWLINE, escapeFormulae: FORMULA });
}
