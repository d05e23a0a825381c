import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useUndoTap from '../../hooks/useUndoTap';
import { describeSaved } from '../../i18n/describeSaved';
import Chip from '../Chip';
import Notice from '../Notice';

/** Says what the form before this one stored. A toast would cover the way to the next. */
export default function SavedNotice(saved) {
  const { t } = useTranslation();
  const format = useFormat();
  const undo = useUndoTap();
  const [isUndone, setUndone] = useState(false);
  if (isUndone) return null;

  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      isBrief
      testID="saved"
      message={describeSaved(saved, t, format)}
    >
      {saved.tap && (
        <Chip
          label={t('common.undo')}
          testID="saved-undo"
          onPress={async () => setUndone(await undo(saved.tap))}
        />
      )}
    </Notice>
  );
}
