import {
  activity,
  bottle,
  diaper,
  medicine,
  nursing,
  pump,
  sideIn,
  sleep,
  solids,
  temperature,
} from '../drafts.js';
import { keyword, tidyCell } from '../words.js';

// Not a table: a record is a line of times, then lines of "key: value", then a line of = signs.

const SEPARATOR = /^ *={10,} *$/m;
const TYPE_LINE = /^ *(type|기록 ?종류) ?:/im;
const MEMO = /^ *(?:memo|메모) ?:/im;

/** A record's lines. `take(pattern)` removes the one whose key matches, and gives its value. */
function linesOf(texts) {
  const lines = texts.map((text) => {
    const [key, ...value] = text.split(/[:：]/);
    return { text, key: keyword(key), value: value.join(':').trim() };
  });
  function take(pattern) {
    const at = lines.findIndex(({ key }) => pattern.test(key));
    return at < 0 ? '' : lines.splice(at, 1)[0].value;
  }
  return {
    take,
    // The key says (ml) whatever the unit. The true one follows the value: "4.5 (fl_oz)".
    quantity: (pattern) => take(pattern).replace(/[()_]/g, ''),
    rest: () => lines.map(({ text }) => text.replace(/: None \(None\)$/, '')),
  };
}

const TOTAL = /totalamount|총양/;

function readNursing({ take, quantity }, type) {
  const [left, right] = [quantity(/left|왼/), quantity(/right|오른/)];
  return nursing(type, { left, right, last: sideIn(`${type} ${take(/방향$/)}`) });
}

// A diaper's type is Pee whatever was in it.
const readDiaper = ({ take }, type) =>
  diaper(take(/^(diapertype|배변형태)$/) || type.replace(/diaper|기저귀|배변/i, ''));

const TYPES = [
  [/sleep$|^nap$|잠$|^수면$/, () => sleep()],
  [/^(formula|분유)$/, ({ quantity }) => bottle('Formula', quantity(TOTAL))],
  [/^(pumpedmilk|유축수유)$/, ({ quantity }) => bottle('Breast milk', quantity(TOTAL))],
  [/^(milk|우유)$/, ({ quantity }, type) => bottle(type, quantity(TOTAL))],
  [/^(breastfeeding|모유)/, readNursing],
  [
    /^(pumping|유축)$/,
    ({ quantity }) =>
      pump({ total: quantity(TOTAL), sides: [/left|왼/, /right|오른/].map(quantity) }),
  ],
  [/^(babyfood|이유식)$/, ({ take, quantity }) => solids(take(/^이유식종류$/), quantity(TOTAL))],
  [/^(pee|poop|diaper|기저귀|배변|소변|대변)$/, readDiaper],
  [/^(medicine|투약)$/, ({ take }) => medicine(take(/^(medicinetype|약종류)$/), '')],
  [/^(temperature|열|체온)$/, ({ quantity }) => temperature(quantity(/^(temperature|체온)/))],
];

function read(record, fileName) {
  const memoAt = record.search(MEMO);
  const [head, memo] = memoAt < 0 ? [record, ''] : [record.slice(0, memoAt), record.slice(memoAt)];
  const [times = '', ...texts] = head.split('\n').map(tidyCell).filter(Boolean);
  const [start, end] = times.split('~').map(tidyCell);
  const lines = linesOf(texts);
  const type = lines.take(/^(type|기록종류)$/);
  const length = lines.quantity(/^(duration|소요시간)$/);
  const [, readEvent] = TYPES.find(([pattern]) => pattern.test(keyword(type))) ?? [];
  const event = readEvent?.(lines, type) ?? activity(type);
  return {
    start,
    end,
    length,
    note: tidyCell(memo.replace(MEMO, '')),
    child: /^activity_(.+)_\d{6}/.exec(tidyCell(fileName))?.[1],
    ...event,
    words: [...event.words, ...lines.rest()],
  };
}

/** Each record with the number of its first line. */
function recordsOf(text) {
  const records = [];
  let line = 1;
  for (const record of text.replace(/\r\n?/g, '\n').split(SEPARATOR)) {
    const blankLines = /^\s*/.exec(record)[0].split('\n').length - 1;
    if (record.trim()) records.push({ record, line: line + blankLines });
    line += record.split('\n').length - 1;
  }
  return records;
}

export default {
  name: 'BabyTime',
  recognises: (start) => SEPARATOR.test(start) && TYPE_LINE.test(start),
  recordsOf,
  read,
};
