import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { previewMerge } from '../../db/merges';
import { listSetAside } from '../../db/setAside';
import { describeBrought } from '../../i18n/describeBrought';
import { ask, confirm } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import useExport from '../useExport';
import useFormat from '../useFormat';
import useLog from '../useLog';
import useLogQuery from '../useLogQuery';
import usePhone from '../usePhone';
import useStanding from './useStanding';
import useStep from './useStep';

function deleteMessageOf({ wasMerged, onServer }) {
  if (wasMerged) return 'steps.stillInLog';
  return onServer ? 'setAside.deleteMessageOnServer' : 'setAside.deleteMessage';
}

/** The `logs` that this phone keeps apart, and `open(log)`, which asks what to do with one. */
export default function useSetAside() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { db, account } = usePhone();
  const current = useLog();
  const { exportLogs } = useExport();
  const { isWhole } = useStanding();
  const logs = useLogQuery(listSetAside) ?? [];

  const wordsFor = ({ baby, records }) => ({
    baby: baby.name,
    born: format.date(baby.birth_date),
    records: format.count('records', records),
    current: current.baby.name,
  });

  /** Two logs of one baby are told apart by the days that they span. */
  function titleOf({ baby, from, to }) {
    if (!from) return t('setAside.name', { baby: baby.name });
    const [first, last] = [from, to].map(format.monthAndDay);
    const days = isSameDay(from, to) ? first : t('merge.span', { from: first, to: last });
    return t('setAside.nameWithDays', { baby: baby.name, days });
  }

  const actions = {
    export: (log) => exportLogs([log]),
    async merge(log) {
      await account.mergeSetAside(log.id);
      navigation.navigate('Home');
    },
    async delete(log) {
      const isSure = await confirm({
        icon: 'trash-outline',
        title: t('setAside.deleteTitle'),
        message: t(deleteMessageOf(log), wordsFor(log)),
        action: t('common.delete'),
      });
      if (!isSure) return;
      await account.deleteSetAside(log.id);
      showToast({ message: t('setAside.deleted') });
    },
  };
  const step = useStep(({ action, log }) => actions[action](log));

  async function open(log) {
    const isSameBaby = log.baby.birth_date === current.baby.birth_date;
    const counts =
      isWhole &&
      describeBrought(await db.read((sql) => previewMerge(sql, log.id, Date.now())), t, format);
    const action = await ask({
      icon: 'archive-outline',
      title: titleOf(log),
      message: [
        t(isSameBaby ? 'setAside.message' : 'setAside.messageOtherBaby', wordsFor(log)),
        isWhole && (counts ? t('setAside.brings', { counts }) : t('merge.nothingNew')),
      ]
        .filter(Boolean)
        .join(' '),
      choices: [
        { id: 'merge', label: t('setAside.merge'), variant: isSameBaby ? 'main' : 'outline' },
        { id: 'export', label: t('account.export'), variant: 'outline' },
        { id: 'delete', label: t('common.delete'), variant: 'outline' },
      ],
    });
    if (action) step.run({ action, log });
  }

  return { logs, titleOf, open, busyId: step.isPending && step.variables.log.id };
}
