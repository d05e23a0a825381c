// Few enough that a slow phone draws a frame between two batches.
const BATCH = 1000;

/** Calls `work(batch)` for each part of `list` in turn, and awaits `pause(fraction)` after it. */
export async function inBatches(list, pause, work, size = BATCH) {
  for (let start = 0; start < list.length; start += size) {
    await work(list.slice(start, start + size));
    await pause(Math.min(1, (start + size) / list.length));
  }
}

/** The `pause` for the part of a job that runs `from` one fraction of it `to` another. */
export const partOf = (pause, from, to) => (fraction) => pause(from + (to - from) * fraction);
