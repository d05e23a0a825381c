import babyBuddy from './babyBuddy.js';
import babyConnect from './babyConnect.js';
import babyLog from './babyLog.js';
import babyTime from './babyTime.js';
import babyTracker from './babyTracker.js';
import glow from './glow.js';
import huckleberry from './huckleberry.js';
import nara from './nara.js';

/**
 * The apps whose files can be read. One that writes CSV has `layouts`, each with the columns that it
 * `needs` and a `read(row, fileName)` that gives a `Draft` or several. Any other says whether it
 * `recognises` the start of a text, and `readRecords` splits one for its own `read`.
 *
 * `name` is part of each imported record's id, so it must stay as it is.
 */
export const FORMATS = [
  babyLog,
  huckleberry,
  babyTracker,
  babyConnect,
  glow,
  babyTime,
  nara,
  babyBuddy,
];
