import { MINUTE_MS } from '@baby-log/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { isDose, repeatedDose } from '../domain/medicine';

// An older dose is being corrected, not given.
const JUST_GIVEN_MS = 15 * MINUTE_MS;

const isSame = (a, b) => a.id === b.id && a.medicine_name === b.medicine_name && isDose(a);

/**
 * Calls `onRepeat(dose)` if this parent comes back to Home having just logged or named, in the
 * editor, a dose that repeats another. A chip's dose has its own toast, and never leaves Home.
 */
export default function useDoseFromEditor(entries, userId, onRepeat) {
  const shown = useRef(entries);
  const hasLeft = useRef(false);
  useFocusEffect(useCallback(() => () => (hasLeft.current = true), []));

  const compare = useEffectEvent((before) => {
    const dose = entries.find(
      (entry) =>
        isDose(entry) &&
        entry.recorded_by === userId &&
        // Combine makes no new dose, and its own Undo has to stay on screen.
        !entry.twin &&
        Date.now() - Date.parse(entry.started_at) < JUST_GIVEN_MS &&
        !before.some((known) => isSame(known, entry)),
    );
    if (dose && repeatedDose(dose, entries)) onRepeat(dose);
  });

  useEffect(() => {
    if (hasLeft.current) compare(shown.current);
    hasLeft.current = false;
    shown.current = entries;
  }, [entries]);
}
