import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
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

const plain = (field) => ({ field, names: [field], cells: (value) => [value] });

const instant = (field) => ({
  field,
  names: [field],
  cells: (value) => [value && formatISO(new Date(value))],
});

/** What `instant` leaves out, so that an import gives back the very time. */
const milliseconds = (field, name) => ({
  field,
  names: [name],
  cells: (value) => [value && Number(value.slice(-4, -1))],
});

/** The stored metric value, then the same as the parent sees it, then that unit. */
const quantity = (field, name) => ({
  field,
  names: [field, name, `${name}_unit`],
  cells(value, { units }) {
    const unit = unitOf(field, units);
    return value === null ? [null, null, null] : [value, inUnit(value, unit), unit];
  },
});

const recorder = {
  field: 'recorded_by',
  names: ['recorded_by'],
  cells: (userId, { nameOf }) => [nameOf(userId)],
};

const ender = {
  field: 'ended_by',
  names: ['ended_by'],
  cells: (userId, { nameOf }) => [userId && nameOf(userId)],
};

const flag = (field) => ({ field, names: [field], cells: (isSet) => [isSet ? 'true' : null] });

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
  ],
  measurements: [
    plain('id'),
    plain('measured_on'),
    quantity('height_cm', 'height'),
    quantity('weight_kg', 'weight'),
    quantity('head_cm', 'head'),
    recorder,
  ],
};

/** The stored fields that a file is made of. A `row` below is their values, in this order. */
export const csvFields = (kind) => COLUMNS[kind].map(({ field }) => field);

export const oldestFirst = (a, b) => (a[1] < b[1] ? -1 : Number(a[1] > b[1]));

export const csvHeader = (kind) =>
  BOM + Papa.unparse([COLUMNS[kind].flatMap(({ names }) => names)]);

/** The text that adds `rows` to a file. `reader` holds the parent's `units`, and `nameOf(userId)`. */
export function csvLines(kind, rows, reader) {
  const table = rows.map((row) => {
    const line = [];
    COLUMNS[kind].forEach(({ cells }, index) => line.push(...cells(row[index], reader)));
    return line;
  });
  return NEWLINE + Papa.unparse(table, { newline: NEWLINE, escapeFormulae: FORMULA });
}
