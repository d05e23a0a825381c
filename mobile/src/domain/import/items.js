import { childKey } from './children.js';
import { readDraft } from './records.js';
import { partOf } from './steps.js';
import { remembering } from './words.js';

const ONLY_CHILD = { isFirst: true };

/**
 * Reads a `Source`, given the parent's `answers` to its questions and the `destinations` of
 * `placeChildren`. Each row is handed on as it is
 * read, to `onItem(item)` or to `onLeftOut(reason, { file, row, value })`, and nothing is kept.
 * An item is an `Item` with its `file` and its `row` there.
 *
 * `describeSleep(minutes)` words a sleep that is too long to be one here.
 */
export async function readItems(source, answers, options, { onItem, onLeftOut }) {
  const { now, pause, describeSleep } = options;
  const { files } = source;
  const { destinations } = answers;
  // What a row of totals has in the child's column has no destination, and the row no time.
  const childNamed = remembering((name) =>
    destinations ? destinations.get(childKey(name)) : ONLY_CHILD,
  );

  for (const [at, file] of files.entries()) {
    const order = file.order ?? answers.order;
    const context = { app: file.app, order, childNamed, units: answers, now, describeSleep };
    function onRow(drafts, row) {
      for (const draft of drafts) {
        const { items = [], leftOut } = readDraft(draft, context);
        if (leftOut) onLeftOut(leftOut.reason, { file: file.name, row, value: leftOut.value });
        for (const item of items) onItem(Object.assign(item, { file, row }));
      }
    }
    await file.forEachRow(onRow, partOf(pause, at / files.length, (at + 1) / files.length));
  }
}
