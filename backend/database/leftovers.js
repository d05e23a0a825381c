import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

// The second is the unpacked dump that a restore of version 1.1 worked from.
const UNFINISHED = /\.partial$|^replaced-.*\.sql$/;
const REPLACED = /^replaced-[^.]*(\.pgdump)?$/;

const listIn = (folder, pattern) =>
  (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => pattern.test(name))
    .map((name) => path.join(folder, name));

/** What a backup or a restore that was killed has left in a folder. */
export const listUnfinished = (folder) => listIn(folder, UNFINISHED);

/** The databases that restores have replaced. */
export const listReplaced = (dataDir) => listIn(dataDir, REPLACED);
