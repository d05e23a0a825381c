import { checkRecord, MINUTE_MS, toInstant } from '@baby-log/core';
import { format } from 'date-fns/format';
import { readEntryForm } from '../../src/domain/entryForm.js';
import { onTheMinute } from '../../src/domain/lengths.js';
import { pickDate, pickInstant, pickTime } from '../../src/domain/pickedTime.js';

const FIELDS = { start: 'started_at', end: 'ended_at' };

/** A stored entry, whose times may be given as local ones: 2027-01-06T03:00. */
export function entryOf({ started_at, ended_at, ...values }) {
  const [start, end] = [started_at, ended_at].map((time) => time && toInstant(time));
  const id = crypto.randomUUID();
  const times = { started_at: start, ended_at: end, updated_at: end ?? start };
  return checkRecord('entries', { id, ...values, ...times }).record;
}

/** The editor's form without its screen. Each thing that a parent does gives the editor back. */
export function openEditor(entry, time, options) {
  const now = new Date(time).getTime();
  const units = { volume_unit: 'ml', temperature_unit: 'c' };
  const context = { units, now, userId: 'mum', otherSleeps: [], ...options };
  const touched = {};
  const form = () => readEntryForm(entry, touched, context);
  const input = (name) => form().inputs.find((each) => each.name === name);

  function pick(which, add) {
    const field = FIELDS[which];
    touched[field] = add(touched[field], form().times[field].instant);
    return editor;
  }

  const editor = {
    form,
    input,
    set(name, value) {
      Object.assign(touched, input(name)?.pins, { [name]: value });
      return editor;
    },
    date: (which, date) => pick(which, (soFar, shown) => pickDate(soFar, shown, date, now)),
    time: (which, text) => pick(which, (soFar, shown) => pickTime(soFar, shown, text, now)),
    earlier: (which, minutes) =>
      pick(which, (soFar, shown) => pickInstant(soFar, onTheMinute(shown) - minutes * MINUTE_MS)),
    endNow: () => pick('end', (soFar) => pickInstant(soFar, now)),
    stillAsleep: () => pick('end', () => null),
    /** The date and the time in the two boxes: 2027-01-06 22:45. */
    shown(which) {
      const { instant, time } = form().times[FIELDS[which]];
      return instant === null ? null : `${format(instant, 'yyyy-MM-dd')} ${time}`;
    },
    result: () => ({ changes: form().changes, errors: form().errors }),
  };
  return editor;
}
