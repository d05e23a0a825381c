export {
  DUPLICATE_WINDOW_MS,
  spelling,
  inOrder,
  areAlike,
  isCombined,
  disagreements,
  yieldsFor,
  combinedEntry,
  withPairsCombined,
  shareChanges,
} from '@baby-log/core';
