import { chipForSibling } from '../domain/chips.js';
import { pressChip } from './chips.js';
import { moveEntry } from './moveEntry.js';
import { forChild } from './rows.js';
import { endSleep, logEntry, startSleep, undoTap } from './taps.js';

// One tap can be for several children. It then has, under `also`, a tap for each of the others by id.

function tapAlike(sql, { bare, entries: [{ ended_at, ended_by }] }, now) {
  if (!bare) return endSleep(sql, ended_by, now, Date.parse(ended_at));
  if (bare.type === 'sleep') return startSleep(sql, now);
  return logEntry(sql, bare.type, now, Date.parse(bare.started_at));
}

/** Does for another child what a tap and its chips did, or takes that back. Gives the tap anew. */
export async function toggleAlso(sql, tap, childId, now) {
  const { [childId]: made, ...also } = tap.also ?? {};
  if (made) {
    await undoTap(sql, made, now);
    return { ...tap, also };
  }
  let theirs = await tapAlike(forChild(sql, childId), tap, now);
  if (theirs.entries.length === 0) return tap;
  for (const { chip } of tap.picks ?? []) {
    theirs = await pressChip(sql, theirs, chipForSibling(chip), now);
  }
  return { ...tap, also: { ...also, [childId]: theirs } };
}

/** As `pressChip`, for every child that the tap is for. */
export async function pressChipForAll(sql, tap, chip, now) {
  const also = {};
  for (const [childId, theirs] of Object.entries(tap.also ?? {})) {
    also[childId] = theirs.bare ? await pressChip(sql, theirs, chipForSibling(chip), now) : theirs;
  }
  return { ...(await pressChip(sql, tap, chip, now)), also };
}

/** Gives the entries that a tap made to another child. Gives the tap anew. */
export async function moveTap(sql, tap, baby_id, now) {
  for (const { id } of tap.entries) await moveEntry(sql, id, baby_id, now);
  const moved = (entry) => ({ ...entry, baby_id });
  return {
    ...tap,
    bare: moved(tap.bare),
    entries: tap.entries.map(moved),
    picks: tap.picks?.map((pick) => ({ ...pick, entry: moved(pick.entry) })),
  };
}
