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
  withIdOf,
} from '../drafts.js';
import { lacksUnit } from '../quantities.js';
import { keyword } from '../words.js';

const totalLength = (row) => row.quantity('Total Duration', 'min') || row.quantity('Total', 'min');

const readNursing = (row) => ({
  ...nursing({
    left: row.quantity('Left duration', 'min'),
    right: row.quantity('Right duration', 'min'),
    first: sideIn(row.text('Start Side')),
  }),
  length: totalLength(row),
});

const readPump = (row) => ({
  ...pump({
    total: row.quantity('Total amount'),
    left: row.quantity('Left amount'),
    right: row.quantity('Right amount'),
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

/** An amount's unit is in a column with no heading. */
const amountIn = (row) =>
  row.quantity(
    'Amount',
    row.textsUnder((heading) => heading.trim() === '').find((cell) => !lacksUnit(cell)),
  );

const readMedicine = (row, heading) => medicine(row.text(heading), amountIn(row));

// By the column that marks its file.
const OTHER_KINDS = {
  'Medication name': readMedicine,
  Supplement: readMedicine,
  Food: (row) => solids(row.text('Food'), amountIn(row)),
  Temperature: (row) => temperature(row.quantity('Temperature')),
  'Other activity': (row) => activity(row.text('Other activity')),
};

/** A file of a kind that has no such column, such as Kid_milestone.csv, is named after it. */
function readOther(row, fileName) {
  const named = activity(
    fileName.replace(`${row.text('Baby')}_`, '').replace(/( ?\(\d+\))?\.\w+$/, ''),
    ...row.textsUnder((heading) => !COMMON.includes(keyword(heading))),
  );
  const heading = Object.keys(OTHER_KINDS).find((each) => row.has(each));
  return {
    ...(heading ? withIdOf(named, OTHER_KINDS[heading](row, heading)) : named),
    length: row.quantity('Duration', 'min'),
  };
}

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
    ...Object.keys(OTHER_KINDS).map((heading) => layout(['Baby', heading], readOther)),
    layout(['Baby', 'Amount'], unlessOtherKind(readBottle)),
    layout(['Baby', 'Duration'], unlessOtherKind(readSleep)),
    layout(['Baby', 'Note'], readOther),
  ],
};
