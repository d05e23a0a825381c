import {
  activity,
  bottle,
  diaper,
  growth,
  medicine,
  nursing,
  pump,
  sideIn,
  sleep,
  solids,
  temperature,
} from '../drafts.js';
import { lacksUnit } from '../quantities.js';
import { keyword } from '../words.js';

// No value has a unit, so the parent is asked.

function readFeeding(row) {
  const [type, method, amount] = [row.text('type'), row.text('method'), row.quantity('amount')];
  if (keyword(type) === 'solidfood') return solids('', amount, method);
  const words = keyword(type) === 'breastmilk' ? [] : [type];
  if (keyword(method).includes('breast')) {
    const last = sideIn(method);
    return nursing({ last, topUp: bottle('', amount) }, last ? '' : method, ...words);
  }
  return /breastmilk/.test(keyword(type))
    ? bottle('Breast milk', amount, ...words)
    : bottle(type, amount);
}

function readDiaper(row) {
  const isSet = (heading) => /^(1|true)/.test(keyword(row.text(heading)));
  const amount = row.quantity('amount');
  const contents = [isSet('wet') && 'wet', isSet('solid') && 'dirty'].filter(Boolean).join(' ');
  return diaper(contents || 'Dry', row.text('color'), amount && `amount ${amount}`);
}

// No child weighs this many kilograms or pounds.
const SURELY_GRAMS = 200;

function readWeight(row) {
  const weight = row.quantity('weight');
  const isGrams = lacksUnit(weight) && weight > SURELY_GRAMS;
  return growth({ weight_kg: isGrams ? `${Math.round(weight)} g` : weight });
}

function readMedication(row) {
  const interval = row.text('next_dose_interval');
  const dose = row.quantity('dosage', row.text('dosage_unit'));
  return medicine(row.text('name'), dose, interval && `next dose after ${interval}`);
}

const layout = (needs, readEvent) => ({
  needs: ['child_id', ...needs],
  read: (row) => ({
    start: row.text('start') || row.text('time') || row.text('date'),
    end: row.text('end'),
    note: row.text('notes'),
    child: row.text('child_first_name') || `#${Number(row.text('child_id'))}`,
    ...readEvent(row),
  }),
});

export default {
  name: 'Baby Buddy',
  layouts: [
    layout(['start', 'type', 'method'], readFeeding),
    layout(['start', 'nap'], () => sleep()),
    layout(['start', 'milestone'], (row) => activity('Tummy time', row.text('milestone'))),
    layout(['time', 'wet', 'solid'], readDiaper),
    layout(['time', 'name', 'dosage'], readMedication),
    layout(['time', 'temperature'], (row) => temperature(row.quantity('temperature'))),
    layout(['time', 'note'], (row) => ({ ...activity('', row.text('note')), isLacked: false })),
    layout(['date', 'weight'], readWeight),
    layout(['date', 'height'], (row) => growth({ height_cm: row.quantity('height') })),
    layout(['date', 'head_circumference'], (row) =>
      growth({ head_cm: row.quantity('head_circumference') }),
    ),
    layout(['date', 'bmi'], (row) => growth({}, `BMI ${row.quantity('bmi')}`)),
    layout(['amount'], (row) => pump({ total: row.quantity('amount') })),
    {
      needs: ['first_name', 'last_name', 'birth_date'],
      read: (row) => ({
        child: row.text('first_name'),
        baby: { birth_date: row.text('birth_date') },
      }),
    },
  ],
};
