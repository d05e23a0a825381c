import { useTranslation } from 'react-i18next';
import useUndoMerge from '../../hooks/account/useUndoMerge';
import Chip from '../Chip';

export default function UndoMergeChip() {
  const { t } = useTranslation();
  const { counts, start, isPending } = useUndoMerge();
  if (!counts) return null;
  return (
    <Chip label={t('common.undo')} testID="undo-merged" disabled={isPending} onPress={start} />
  );
}
