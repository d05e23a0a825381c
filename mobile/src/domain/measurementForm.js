import { checkField } from '@baby-log/core';
import { toDateText } from './calendar.js';
import { MEASURES } from './growth.js';
import { OUNCES_A_POUND, partsInUnit, readNumber, readQuantity, UNITS, unitOf } from './units.js';

const FIELDS = MEASURES.map(({ field }) => field);

const WEIGHT_BOXES = ['weight_kg', 'ounces'];

/** The boxes that make one value with this one: a weight may be pounds and ounces. */
export const boxesOf = (box) => (WEIGHT_BOXES.includes(box) ? WEIGHT_BOXES : [box]);

/** What the form opens with: a stored `measurement` in the parent's units, or today and no values. */
export function measurementForm(measurement, units, now) {
  const form = { measured_on: measurement?.measured_on ?? toDateText(now), ounces: '' };
  for (const field of FIELDS) {
    const [value, unit] = [measurement?.[field] ?? null, unitOf(field, units)];
    const parts = value === null ? {} : partsInUnit(value, unit);
    form[field] = String(parts[unit] ?? '');
    if ('oz' in parts) form.ounces = String(parts.oz);
  }
  return form;
}

function readDate(date, birthDate, now) {
  const checked = checkField('measurements', 'measured_on', date);
  if (checked.error) return checked;
  if (date < birthDate) return { error: 'date_before_birth' };
  return date > toDateText(now) ? { error: 'date_in_future' } : checked;
}

/** Reads the boxes of pounds and of ounces as one weight. An error names its `box`. */
function readPounds(form, units) {
  const [pounds, ounces] = [form.weight_kg, form.ounces].map(readNumber);
  const isInPounds = ['', ...UNITS.lb.spellings].includes(pounds.suffix);
  // 7.11 is how 7 lb 11 oz gets typed, and as pounds it is 9 oz less.
  if (isInPounds && pounds.value % 1 !== 0) return { error: 'pounds_not_whole' };
  if (ounces.error || !['', 'oz', '온스'].includes(ounces.suffix))
    return { box: 'ounces', error: 'not_a_number' };
  if (ounces.value < 0 || ounces.value >= OUNCES_A_POUND)
    return { box: 'ounces', error: 'ounces_out_of_range' };
  // A whole weight, such as a pasted "3.4 kg", cannot take ounces on top.
  if (ounces.value && !isInPounds) return { error: 'pounds_not_whole' };

  const typed = ounces.value ? `${pounds.value + ounces.value / OUNCES_A_POUND}` : form.weight_kg;
  const read = readQuantity('weight_kg', typed, units);
  return read.error === 'out_of_range' ? { error: 'pounds_out_of_range' } : read;
}

/**
 * Reads the form into `{ values, errors }`. When it edits a `stored` measurement, `values` holds
 * only the fields that differ from the form as it was `seen`: a rounded figure must not replace the
 * exact one behind it.
 */
export function readMeasurement(form, { stored, seen, birthDate, units }, now) {
  const values = {};
  const errors = {};
  function read(field) {
    if (field === 'measured_on') return readDate(form[field], birthDate, now);
    if (unitOf(field, units) === 'lb') return readPounds(form, units);
    return readQuantity(field, form[field], units);
  }
  for (const field of ['measured_on', ...FIELDS]) {
    if (stored && boxesOf(field).every((box) => form[box] === seen[box])) continue;
    const { value, error, box = field } = read(field);
    if (error) errors[box] = error;
    values[field] = value;
  }
  const result = { ...stored, ...values };
  if (FIELDS.every((field) => result[field] === null)) errors[FIELDS[0]] = 'value_required';
  return { values, errors };
}
