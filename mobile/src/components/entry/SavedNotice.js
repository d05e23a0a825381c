import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSavedWords from '../../hooks/useSavedWords';
import useUndoTap from '../../hooks/useUndoTap';
import Chip from '../Chip';
import Notice from '../Notice';

/** Says what the form before this one stored. A toast would cover the way to the next. */
export default function SavedNotice(saved) {
  const { t } = useTranslation();
  const wordSaved = useSavedWords();
  const undo = useUndoTap();
  const [isUndone, setUndone] = useState(false);
  if (isUndone) return null;

  return (
    <Notice
      tone="success"
      icon="checkmark-circle"
      isBrief
      testID="saved"
      message={wordSaved(saved)}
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
