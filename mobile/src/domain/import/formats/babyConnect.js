import {
  activity,
  bottle,
  diaper,
  growth,
  medicine,
  nursing,
  pump,
  sleep,
  solids,
  temperature,
  withIdOf,
} from '../drafts.js';
import { withUnit } from '../quantities.js';
import { keyword, lookUp, plainText } from '../words.js';

// Much is only in the sentence under Text: the child, a bottle's unit, a nursing's sides, a food.

function readBottle(row, { text, extra }) {
  const [, unit] = /\d ?(oz|ml)\b/.exec(plainText(text)) ?? [];
  // Beside Formula, the app's word for breast milk is just Milk.
  return bottle(keyword(extra) === 'milk' ? 'Breast milk' : extra, row.quantity('Quantity', unit));
}

function readNursing(row, { text }) {
  const timed = [...plainText(text).matchAll(/[(,] ?(\d[\w ]{0,12}?) (left|right)/g)];
  const sides = Object.fromEntries(timed.map(([, length, side]) => [side, length]));
  return nursing({ ...sides, last: timed.at(-1)?.[2] });
}

const withoutLength = (text) => text.replace(/ ?\([\dhmin ]+\)$/, '');
const after = (verb, text) => withoutLength(text).split(verb)[1]?.trim() ?? '';
const measure =
  (field) =>
  (row, { extra }) =>
    growth({ [field]: row.quantity('Quantity', extra) });

/** "Syrup: 0.5 tsp" as its name and its amount. */
const nameAndAmount = (text) => text.split(/: (?=[\d.,]+[^:]*$)/);

function readSolid(row, { text }) {
  const eaten = after(' ate ', text) || text;
  return withIdOf(solids(eaten), solids(...nameAndAmount(eaten)));
}

/** A dry diaper is Wet under Extra data. Its size and any leak follow the sentence, in brackets. */
function readDiaper(row, { text, extra }) {
  if (!extra) return diaper(text);
  return diaper(/ a dry diaper/i.test(text) ? 'Dry' : extra, /\(([^()]*)\)$/.exec(text)?.[1]);
}

// Their sentences begin with the child's name.
const ACTIVITIES = {
  sleep: (row, { text }) => sleep(after(' slept', text)),
  bottle: readBottle,
  nursing: readNursing,
  solid: readSolid,
  diaper: readDiaper,
  weight: measure('weight_kg'),
  height: measure('height_cm'),
  headsize: measure('head_cm'),
};

/** "70 ml Expressed (40L, 30R) (15m)" */
function readExpressed(row, { text, extra }) {
  const unit = extra || /\d ?(oz|ml)\b/.exec(plainText(text))?.[1];
  const [left, right] = [/[( ]([\d.]+) ?L[,)]/, /[( ]([\d.]+) ?R[,)]/].map((side) =>
    withUnit(side.exec(text)?.[1] ?? '', unit),
  );
  return pump({ total: row.quantity('Quantity', unit), left, right });
}

function readMedicine(row, { text, extra }) {
  const [name, dose] = nameAndAmount(text);
  return medicine(name, row.quantity('Quantity', extra) || dose);
}

const readTemperature = (row, { text, extra }) =>
  row.text('Quantity') ? temperature(row.quantity('Quantity', extra)) : temperature('', text);

const CARE = {
  expressed: readExpressed,
  pumping: readExpressed,
  medicine: readMedicine,
  temperature: readTemperature,
};

function readOther(row, cells) {
  const { text, extra } = cells;
  const label = row.text('Activity');
  const words = [withoutLength(text), row.quantity('Quantity'), extra];
  const isTummyTime = /tummy time/i.test(text);
  const [, done] = (keyword(label) === 'activity' && /(tummy time|\bbath\b)/i.exec(text)) || [];
  const event =
    lookUp(CARE, label)?.(row, cells) ?? (done ? activity(done) : activity(label, ...words));
  return withIdOf(activity(isTummyTime ? 'Tummy time' : label), event);
}

const CHILD = /^(.{1,40}?)(?: slept| drank| nursed| ate | had a|(?:'s)? (?:weight|height|head))/;

function read(row) {
  const readKnown = lookUp(ACTIVITIES, row.text('Activity'));
  const cells = { text: row.text('Text').replace(/\s/g, ' '), extra: row.text('Extra data') };
  return {
    start: row.text('Date and Time') || row.text('Start Time'),
    end: row.text('End Time'),
    length: row.quantity('Duration', 'min'),
    note: row.text('Notes'),
    author: row.text('Caregiver'),
    // Any other row's sentence can be the parent's own, and need not begin with a name.
    child: row.has('Child Name')
      ? row.text('Child Name')
      : readKnown && CHILD.exec(cells.text)?.[1],
    ...(readKnown ?? readOther)(row, cells),
  };
}

export default {
  name: 'Baby Connect',
  layouts: ['Date and Time', 'Start Time'].map((start) => ({
    needs: [start, 'Activity', 'Quantity', 'Extra data'],
    read,
  })),
};
