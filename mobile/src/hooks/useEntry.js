import { ENTRY_TYPES, timeOrderedId } from '@baby-log/core';
import { useCallback, useState } from 'react';
import { newId } from '../db/edits';
import { openEntry } from '../db/openEntry';
import { copyAsDraft, draftEntry } from '../domain/entryForm';
import useLogQuery from './useLogQuery';

const nextId = () => timeOrderedId(newId(), Date.now());

function readerFor({ id, type, start }) {
  const isAdding = !id && ENTRY_TYPES.includes(type);
  const wanted = { id: id ?? nextId(), spareId: nextId() };
  // In a link, the start is text, and may be anything.
  let draft = isAdding ? draftEntry(wanted.id, type, Date.parse(start) || Date.now()) : undefined;
  let firstStored;
  const usualBottles = {};

  return async function read(sql, babyId) {
    const forBaby = draft && { ...draft, baby_id: babyId ?? draft.baby_id };
    const found = await openEntry(sql, { ...wanted, draft: forBaby }, Date.now());
    const { entry, isNew, habits } = found;
    if (!entry) return found;
    if (!isNew) {
      firstStored ??= entry;
      // Should the phone change logs under the editor, the form stays, and is for a new entry.
      draft = copyAsDraft(wanted.spareId, entry);
    }
    // A bottle that the partner logs meanwhile must not change the amount on offer.
    usualBottles[entry.baby_id] ??= habits.bottle;
    return {
      ...found,
      usualBottle: usualBottles[entry.baby_id],
      isGone: isNew && Boolean(firstStored),
      hasMoved: !isNew && entry.baby_id !== firstStored.baby_id,
    };
  };
}

/**
 * `openEntry` for what the screen opens on, kept current. An entry that has left the log `isGone`, and
 * one that is now another child's `hasMoved`. `chooseChild(babyId)` says whose a new entry is.
 */
export default function useEntry(opening) {
  const [read] = useState(() => readerFor(opening));
  const [babyId, chooseChild] = useState(opening.babyId);
  const found = useLogQuery(useCallback((sql) => read(sql, babyId), [read, babyId]));
  return found && { ...found, chooseChild };
}
