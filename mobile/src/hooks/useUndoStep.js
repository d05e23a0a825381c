import { useTranslation } from 'react-i18next';
import { previewUndo, undoStep } from '../db/undo';
import { describeUndo, namesAmong } from '../i18n/describeBrought';
import { confirm } from '../stores/dialog';
import { showToast } from '../stores/toast';
import useStep from './account/useStep';
import useFormat from './useFormat';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import usePhone from './usePhone';

/** `run(step)` says what the Undo of a merge or an import would do, asks, and then does it. */
export default function useUndoStep() {
  const { t } = useTranslation();
  const format = useFormat();
  const { db } = usePhone();
  const log = useLog();
  const write = useLogWrite();

  return useStep(async ({ id, how, children }) => {
    const undoing = await db.read((sql) => previewUndo(sql, id, Date.now()));
    const names = namesAmong(log.children, children.added, t);
    const isSure = await confirm({
      icon: 'arrow-undo-outline',
      title: t(`steps.undoTitle.${how}`),
      points: [...describeUndo(how, undoing, t, format), names && t('steps.childrenGo', { names })],
      action: t('common.undo'),
    });
    if (isSure && (await write((sql, now) => undoStep(sql, id, now)))) {
      showToast({ tone: 'success', message: t(`steps.undone.${how}`) });
    }
  });
}
