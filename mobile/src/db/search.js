import { LIVE_ENTRIES } from './entries.js';

// These two are spelt as in the index entries_with_words, or SQLite would not use it.
const HAS_WORDS = 'coalesce(note, medicine_name, dose, food) IS NOT NULL';
const WORDS = `replace(replace(replace(replace(replace(replace(replace(
  lower(concat_ws(' ', note, medicine_name, dose, food)), char(10), ' '),
  char(768), ''), char(769), ''), char(770), ''), char(771), ''), char(776), ''), char(807), '')`;

const WITH_WORDS = LIVE_ENTRIES.replace('entries', 'entries INDEXED BY entries_with_words');

const joined = (conditions, between) => ({
  text: `(${conditions.map(({ text }) => text).join(between)})`,
  params: conditions.flatMap(({ params }) => params),
});

const has = (values) =>
  joined(
    Object.entries(values).map(([column, value]) => ({ text: `${column} = ?`, params: [value] })),
    ' AND ',
  );

function holds({ spellings, ignoresSpaces, sorts }) {
  const text = ignoresSpaces ? `replace(${WORDS}, ' ', '')` : WORDS;
  const spelt = spellings.map(({ rough, exact }) => ({
    text: `(${WORDS} LIKE ? AND ${text} GLOB ?)`,
    params: [rough, exact],
  }));
  return joined([...spelt, ...sorts.map(has)], ' OR ');
}

/**
 * The sources (see history.js) of entries that hold all the `words` of `searchWords`: an index of all
 * typed text and, if every word can also name a sort of entry, the entries of the first word's sorts.
 */
export function searchSources(words) {
  const holdsAll = joined(words.map(holds), ' AND ');
  const sorts = words.every((word) => word.sorts.length > 0) ? words[0].sorts : [];
  const source = (entries, condition) => {
    const { text, params } = joined([condition, holdsAll], ' AND ');
    return { from: `${entries} AND ${text}`, params };
  };
  return [
    source(WITH_WORDS, { text: HAS_WORDS, params: [] }),
    ...sorts.map((sort) => source(LIVE_ENTRIES, has(sort))),
  ];
}
