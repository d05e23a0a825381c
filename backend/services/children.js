import { isWritten, justAfter, LIMITS, stampOf, stampRule } from '#core';
import { listCurrentMembers, updateMember } from '../models/members.js';
import { listChildren } from '../models/records.js';

// Two parents can each add the most while apart, and neither may lose what they logged.
const MOST_CHILDREN = LIMITS.children * LIMITS.members;

const DELETION = ['deleted', 'undone'];

/**
 * A record as a client gets it that knows only of the first child. One that is another child's now
 * is a deletion, with `moved_to` to tell it from a real one. The stamps beat any copy of it there.
 */
export function asFirstChilds(record, firstChild) {
  const isAway = record.baby_id !== firstChild;
  if (!record.baby_id || (!isAway && !record.field_at?.baby_id)) return record;
  const shown = isAway
    ? { deleted: true, undone: true, moved_to: record.baby_id }
    : { deleted: record.deleted, undone: record.undone ?? null, moved_to: null };
  const stamps = Object.keys(shown).map((field) => [field, record.updated_at]);
  const field_at = { ...record.field_at, ...Object.fromEntries(stamps) };
  return { ...record, ...shown, baby_id: firstChild, field_at };
}

/** Sets a field's stamp, or with none takes it away. */
function restamp(row, field, stamp) {
  const { [field]: before, ...stamps } = row.field_at ?? {};
  if (stamp) stamps[field] = stamp;
  row.field_at = Object.keys(stamps).length > 0 ? stamps : null;
}

/** Its writer was shown a deletion that never was, so what they say of that is left out. */
function keepDeletion(row, stored) {
  // Later than their own version, so that the deletion replaces it again.
  row.updated_at = justAfter(row.updated_at);
  for (const field of DELETION) {
    row[field] = stored[field] ?? null;
    restamp(row, field, isWritten(stored, field) && stampOf(stored, field));
  }
}

/**
 * Gives `place(kind, row, input, stored)`, which settles whose `row` is, for one push. That resolves
 * to `{ row }`, to `{ field, error }`, or to `{}` if there is nothing to store.
 */
export function createPlacer(trx, seat, { children: knowsChildren }) {
  const firstChild = seat.baby_id;
  let children;
  const readChildren = async () =>
    (children ??= new Map((await listChildren(trx, seat)).map((c) => [c.id.toLowerCase(), c])));
  const findChildId = async (id) =>
    id === firstChild ? id : (await readChildren()).get(id.toLowerCase())?.id;

  async function placeChild(row, stored) {
    if (row.id === firstChild) return { row };
    if (!knowsChildren) return { field: 'id', error: 'unknown_baby' };
    const all = await readChildren();
    const isOneMore = !row.deleted && (!stored || stored.deleted);
    if (isOneMore && [...all.values()].filter((child) => !child.deleted).length >= MOST_CHILDREN)
      return { field: 'id', error: 'too_many_children' };
    all.set(row.id.toLowerCase(), row);
    return { row };
  }

  async function placeRecord({ moved_to, ...row }, input, stored) {
    restamp(row, 'moved_to');
    const isAway = stored && stored.baby_id !== firstChild;
    // A copy of what `asFirstChilds` made, sent to a server that a restore took to before the move.
    if (moved_to && !isAway) return {};
    if (isAway && (moved_to || !knowsChildren)) keepDeletion(row, stored);

    const movedAt = input.field_at?.baby_id && stampRule.safeParse(input.field_at.baby_id).data;
    const storedAt = stored?.field_at?.baby_id ?? '';
    const hasSay = knowsChildren && row.baby_id && (!stored || (movedAt && movedAt >= storedAt));
    row.baby_id = hasSay ? await findChildId(row.baby_id) : (stored?.baby_id ?? firstChild);
    restamp(row, 'baby_id', hasSay ? movedAt : storedAt);
    return row.baby_id ? { row } : { field: 'baby_id', error: 'unknown_baby' };
  }

  return (kind, row, input, stored) =>
    kind === 'babies' ? placeChild(row, stored) : placeRecord(row, input, stored);
}

/** Remembers whether a member has a phone that shows every child. That takes two writes at most. */
export async function noteReader({ db, log }, seat, user_id, knowsChildren) {
  const knows_children = knowsChildren ? 1 : 0;
  if (seat.knows_children !== null && seat.knows_children >= knows_children) return;
  // A log on a full disk can still be read.
  await updateMember(db, { ...seat, user_id }, { knows_children }).catch((err) =>
    log.warn({ err }, "Could not note a phone's version"),
  );
}

/** Whether the log has further children that none of the other parent's phones can show. */
export const isPartnerBehind = async (db, seat, userId) =>
  seat.children > 1 &&
  (await listCurrentMembers(db, seat.household_id)).some(
    (member) => member.user_id !== userId && member.knows_children === 0,
  );
