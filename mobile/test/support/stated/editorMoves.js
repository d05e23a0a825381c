import {
  descriptionOf,
  ENTRY_TYPES,
  MILKS,
  MINUTE_MS,
  RANGES,
  SUMS,
  WHAT_FIELDS,
} from '@baby-log/core';
import { allowing } from '../../../src/api/errors.js';
import { findEntry } from '../../../src/db/entries.js';
import { editorOn } from '../editor.js';
import { kindOf, says } from './ledger.js';

// The editor stays open from move to move, so that the partner's changes land under what is typed.

/** What to type in each sort of input. `serial` is never the same twice in a story. */
const TYPED = {
  choice: (input, serial, pick) => pick(MILKS),
  quantity: ({ field }, serial) =>
    String(RANGES[field].min + serial / (field === 'temperature_c' ? 10 : 1)),
  share: (input, serial) => String(serial),
  length: (input, serial) => String(serial),
  side: (input, serial) => String(serial),
  line: ({ field }, serial) => `${field} ${serial}`,
  note: (input, serial) => `note ${serial}`,
};

/** The fields that typing in one may change: a sum goes with its parts. */
function fieldsTypedOver(field) {
  const sum = SUMS.find(({ whole, parts }) => [whole, ...parts].includes(field));
  if (!sum) return field === 'started_at' ? [field, 'timed'] : [field];
  return [
    field,
    sum.whole,
    ...(field === sum.whole ? sum.parts : []),
    ...(sum.whole === 'ended_at' ? ['timed'] : []),
  ];
}

/** The editor shows a value that arrives in a touched input beside the parent's own. */
const fieldsBeside = (rivals) =>
  rivals.flatMap(({ name, field }) => (name === 'kind' ? name : fieldsTypedOver(field)));

/** Notes that the parent is putting something in the place of what they now see in `fields`. */
async function overwrite({ parent }, fields) {
  const { id } = parent.editing.editor.form().entry;
  const entry = await parent.read((sql) => findEntry(sql, id));
  if (entry) parent.editing.seen.push({ entry, fields });
}

const begin = (parent, editor) => void (parent.editing = { editor, typed: new Set(), seen: [] });

async function open({ parent, ledger, pick }) {
  if (parent.editing) {
    const { rivals } = (await parent.editing.editor.refresh()).form();
    return overwrite({ parent }, fieldsBeside(rivals));
  }
  parent.toast = null;
  const entry = pick([
    ...(await ledger.shownOn(parent)).slice(0, 2).flatMap((it) => [it, it, it]),
    null,
  ]);
  return begin(
    parent,
    await editorOn(parent, entry ? { id: entry.id } : { type: pick(ENTRY_TYPES) }),
  );
}

/** Every way of leaving saves. What was typed must be stored, over nothing that was not on screen. */
export async function leaveEditor({ parent, ledger }) {
  if (!parent.editing) return;
  const { editor, typed, seen, kind } = parent.editing;
  parent.editing = null;
  const form = (await editor.refresh()).form();
  const beside = fieldsBeside(form.rivals);
  const wasOnScreen = (statement) =>
    seen.some(({ entry, fields }) => fields.includes(statement.field) && says(entry, statement)) ||
    beside.includes(statement.field);
  const save = () => editor.save().catch(allowing('sleep_already_open'));
  const saved = await ledger.act(parent, save, wasOnScreen);
  if (!saved) return;

  // To choose what is chosen already states nothing new.
  const isChanged = (field) => form.isNew || field in form.changes;
  if (kind && isChanged(form.description.kindField))
    ledger.state(saved, 'kind', kindOf(form.edited));
  for (const name of [...typed].filter((each) => !form.errors[each])) {
    const input = form.inputs.find((each) => each.name === name);
    if (name.endsWith('_at')) ledger.state(saved, name);
    else if (input?.field === 'note') ledger.state(saved, 'note', input.value);
    else if (input && isChanged(input.field)) ledger.state(saved, input.field);
  }
}

async function type(move) {
  const { parent, pick, serial } = move;
  await open(move);
  const { editor, typed } = parent.editing;
  const input = pick(editor.form().inputs);
  await overwrite(move, fieldsTypedOver(input.field));
  editor.set(
    input.name,
    pick([1, 2, 3, 4, 5, 6, 7]) === 7 && input.control !== 'choice'
      ? ''
      : TYPED[input.control](input, serial, pick),
  );
  typed.add(input.name);
  move.ledger.used.add(`input ${input.field}`);
}

async function pickTime(move) {
  const { parent, pick } = move;
  await open(move);
  const { editor, typed } = parent.editing;
  const field = pick(Object.keys(editor.form().times));
  await overwrite(move, fieldsTypedOver(field));
  if (field === 'started_at') editor.earlier('start', pick([2, 5, 15]));
  else editor.endNow();
  typed.add(field);
}

/** A kind takes away no detail, and no timed minute, unless the parent has answered that it should. */
export async function chooseKind(move) {
  const { parent, pick } = move;
  await open(move);
  const { editor } = parent.editing;
  const { description, edited } = editor.form();
  if (description.choices.length === 0) return;
  const kind = pick(descriptionOf(edited).choices);
  const isAsked = kind !== description.kind && editor.asks(kind);
  if (isAsked && pick([true, false])) {
    await leaveEditor(move);
    begin(
      parent,
      await editorOn(parent, {
        type: edited.type,
        start: Date.parse(edited.started_at) - MINUTE_MS,
      }),
    );
  }
  await overwrite(move, isAsked ? ['kind', ...WHAT_FIELDS] : ['kind']);
  await parent.editing.editor.choose(kind, 'replace');
  parent.editing.kind = kind;
  move.ledger.used.add(`kind ${kind}`);
}

const andLeave = (make) => async (move) => {
  await make(move);
  if (move.pick([true, true, false])) await leaveEditor(move);
};

export const EDITOR_MOVES = [
  [10, andLeave(type)],
  [2, andLeave(pickTime)],
  [4, andLeave(chooseKind)],
];
