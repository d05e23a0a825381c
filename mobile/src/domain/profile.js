import { checkField, displayNameRule } from '@baby-log/core';
import { ageInDays } from './age.js';
import { toDateText } from './calendar.js';
import { isSameChild } from './children.js';

// A date before this is a slip in the year.
export const EARLIEST_BIRTH_DATE = '2000-01-01';

// No baby is born earlier or later than this, so any other due date is a slip too.
export const MOST_DAYS_EARLY = 20 * 7;
const MOST_DAYS_LATE = 6 * 7;

/** Reads a form's `displayName` into `{ values, errors }`. */
export function readDisplayName({ displayName }) {
  const { data, error } = displayNameRule.safeParse(displayName);
  const errors = error ? { displayName: 'display_name_too_long' } : {};
  return { values: { displayName: data }, errors };
}

/**
 * Reads a child's fields into `{ values, errors }`, with an error code for each refused one. `others`
 * are the children that it must not repeat.
 */
export function readChild(form, now, others = []) {
  const values = { ...form };
  const errors = {};
  for (const field of ['name', 'birth_date', 'sex']) {
    const { value, error } = checkField('babies', field, form[field]);
    if (error) errors[field] = error;
    values[field] = value;
  }
  if (form.birth_date < EARLIEST_BIRTH_DATE) errors.birth_date = 'date_invalid';
  if (form.birth_date > toDateText(now)) errors.birth_date = 'date_in_future';
  if (form.due_date) {
    const early = ageInDays(form.birth_date, form.due_date);
    if (!(early >= -MOST_DAYS_LATE && early <= MOST_DAYS_EARLY)) errors.due_date = 'due_date_far';
  }
  if (others.some((other) => isSameChild(form, other))) errors.name = 'child_exists';
  return { values, errors };
}

/** Reads the profile form: a child's fields, and the parent's own name. */
export function readProfile({ displayName, ...form }, now) {
  const { values, errors } = readChild(form, now);
  const own = readDisplayName({ displayName });
  return { values: { ...values, ...own.values }, errors: { ...errors, ...own.errors } };
}
