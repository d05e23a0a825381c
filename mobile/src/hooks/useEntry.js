import { ENTRY_TYPES, timeOrderedId } from '@baby-log/core';
import { useState } from 'react';
import { newId } from '../db/edits';
import { openEntry } from '../db/openEntry';
import { copyAsDraft, draftEntry } from '../domain/entryForm';
import useLogQuery from './useLogQuery';

const nextId = () => timeOrderedId(newId(), Date.now());

function queryFor({ id, type, start }) {
  const isAdding = !id && ENTRY_TYPES.includes(type);
  const wanted = { id: id ?? nextId(), spareId: nextId() };
  // In a link, the start is text, and may be anything.
  let draft = isAdding ? draftEntry(wanted.id, type, Date.parse(start) || Date.now()) : undefined;
  let wasStored = false;

  return async (sql) => {
    const found = await openEntry(sql, { ...wanted, draft }, Date.now());
    // Should the phone change logs under the editor, the form stays, and is for a new entry.
    if (found.entry && !found.isNew) {
      draft = copyAsDraft(wanted.spareId, found.entry);
      wasStored = true;
    }
    return { ...found, isGone: wasStored && found.isNew };
  };
}

/** `openEntry` for what the screen opens on, kept current. An entry that has left the log `isGone`. */
export default function useEntry(opening) {
  const [query] = useState(() => queryFor(opening));
  return useLogQuery(query);
}
