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
} from '../drafts.js';
import { keyword, lookUp, plainText } from '../words.js';

/** "2.05ft.in" is decimal feet, and not feet and inches. */
function lengthIn(text) {
  const [, feet] = /^([\d.]+) ?ft\.in$/.exec(plainText(text).replace(',', '.')) ?? [];
  return feet ? `${(feet * 12).toFixed(4)} in` : text;
}

// "00:09R" is nine minutes on the right.
const sideLength = (text) => text.replace(/ ?[LR]$/i, '');

function readFeed({ condition, location, outcome }) {
  if (keyword(location) === 'bottle') return bottle(condition, outcome);
  if (keyword(location) !== 'breast') return activity('Feed', condition, location, outcome);
  const last = (/R$/i.test(condition) && 'right') || (/L$/i.test(outcome) && 'left') || undefined;
  return nursing(location, { right: sideLength(condition), left: sideLength(outcome), last });
}

// The three middle columns mean something else for each type, and so does Duration for a diaper.
const TYPES = {
  feed: readFeed,
  sleep: ({ condition, location, outcome }) => sleep(condition, location, outcome),
  diaper: ({ duration, condition, location, outcome }) => ({
    ...diaper(outcome, duration, condition, location),
    length: '',
  }),
  growth: ({ condition, location, outcome }) =>
    growth({ weight_kg: condition, height_cm: lengthIn(location), head_cm: lengthIn(outcome) }),
  meds: ({ condition, location, outcome }) => medicine(location, condition, outcome),
  pump: ({ condition, location, outcome }) => pump({ sides: [condition, outcome] }, location),
  solids: ({ condition, location, outcome }) => solids(condition, '', location, outcome),
  temp: ({ condition, location, outcome }) => temperature(condition, location, outcome),
};

function read(row) {
  const type = row.text('Type');
  const duration = row.text('Duration');
  const [condition, location, outcome] = ['Start Condition', 'Start Location', 'End Condition'].map(
    (heading) => row.quantity(heading),
  );
  const event = lookUp(TYPES, type)?.({ duration, condition, location, outcome });
  return {
    start: row.text('Start'),
    end: row.text('End'),
    length: duration,
    note: row.text('Notes'),
    author: row.text('Logged By'),
    ...(event ?? activity(type, condition, location, outcome)),
  };
}

export default {
  name: 'Huckleberry',
  layouts: [
    { needs: ['Type', 'Start', 'Start Condition', 'Start Location', 'End Condition'], read },
  ],
};
