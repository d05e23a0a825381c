import { descriptionOf, ENTRY_TYPES } from '@baby-log/core';
import { ask } from '../../stores/dialog';

/** Resolves with the type of entry that the parent wants to add, or with nothing. */
export const askForType = (t, message) =>
  ask({
    icon: 'add',
    title: t('entry.add'),
    message,
    rows: ENTRY_TYPES.map((type) => {
      const { icon, tone } = descriptionOf({ type });
      return { id: type, title: t(`types.${type}`), icon, tone, testID: `add-${type}` };
    }),
  });
