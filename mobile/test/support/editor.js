import { checkRecord, MINUTE_MS, toInstant } from '@baby-log/core';
import { format } from 'date-fns/format';
import { openEntry } from '../../src/db/openEntry.js';
import { saveEntry } from '../../src/db/saveEntry.js';
import { draftEntry, readEntryForm, touch, wouldDisplace } from '../../src/domain/entryForm.js';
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
export function openEditor(opened, time, options) {
  const now = new Date(time).getTime();
  const units = { volume_unit: 'ml', temperature_unit: 'c' };
  const spareId = crypto.randomUUID();
  const context = { units, now, userId: 'mum', otherSleeps: [], spareId, ...options };
  const touched = {};
  let entry = opened;
  const form = () => readEntryForm(entry, touched, context);
  const input = (name) => form().inputs.find((each) => each.name === name);

  function set(name, value) {
    Object.assign(touched, touch(form(), touched, name, value));
    return editor;
  }

  function pick(which, add) {
    const { instant, from = instant } = form().times[FIELDS[which]];
    return set(FIELDS[which], add(touched[FIELDS[which]], from, instant));
  }

  const editor = {
    form,
    input,
    set,
    /** Whether a tap on `kind` would first ask if it is a second entry. */
    asks: (kind) => wouldDisplace(entry, touched, context, kind),
    /** The stored entry, and perhaps what is `known` of the others, changes under the open form. */
    arrives(changes, known) {
      entry = { ...entry, ...changes };
      Object.assign(context, known);
      return editor;
    },
    date: (which, date) => pick(which, (soFar, shown) => pickDate(soFar, shown, date, context.now)),
    time: (which, text) => pick(which, (soFar, shown) => pickTime(soFar, shown, text, context.now)),
    earlier: (which, minutes) =>
      pick(which, (soFar, from, shown) =>
        pickInstant(soFar, onTheMinute(shown) - minutes * MINUTE_MS),
      ),
    endNow: () => pick('end', (soFar) => pickInstant(soFar, context.now)),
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

/** The editor on a device's entry with an `id`, or on a new one of a `type` at a `start`, for a child. */
export async function editorOn(device, { id, type, start = device.now(), babyId = null }) {
  const wanted = { id: id ?? crypto.randomUUID(), spareId: crypto.randomUUID() };
  const draft = type && { ...draftEntry(wanted.id, type, start), baby_id: babyId };
  const read = () => device.db.read((sql) => openEntry(sql, { ...wanted, draft }, device.now()));
  const { entry, habits, ...known } = await read();
  const { userId } = await device.log();
  const editor = openEditor(entry, device.now(), { ...known, userId, usualBottle: habits.bottle });

  return Object.assign(editor, {
    /** Shows what has been stored since, as the screen does by itself. */
    async refresh() {
      const { entry: live, habits: _, ...fresh } = await read();
      return editor.arrives({ otherHalf: undefined, ...live }, { ...fresh, now: device.now() });
    },

    /** Done. Gives the entry that was stored, if any was. */
    async save() {
      const form = (await editor.refresh()).form();
      const isToStore = !form.isHeldBack && (form.isNew || Object.keys(form.changes).length > 0);
      return isToStore && device.db.write((sql) => saveEntry(sql, form, device.now()));
    },

    /**
     * Taps a kind, and gives the `answer`, 'both' or 'replace', if the editor asks. Gives the
     * editor that is then on screen.
     */
    async choose(kind, answer = 'both') {
      const { description, edited } = editor.form();
      if (kind === description.kind) return editor.asks(null) ? editor : editor.set('kind', null);
      if (!editor.asks(kind) || answer === 'replace') return editor.set('kind', kind);
      await editor.save();
      const next = await editorOn(device, {
        type: edited.type,
        start: edited.started_at,
        babyId: edited.baby_id,
      });
      return next.set('kind', kind);
    },
  });
}
