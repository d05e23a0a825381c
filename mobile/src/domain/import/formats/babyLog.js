import { DETAIL_FIELDS, descriptionOf, idRule, RANGES } from '@baby-log/core';
import { unescapeFormula } from '../../csv.js';
import { activity, growth } from '../drafts.js';
import { lookUp, plainText } from '../words.js';

// Our own export, of any version: a column that an older one lacks reads as empty.

const unitInName = (field) => field.split('_').pop().replace('seconds', 's');
const quantitiesOf = (row, fields) =>
  Object.fromEntries(fields.map((field) => [field, row.quantity(field, unitInName(field))]));

const fixedWord = (row, field) => plainText(row.text(field)).replace(/\.$/, '') || null;
const freeText = (row, field) => (row.text(field) ? unescapeFormula(row.raw(field)) : null);

// What an export calls a parent who gave no name, in either language.
const UNNAMED = {
  owner: ':owner',
  관리자: ':owner',
  partner: ':member',
  공동양육자: ':member',
  formermember: ':former',
  이전양육자: ':former',
};

function nameUnder(row, field) {
  const name = unescapeFormula(row.text(field));
  return lookUp(UNNAMED, name) ?? name;
}

const QUANTITIES = DETAIL_FIELDS.filter((field) => field in RANGES);
const FIXED_WORDS = ['type', 'feed_kind', 'diaper_kind', 'other_kind', 'milk'];
const FREE_TEXTS = ['medicine_name', 'dose', 'food'];
const FLAGS = ['kept_both', 'at_breast'];

function groupOf(fields) {
  const { kind, isNursing } = descriptionOf(fields);
  if (isNursing) return 'nursing';
  return (fields.type !== 'diaper' && kind) || fields.type;
}

/** The times are written to the second, and their milliseconds apart. */
const timeUnder = (row, field, millisecondsField) =>
  row.text(field).replace(/:\d\d:\d\d(?![.,\d])/, (clock) => {
    const milliseconds = String(parseInt(row.text(millisecondsField), 10) || 0);
    return `${clock}.${milliseconds.padStart(3, '0')}`;
  });

function readEntry(row) {
  const fields = Object.fromEntries([
    ...FIXED_WORDS.map((field) => [field, fixedWord(row, field)]),
    ...FREE_TEXTS.map((field) => [field, freeText(row, field)]),
    ...FLAGS.map((field) => [field, fixedWord(row, field) === 'true']),
  ]);
  const isOfKnownType = descriptionOf({ type: fields.type }).isKnown;
  return {
    start: timeUnder(row, 'started_at', 'started_ms'),
    end: timeUnder(row, 'ended_at', 'ended_ms'),
    ender: nameUnder(row, 'ended_by'),
    note: freeText(row, 'note'),
    quantities: quantitiesOf(row, QUANTITIES),
    ...(isOfKnownType ? { group: groupOf(fields), fields } : activity(row.text('type'))),
  };
}

const readMeasurement = (row) => ({
  start: row.text('measured_on'),
  ...growth(quantitiesOf(row, ['height_cm', 'weight_kg', 'head_cm'])),
});

const layout = (needs, readEvent) => ({
  needs: ['id', ...needs],
  read: (row) => ({
    id: idRule.safeParse(fixedWord(row, 'id')).data,
    author: nameUnder(row, 'recorded_by'),
    child: unescapeFormula(row.text('baby')),
    baby: {
      birth_date: row.text('baby_birth_date'),
      sex: fixedWord(row, 'baby_sex'),
      due_date: row.text('baby_due_date'),
    },
    ...readEvent(row),
  }),
});

export default {
  name: 'Baby Log',
  layouts: [
    layout(['started_at', 'ended_at', 'type', 'amount_ml'], readEntry),
    layout(['measured_on', 'height_cm', 'weight_kg', 'head_cm'], readMeasurement),
  ],
};
