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
import { isStated, withUnit } from '../quantities.js';
import { keyword, lookUp } from '../words.js';

/** The cells of a row's own type, whose headings are "[Type] Field". */
function cellsOf(row, type) {
  const text = (field) => row.text(`[${type}] ${field}`);
  const isOwn = (heading) => keyword(heading).startsWith(keyword(type)) && heading.includes(']');
  return {
    text,
    quantity: (field) => row.quantity(`[${type}] ${field}`, text(`${field} Unit`)),
    seconds: (field) => row.quantity(`[${type}] ${field} (Seconds)`, 's'),
    all: () => row.textsUnder(isOwn),
  };
}

/** A bottle can hold two milks. It is one feed here, and the note says how much of each. */
function readBottle({ text, quantity }) {
  const parts = ['Breast Milk', 'Formula']
    .map((milk) => ({ milk, amount: quantity(`${milk} Volume`) }))
    .filter(({ amount }) => isStated(amount));
  const amounts = parts.length > 0 ? parts.map(({ amount }) => amount) : quantity('Volume');
  const mix = parts.map(({ milk, amount }) => `${milk} ${amount}`).join(' + ');
  const content = parts.length > 1 ? mix : (parts[0]?.milk ?? text('Type'));
  return bottle(content, amounts, text('Formula Name'));
}

const sidesOf = ({ text, seconds }) => ({
  left: seconds('Left Duration'),
  right: seconds('Right Duration'),
  first: sideIn(text('Begin Side')),
  last: sideIn(text('End Side')),
});

/** Each line of Medication is one, such as "Tylenol, 1.5 (ML)". */
function readMedical({ text, quantity }) {
  const events = text('Medication')
    .split('\n')
    .filter(Boolean)
    .map((line) => {
      const [, name = line, dose = '', unit] = /^(.*), ([\d.,]+) \((\w+)\)\s*$/.exec(line) ?? [];
      return medicine(name.trim(), withUnit(dose, unit?.toLowerCase()));
    });
  if (text('Temperature')) events.push(temperature(quantity('Temperature')));
  return events.length > 0 ? events : activity('Medical');
}

const TYPES = {
  breastfeed: (cells) => nursing(sidesOf(cells)),
  bottlefeed: readBottle,
  combofeed: (cells) => nursing({ ...sidesOf(cells), topUp: readBottle(cells) }),
  sleep: () => sleep(),
  diaper: ({ text }) => diaper(...['Type', 'Detail', 'Dirty Color', 'Dirty Texture'].map(text)),
  growth: ({ quantity }) =>
    growth({
      weight_kg: quantity('Weight'),
      height_cm: quantity('Height'),
      head_cm: quantity('Head Size'),
    }),
  pump: ({ quantity }) =>
    pump({
      total: quantity('Total Volume'),
      left: quantity('Left Volume'),
      right: quantity('Right Volume'),
    }),
  solidfeed: ({ text, all }) =>
    solids(text('Food'), '', ...all().filter((cell) => cell !== text('Food'))),
  medical: readMedical,
  routine: ({ text }) => activity(text('Routine') || 'Routine'),
  profile: ({ text }) => ({ baby: { birth_date: text('Birth Date'), sex: keyword(text('Sex')) } }),
};

/** A spreadsheet rounds the epoch to 1.78998E+12. The local time and its zone then say the same. */
function timeUnder(row, heading) {
  const [epoch, local] = [row.text(`${heading} (Epoch)`), row.text(heading)];
  const isExact = /^\d{10}(\d{3})?$/.test(epoch) && !/^\d{6}0{7}$/.test(epoch);
  return isExact ? epoch : local || epoch;
}

function read(row) {
  const type = row.text('Type');
  const cells = cellsOf(row, type);
  const events = lookUp(TYPES, type)?.(cells) ?? activity(type, ...cells.all());
  return [events].flat().map((event, at) => ({
    // A measurement is of a day, which the epoch does not tell.
    start:
      (event.group === 'growth' && row.text('Start Date/time')) ||
      timeUnder(row, 'Start Date/time'),
    end: timeUnder(row, `[${type}] End Date/time`),
    length: cells.seconds('Duration'),
    timeZone: row.text('Time Zone'),
    note: at === 0 ? row.text('Note') : '',
    author: row.text('Created By Caregiver'),
    child: row.text('Profile Name'),
    key: row.text('_activityKey') || undefined,
    ...event,
    // The key says which event it is, even after its milk or food was corrected.
    name: String(at),
  }));
}

export default { name: 'Nara', layouts: [{ needs: ['Type', 'Start Date/time'], read }] };
