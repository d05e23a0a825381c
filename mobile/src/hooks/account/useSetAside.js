import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { readChildren } from '../../db/children';
import { previewMerge } from '../../db/merges';
import { listSetAside } from '../../db/account/setAside';
import { mixesBirthDates, pairChildren } from '../../domain/pairing';
import { describeBrought } from '../../i18n/describeBrought';
import { namesOf } from '../../i18n/describeChildren';
import { ask, confirm } from '../../stores/dialog';
import { showToast } from '../../stores/toast';
import useExport from '../useExport';
import useFormat from '../useFormat';
import useLog from '../useLog';
import useLogQuery from '../useLogQuery';
import usePhone from '../usePhone';
import usePairingDialogs from './usePairingDialogs';
import useStanding from './useStanding';
import useStep from './useStep';

async function listWithChildren(sql) {
  const logs = await listSetAside(sql);
  for (const log of logs) log.children = await readChildren(sql, log.id);
  return logs;
}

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
  const askForPairing = usePairingDialogs();
  const { isWhole } = useStanding();
  const logs = useLogQuery(listWithChildren) ?? [];

  const wordsFor = ({ baby, children, records }) => ({
    baby: namesOf(children, t),
    born: format.date(baby.birth_date),
    records: format.count('records', records),
    current: namesOf(current.children, t),
  });

  /** Two logs of one baby are told apart by the days that they span. */
  function titleOf(log) {
    const { from, to } = log;
    if (!from) return t('setAside.name', wordsFor(log));
    const [first, last] = [from, to].map(format.monthAndDay);
    const days = isSameDay(from, to) ? first : t('merge.span', { from: first, to: last });
    return t('setAside.nameWithDays', { ...wordsFor(log), days });
  }

  async function add(log, pairing) {
    await account.mergeSetAside(log.id, { pairing });
    navigation.navigate('Home');
  }

  const actions = {
    export: (log) => exportLogs([log]),
    async merge(log) {
      const pairing = await askForPairing(log.children);
      if (pairing) await add(log, pairing);
    },
    another: (log) => add(log, { [log.baby.id]: null }),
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
    const { pairing, unsure, isOneToOne } = pairChildren(log.children, current.children);
    const isSameBaby = !mixesBirthDates(log.children, current.children, pairing);
    const asAnother = { id: 'another', label: t('merge.children.asAnother'), variant: 'outline' };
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
        ...(isOneToOne && unsure.length > 0 ? [asAnother] : []),
        { id: 'export', label: t('account.export'), variant: 'outline' },
        { id: 'delete', label: t('common.delete'), variant: 'outline' },
      ],
    });
    if (action) step.run({ action, log });
  }

  return { logs, titleOf, open, busyId: step.isPending && step.variables.log.id };
}
