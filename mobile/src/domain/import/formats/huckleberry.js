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
import { isStated } from '../quantities.js';
import { keyword, lookUp } from '../words.js';

// "00:09R" is nine minutes on the right. A side that was not used is empty, or "Null r".
const unlessNull = (text) => (/^null/i.test(text) ? '' : text);
const sideLength = (text) => unlessNull(text).replace(/ ?[LR]$/i, '');

function readFeed({ condition, location, outcome }) {
  if (keyword(location) === 'bottle') return bottle(condition, unlessNull(outcome));
  if (keyword(location) !== 'breast') return activity('Feed', condition, location, outcome);
  const [right, left] = [condition, outcome].map(sideLength);
  return nursing({ right, left, last: (right && 'right') || (left && 'left') || undefined });
}

/** The file does not show which amount is which side's, so the note keeps the two. */
function readPump({ condition, location, outcome }) {
  const amounts = [condition, outcome].map(unlessNull);
  return pump({ total: amounts }, amounts.every(isStated) ? amounts.join(' + ') : '', location);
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
    growth({ weight_kg: condition, height_cm: location, head_cm: outcome }),
  meds: ({ condition, location, outcome }) => medicine(location, condition, outcome),
  pump: readPump,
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
