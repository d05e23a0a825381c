import { activity, bottle, diaper, growth, nursing, pump, sideIn, sleep } from '../drafts.js';
import { keyword } from '../words.js';

const totalLength = (row) => row.quantity('Total Duration', 'min') || row.quantity('Total', 'min');

const readNursing = (row) => ({
  ...nursing('Nursing', {
    left: row.quantity('Left duration', 'min'),
    right: row.quantity('Right duration', 'min'),
    first: sideIn(row.text('Start Side')),
  }),
  length: totalLength(row),
});

const readPump = (row) => ({
  ...pump({
    total: row.quantity('Total amount'),
    sides: [row.quantity('Left amount'), row.quantity('Right amount')],
  }),
  length: totalLength(row),
});

const readGrowth = (row) =>
  growth({
    weight_kg: row.quantity('Weight'),
    height_cm: row.quantity('Length'),
    head_cm: row.quantity('Head Size'),
  });

/** Formula and expressed milk have the same header, so only the file's name tells them apart. */
function readBottle(row, fileName) {
  const name = keyword(fileName);
  const content =
    (/expressed|pumped/.test(name) && 'Breast milk') || (/formula/.test(name) && 'Formula');
  return bottle(content || '', row.quantity('Amount'));
}

const COMMON = ['baby', 'time', 'note', 'durationmin', 'durationminutes'];

/** A file of some other kind, such as Kid_milestone.csv, is named after it. */
const readOther = (row, fileName) => ({
  ...activity(
    fileName.replace(`${row.text('Baby')}_`, '').replace(/( ?\(\d+\))?\.\w+$/, ''),
    ...row.textsUnder((heading) => !COMMON.includes(keyword(heading))),
  ),
  length: row.quantity('Duration', 'min'),
});

const readSleep = (row) => ({ ...sleep(), length: row.quantity('Duration', 'min') });

// A dose has an amount and play a duration too, and neither may count as a bottle or a sleep.
const OTHER_KIND =
  /(activity|medication|medicine|solids?|supplement|other|bath|tummytime|play)\d*csv$/;
const unlessOtherKind = (readEvent) => (row, fileName) =>
  (OTHER_KIND.test(keyword(fileName)) ? readOther : readEvent)(row, fileName);

const layout = (needs, readEvent) => ({
  needs: ['Time', ...needs],
  read: (row, fileName) => ({
    start: row.text('Time'),
    note: row.text('Note'),
    child: row.text('Baby'),
    ...readEvent(row, fileName),
  }),
});

export default {
  name: 'Baby Tracker',
  layouts: [
    layout(['Left duration', 'Total amount'], readPump),
    layout(['Baby', 'Left duration'], readNursing),
    layout(['Baby', 'Status'], (row) => diaper(row.text('Status'))),
    layout(['Baby', 'Weight'], readGrowth),
    layout(['Baby', 'Amount'], unlessOtherKind(readBottle)),
    layout(['Baby', 'Duration'], unlessOtherKind(readSleep)),
    layout(['Baby', 'Note'], readOther),
  ],
};
