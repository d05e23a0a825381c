import { isOfChild } from './children.js';
import { itemsOf } from './records.js';
import { partOf } from './steps.js';

/**
 * Reads a `Source`, given the parent's `answers` to its questions. Each row is handed on as it is
 * read, to `onItem(item)` or to `onLeftOut(reason, { file, row, value })`, and nothing is kept.
 * An item is an `Item` with its `file` and its `row` there.
 *
 * `describeSleep(minutes)` words a sleep that is too long to be one here.
 */
export async function readItems(source, answers, options, { onItem, onLeftOut }) {
  const { now, pause, describeSleep } = options;
  const { files } = source;
  const isWanted = isOfChild(answers.child);

  for (const [at, file] of files.entries()) {
    const order = file.order ?? answers.order;
    const context = { app: file.app, order, isWanted, units: answers, now, describeSleep };
    function onRow(drafts, row) {
      for (const draft of drafts) {
        const { items = [], leftOut } = itemsOf(draft, context);
        if (leftOut) onLeftOut(leftOut.reason, { file: file.name, row, value: leftOut.value });
        for (const item of items) onItem(Object.assign(item, { file, row }));
      }
    }
    await file.forEachRow(onRow, partOf(pause, at / files.length, (at + 1) / files.length));
  }
}
