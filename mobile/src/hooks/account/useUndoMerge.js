import { useTranslation } from 'react-i18next';
import { readLastMerge } from '../../db/merges';
import { describeBrought } from '../../i18n/describeBrought';
import { confirm } from '../../stores/dialog';
import useFormat from '../useFormat';
import useLogQuery from '../useLogQuery';
import usePhone from '../usePhone';
import useStep from './useStep';

const readUndoable = (sql) => readLastMerge(sql, Date.now());

/** The `counts` of the last merge in words, while it can be undone, and the step that asks and does it. */
export default function useUndoMerge() {
  const { t } = useTranslation();
  const format = useFormat();
  const { account } = usePhone();
  const brought = useLogQuery(readUndoable);
  const counts = brought && describeBrought(brought, t, format);
  const step = useStep(() => account.undoMerge());

  async function start() {
    const isSure = await confirm({
      icon: 'arrow-undo-outline',
      title: t('merge.undo.title'),
      message: t('merge.undo.message', { counts }),
      action: t('common.undo'),
    });
    if (isSure) step.run();
  }
  return { counts, start, isPending: step.isPending };
}
