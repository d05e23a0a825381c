import { readDeleted, restore } from '../../src/db/deleted.js';
import { combine, duplicatesOf, keepBoth, separate, undoAnswer } from '../../src/db/duplicates.js';
import { END_OF_TIME, entriesBetween } from '../../src/db/entries.js';

/** What a parent does in Review and in Recently deleted, and what they see afterwards. */
export function answersOf(device) {
  const write = (job, ...values) => device.db.write((sql) => job(sql, ...values, device.now()));
  return {
    combine: (ids, choices = {}) => write(combine, ids, choices),
    keepBoth: (ids) => write(keepBoth, [ids]),
    undo: (answer) => write(undoAnswer, answer),
    separate: (entry) => write(separate, entry),
    restore: (id, kind = 'entries') => write(restore, kind, id),
    pairsOf: (id) => device.db.read((sql) => duplicatesOf(sql, id)),
    shown: () => device.db.read((sql) => entriesBetween(sql, 0, END_OF_TIME)),
    deleted: (count = 30) => device.db.read((sql) => readDeleted(sql, count, device.now())),
  };
}
