import { useTranslation } from 'react-i18next';
import { undoImport } from '../db/imports';
import { confirm } from '../stores/dialog';
import { showToast } from '../stores/toast';
import useStep from './account/useStep';
import useLogWrite from './useLogWrite';

/** The step that asks, and then takes the last import back. */
export default function useUndoImport() {
  const { t } = useTranslation();
  const write = useLogWrite();
  return useStep(async () => {
    const isSure = await confirm({
      title: t('import.undoTitle'),
      message: t('import.undoMessage'),
      action: t('common.undo'),
    });
    if (isSure && (await write(undoImport))) {
      showToast({ tone: 'success', message: t('import.undone') });
    }
  });
}
