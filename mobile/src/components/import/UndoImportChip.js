import { useTranslation } from 'react-i18next';
import useUndoImport from '../../hooks/useUndoImport';
import Chip from '../Chip';

export default function UndoImportChip() {
  const { t } = useTranslation();
  const { run, isPending } = useUndoImport();
  return (
    <Chip
      label={t('common.undo')}
      testID="undo-imported"
      disabled={isPending}
      onPress={() => run()}
    />
  );
}
