// The spaces in "2.5 ml", "38.2 °C", "7:30 PM", "오후 7:30" and "fl oz", and those around a dot.
const INSIDE_A_PHRASE = /\d (?=°|[a-z]{1,2}\b)|오[전후] (?=\d)|\bfl (?=oz\b)| · /gi;

/** Text in which no line can break between a number and its unit, or next to a dot. */
export const keepTogether = (text) =>
  text.replace(INSIDE_A_PHRASE, (phrase) => phrase.replaceAll(' ', '\u00a0'));
