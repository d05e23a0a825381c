import { checkField } from '@baby-log/core';
import { toDateText } from './calendar.js';
import { MEASURES } from './growth.js';
import { inUnit, readQuantity, unitOf } from './units.js';

const FIELDS = MEASURES.map(({ field }) => field);

/** What the form opens with: a stored `measurement` in the parent's units, or today and no values. */
export function measurementForm(measurement, units, now) {
  const form = { measured_on: measurement?.measured_on ?? toDateText(now) };
  for (const field of FIELDS) {
    const value = measurement?.[field] ?? null;
    form[field] = value === null ? '' : String(inUnit(value, unitOf(field, units)));
  }
  return form;
}

function readDate(date, birthDate, now) {
  const checked = checkField('measurements', 'measured_on', date);
  if (checked.error) return checked;
  if (date < birthDate) return { error: 'date_before_birth' };
  return date > toDateText(now) ? { error: 'date_in_future' } : checked;
}

/**
 * Reads the form into `{ values, errors }`. When it edits a `stored` measurement, `values` holds
 * only the fields that were touched: a rounded figure must not replace the exact one behind it.
 */
export function readMeasurement(form, { stored, birthDate, units }, now) {
  const opened = stored && measurementForm(stored, units, now);
  const values = {};
  const errors = {};
  for (const field of ['measured_on', ...FIELDS]) {
    if (form[field] === opened?.[field]) continue;
    const { value, error } =
      field === 'measured_on'
        ? readDate(form[field], birthDate, now)
        : readQuantity(field, form[field], units);
    if (error) errors[field] = error;
    values[field] = value;
  }
  const result = { ...stored, ...values };
  if (FIELDS.every((field) => result[field] === null)) errors[FIELDS[0]] = 'value_required';
  return { values, errors };
}
