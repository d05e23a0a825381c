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
  withIdOf,
} from '../drafts.js';
import { readLength } from '../quantities.js';
import { refusePast } from '../refusal.js';
import { keyword, tidyCell } from '../words.js';

// Not a table: a record is a line of times, then lines of "key: value", then a line of = signs.

const SEPARATOR = /^ *={10,} *$/m;
const TYPE_LINE = /^ *(type|기록 ?종류) ?:/im;
const MEMO = /^ *(?:memo|메모) ?:/im;
const CHUNK_CHARACTERS = 100_000;

// The key says (ml) whatever the unit. The true one follows the value: "4.5 (fl_oz)".
const asQuantity = (value) => value.replace(/[()_]/g, '');
const isLength = (value) => readLength(asQuantity(value)) >= 0;

/**
 * A record's lines. `take(pattern, fits)` removes the one whose key matches and whose value `fits`,
 * and gives that value.
 */
function linesOf(texts) {
  const lines = texts.map((text) => {
    const [key, ...value] = text.split(/[:：]/);
    return { text, key: keyword(key), value: value.join(':').trim() };
  });
  function takeLine(test) {
    const at = lines.findIndex(test);
    return at < 0 ? undefined : lines.splice(at, 1)[0];
  }
  const take = (pattern, fits = () => true) =>
    takeLine(({ key, value }) => pattern.test(key) && fits(value))?.value ?? '';
  return {
    take,
    takeLine,
    quantity: (pattern, fits) => asQuantity(take(pattern, fits)),
    rest: () => lines.map(({ text }) => text.replace(NO_VALUE, '')),
  };
}

const TOTAL = /totalamount|총양/;
const NO_VALUE = /: None \(None\)$/;

// Each side can have a line for its time and one for its amount, which only their values tell apart.
const sidesIn = (quantity, fits) => ({
  left: quantity(/left|왼/, fits),
  right: quantity(/right|오른/, fits),
});

function readNursing({ take, quantity }, type) {
  const sides = sidesIn(quantity, isLength);
  const said = `${type} ${take(/방향$/)}`.trim();
  const isBoth = /both|양쪽/i.test(said) && !sides.left && !sides.right;
  return nursing({ ...sides, last: sideIn(said) }, isBoth ? said : '');
}

const readPump = ({ quantity }) =>
  pump({ total: quantity(TOTAL), ...sidesIn(quantity, (value) => !isLength(value)) });

/** In English the foods are a key with no value: "Pear, Rice: None (None)". */
function readSolids({ take, takeLine, quantity }) {
  const [named, amount] = [take(/^이유식종류$/), quantity(TOTAL, (value) => /\d/.test(value))];
  const food = named || takeLine(({ text, key }) => NO_VALUE.test(text) && !TOTAL.test(key))?.text;
  return withIdOf(solids(named), solids(food?.replace(NO_VALUE, '') ?? '', amount));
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
  [/^(pumping|유축)$/, readPump],
  [/^(babyfood|이유식)$/, readSolids],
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

const lineEndsIn = (text) => text.split('\n').length - 1;

/** As `readRows` of a table. A record's number is that of its first line. */
async function readRecords({ name, text }, onRecord, pause) {
  const separators = new RegExp(SEPARATOR, 'gm');
  let [line, from, pausedAt] = [1, 0, 0];
  while (from < text.length) {
    const { index: to = text.length, 0: separator = '' } = separators.exec(text) ?? {};
    refusePast('rowCharacters', to - from, { name, row: line });
    const record = text.slice(from, to).replace(/\r\n?/g, '\n');
    onRecord(record.trim() ? record : null, line + lineEndsIn(/^\s*/.exec(record)[0]));
    line += lineEndsIn(record);
    from = to + separator.length;
    if (from - pausedAt > CHUNK_CHARACTERS) await pause((pausedAt = from) / text.length);
  }
}

export default {
  name: 'BabyTime',
  recognises: (start) => SEPARATOR.test(start) && TYPE_LINE.test(start),
  readRecords,
  read,
};
