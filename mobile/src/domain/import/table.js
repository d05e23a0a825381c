import Papa from 'papaparse';
import { withUnit } from './quantities.js';
import { ImportRefusal, refusePast } from './refusal.js';
import { keyword, plainText, remembering, tidyCell } from './words.js';

// A title may stand above the header, so the header is searched for, and it tells the separator.
const SEPARATORS = [',', ';', '\t'];

const CHUNK_CHARACTERS = 100_000;

const isFilled = (cell) => cell.trim() !== '';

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
export function findHeader(start, layouts) {
  const keyed = layouts.map((layout) => ({ layout, keys: layout.needs.map(keyword) }));
  const lines = [...start.matchAll(/([^\r\n]*)(\r\n|\r|\n|$)/g)];
  for (const [at, { 0: whole, 1: line, 2: end, index }] of lines.entries()) {
    for (const delimiter of SEPARATORS.filter((separator) => line.includes(separator))) {
      const [headings] = Papa.parse(line, { delimiter }).data;
      const columns = columnsOf(headings);
      const { layout } = keyed.find(({ keys }) => keys.every((key) => columns.has(key))) ?? {};
      if (!layout) continue;
      // With \n as the line end, a file that mixes it with \r\n still reads.
      const newline = end === '\r' ? end : '\n';
      const length = index + whole.length;
      return { layout, headings, columns, delimiter, newline, length, number: at + 1 };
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

  hasExtraCells() {
    return this.cells.slice(this.table.headings.length).some(isFilled);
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
 * Calls `onRow(row, number)` for each row under a header of `findHeader`, with `null` for an empty
 * one, and awaits `pause(fraction)` between chunks. Rows are numbered as a spreadsheet would.
 */
export function readRows({ name, text }, header, onRow, pause) {
  const { headings, columns, delimiter, newline } = header;
  const body = text.slice(header.length);
  const table = {
    headings,
    hasDecimalCommas: delimiter === ';',
    columnOf: remembering((heading) => columns.get(keyword(heading))),
  };
  // Files that were joined into one repeat their header.
  const isHeader = (cells) => headings.every((heading, at) => heading === cells[at]);
  let { number } = header;
  let charactersFed = 0;

  function checkLengths(cells) {
    const place = { name, row: number };
    let characters = cells.length - 1;
    for (const { length } of cells) {
      refusePast('cellCharacters', length, place);
      characters += length;
    }
    refusePast('rowCharacters', characters, place);
  }

  function readChunk({ data, errors, meta }) {
    // After a stray quote there is no telling where a row ends. One past `data` is merely cut short.
    const broken = errors.find(({ row }) => row < data.length);
    if (broken) throw new ImportRefusal('broken_quotes', { name, row: number + broken.row + 1 });
    for (const cells of data) {
      number += 1;
      cells.push(cells.pop().replace(/\r$/, ''));
      checkLengths(cells);
      onRow(cells.some(isFilled) && !isHeader(cells) ? new Row(table, cells) : null, number);
    }
    // A row that is cut short is parsed again with each chunk, so its end cannot be waited for.
    charactersFed = Math.min(body.length, charactersFed + CHUNK_CHARACTERS);
    refusePast('rowCharacters', charactersFed - meta.cursor, { name, row: number + 1 });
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
