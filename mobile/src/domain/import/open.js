import { asText, ENCODINGS } from './encodings.js';
import { startsWith } from './files.js';
import { FORMATS } from './formats/index.js';
import { ImportRefusal } from './refusal.js';
import { findHeader, readRows } from './table.js';

/** How far into a file its format must have shown itself. */
const START_BYTES = 20_000;
const OLD_WORKBOOK_START = [0xd0, 0xcf, 0x11, 0xe0];

const LAYOUTS = FORMATS.flatMap(({ name, layouts = [] }) =>
  layouts.map((layout) => ({ ...layout, app: name })),
);

/** The app that wrote a text, told by its `start`, and how to read the whole. */
function readerOf(start) {
  const header = findHeader(start, LAYOUTS);
  if (!header) {
    const format = FORMATS.find(({ recognises }) => recognises?.(start));
    return format && { app: format.name, split: format.readRecords, read: format.read };
  }
  const { app, read } = header.layout;
  return {
    app,
    split: (file, onRow, pause) => readRows(file, header, onRow, pause),
    // Cells past the last column mean that the others have shifted, and none can be trusted.
    read: (row, name) => (row.hasExtraCells() ? { isShifted: true } : read(row, name)),
  };
}

function whyUnknown(bytes, start) {
  if (startsWith(bytes, OLD_WORKBOOK_START)) return 'spreadsheet';
  if (start.includes('\0')) return 'not_text';
  return start.trim() === '' ? 'empty' : 'unknown_format';
}

/**
 * Each of `unpack`'s files as an `ImportRefusal`, or as `{ name, app, forEachRow(onRow, pause) }`.
 * That calls `onRow(drafts, number)`, with no drafts for an empty row. It reads the bytes anew each
 * time, since a long file's drafts would not fit in a phone's memory.
 *
 * If some bytes are not UTF-8 there is a `question`, and no `files` until `answer` settles it.
 */
export function openFiles(unpacked, answer) {
  const texts = unpacked.map((file) => ({ ...file, ...asText(file) }));
  const readerIn = (encoding, { textIn }) => readerOf(textIn(encoding, START_BYTES));
  const isKnownIn = (encoding) => (text) => readerIn(encoding, text) !== undefined;

  // A photo is no reason to ask, nor is an encoding in which a file's own headings are garbled.
  const open = texts.filter((text) => text.sampleIn && ENCODINGS.some((as) => readerIn(as, text)));
  const choices = ENCODINGS.filter((encoding) => open.every(isKnownIn(encoding)));
  const question =
    open.length > 0 && choices.length > 1
      ? { name: 'encoding', choices, samples: choices.map(open[0].sampleIn) }
      : undefined;
  if (question && !answer) return { question };
  const encoding = answer ?? choices[0];

  const files = texts.map((text) => {
    const name = text.nameIn(encoding);
    const { app, split, read } = readerIn(encoding, text) ?? {};
    if (!app) {
      return new ImportRefusal(whyUnknown(text.bytes, text.textIn(encoding, START_BYTES)), {
        name,
      });
    }
    const forEachRow = (onRow, pause) =>
      split(
        { name, text: text.textIn(encoding) },
        (row, number) => onRow(row ? [read(row, name)].flat() : [], number),
        pause,
      );
    return { name, app, forEachRow };
  });
  return { question, files };
}
