import { activity, bottle, diaper, growth, nursing, sleep, solids } from '../drafts.js';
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
  return nursing('Nursing', { ...sides, last: timed.at(-1)?.[2] });
}

const withoutLength = (text) => text.replace(/ ?\([\dhmin ]+\)$/, '');
const after = (verb, text) => withoutLength(text).split(verb)[1]?.trim() ?? '';
const measure =
  (field) =>
  (row, { extra }) =>
    growth({ [field]: row.quantity('Quantity', extra) });

const ACTIVITIES = {
  sleep: (row, { text }) => sleep(after(' slept', text)),
  bottle: readBottle,
  nursing: readNursing,
  solid: (row, { text }) => solids(after(' ate ', text) || text),
  diaper: (row, { text, extra }) => diaper(extra || text),
  weight: measure('weight_kg'),
  height: measure('height_cm'),
  headsize: measure('head_cm'),
};

function readOther(row, { text, extra }) {
  const label = /tummy time/i.test(text) ? 'Tummy time' : row.text('Activity');
  const event = activity(label, withoutLength(text), row.quantity('Quantity'), extra);
  return event.isLacked ? event : activity(label);
}

const CHILD = /^(.{1,40}?)(?: slept| drank| nursed| ate | had a|'s (?:weight|height|head))/;

function read(row) {
  const readKnown = lookUp(ACTIVITIES, row.text('Activity'));
  const cells = { text: row.text('Text').replace(/\s/g, ' '), extra: row.text('Extra data') };
  return {
    start: row.text('Date and Time'),
    end: row.text('End Time'),
    length: row.quantity('Duration', 'min'),
    note: row.text('Notes'),
    author: row.text('Caregiver'),
    // Any other row's sentence can be the parent's own, and need not begin with a name.
    child: readKnown && CHILD.exec(cells.text)?.[1],
    ...(readKnown ?? readOther)(row, cells),
  };
}

export default {
  name: 'Baby Connect',
  layouts: [{ needs: ['Date and Time', 'Activity', 'Quantity', 'Extra data'], read }],
};
