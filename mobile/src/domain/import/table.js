import Papa from 'papaparse';
import { withUnit } from './quantities.js';
import { ImportRefusal } from './refusal.js';
import { keyword, plainText, tidyCell } from './words.js';

// A title may stand above the header, so the header is searched for, and it tells the separator.
const SEPARATORS = [',', ';', '\t'];

const CHUNK_CHARACTERS = 100_000;

/** How many characters into a file its format must have shown itself. */
export const START_OF_FILE = 10_000;

/** Each column under its whole heading, and under that without its unit: "Amount (oz.)". */
function columnsOf(headings) {
  const columns = headings.map((heading, index) => {
    const [, name = heading, unit] = /^([^(]*)\(([^)]*)\)\s*$/.exec(plainText(heading)) ?? [];
    return { heading, name, index, unit: unit?.replace(/\.$/, '') };
  });
  // Of several under one key the last one set stays: a whole heading, and the leftmost.
  const under = (part) => columns.map((column) => [keyword(column[part]), column]).reverse();
  return new Map([...under('name'), ...under('heading')]);
}

/** Finds the first line that has all the columns that one of `layouts` `needs`, or gives nothing. */
export function findHeader(text, layouts) {
  const keyed = layouts.map((layout) => ({ layout, keys: layout.needs.map(keyword) }));
  const lines = [...text.slice(0, START_OF_FILE).matchAll(/([^\r\n]*)(\r\n|\r|\n|$)/g)];
  for (const [at, { 0: whole, 1: line, 2: end, index }] of lines.entries()) {
    for (const delimiter of SEPARATORS.filter((separator) => line.includes(separator))) {
      const [headings] = Papa.parse(line, { delimiter }).data;
      const columns = columnsOf(headings);
      const { layout } = keyed.find(({ keys }) => keys.every((key) => columns.has(key))) ?? {};
      if (!layout) continue;
      // With \n as the line end, a file that mixes it with \r\n still reads.
      const newline = end === '\r' ? end : '\n';
      const body = text.slice(index + whole.length);
      return { layout, headings, columns, delimiter, newline, body, number: at + 1 };
    }
  }
  return undefined;
}

/** One row, whose cells are asked for by heading. A missing column or cell reads as empty. */
class Row {
  constructor(table, cells) {
    this.table = table;
    this.cells = cells;
  }

  has(heading) {
    return this.table.columnOf(heading) !== undefined;
  }

  /** The cell exactly as it is written. */
  raw(heading) {
    return this.cells[this.table.columnOf(heading)?.index] ?? '';
  }

  text(heading) {
    return tidyCell(this.raw(heading));
  }

  /** A number with its unit: the cell's own, else the one given, else the heading's. */
  quantity(heading, unit) {
    const text = this.text(heading);
    const number = this.table.hasDecimalCommas ? text.replace(/(\d),(\d)/, '$1.$2') : text;
    return withUnit(number, unit || this.table.columnOf(heading)?.unit);
  }

  /** The filled cells whose headings pass `test`. */
  textsUnder(test) {
    const { headings } = this.table;
    return this.cells.filter((cell, at) => cell && test(headings[at] ?? '')).map(tidyCell);
  }
}

/**
 * Calls `onRow(row, number, hasExtraCells)` for each row under a header of `findHeader`, and awaits
 * `pause(fraction)` between chunks. Rows are numbered as a spreadsheet would.
 */
export function readRows(name, header, onRow, pause) {
  const { headings, columns, delimiter, newline, body } = header;
  const asked = new Map();
  const table = {
    headings,
    hasDecimalCommas: delimiter === ';',
    columnOf(heading) {
      if (!asked.has(heading)) asked.set(heading, columns.get(keyword(heading)));
      return asked.get(heading);
    },
  };
  const isFilled = (cell) => cell.trim() !== '';
  // Files that were joined into one repeat their header.
  const isHeader = (cells) => headings.every((heading, at) => heading === cells[at]);
  let { number } = header;

  function readChunk({ data, errors }) {
    // After a stray quote there is no telling where a row ends. One past `data` is merely cut short.
    const broken = errors.find(({ row }) => row < data.length);
    if (broken) throw new ImportRefusal('broken_quotes', { name, row: number + broken.row + 1 });
    for (const cells of data) {
      number += 1;
      cells.push(cells.pop().replace(/\r$/, ''));
      if (!cells.some(isFilled) || isHeader(cells)) continue;
      onRow(new Row(table, cells), number, cells.slice(headings.length).some(isFilled));
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse(body, {
      delimiter,
      newline,
      chunkSize: CHUNK_CHARACTERS,
      complete: resolve,
      async chunk(results, parser) {
        parser.pause();
        try {
          readChunk(results);
          await pause(results.meta.cursor / (body.length || 1));
          parser.resume();
        } catch (error) {
          reject(error);
        }
      },
    });
  });
}
