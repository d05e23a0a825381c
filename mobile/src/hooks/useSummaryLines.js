import { useTranslation } from 'react-i18next';
import { idOfRepeat, isDose, medicineOf } from '../domain/medicine';
import { describeRepeat, nameOfMedicine } from '../i18n/describeHome';
import { useHomeMemory } from '../stores/home';
import useDoseWords from './useDoseWords';
import useFormat from './useFormat';
import useHandover from './useHandover';
import useHomePart from './useHomePart';
import useLog from './useLog';

const LINES_THAT_FIT = 5;
const DOUBT = { id: 'doses-doubt', icon: 'cloud-offline-outline', tone: 'warning' };
const HANDOVER = { id: 'handover', icon: 'swap-horizontal', tone: 'accent' };

/** The lines of Home's card, each `{ id, icon, tone, lead?, words, opens?, mostLines? }`. Most days, none. */
export default function useSummaryLines() {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId } = useLog();
  const { whenAndWho, doubt } = useDoseWords();
  const handoverIn = useHandover();
  const acknowledged = useHomeMemory((memory) => memory.acknowledged);

  // A parent who gave both doses was told so with the second.
  const isNews = (pair) =>
    !acknowledged.includes(idOfRepeat(pair)) && pair.some((dose) => dose.recorded_by !== userId);

  const repeatLine = (pair, { childId, name }, isNamed) => ({
    id: 'repeated-dose',
    icon: 'alert-circle',
    tone: 'warning',
    lead: isNamed ? name : undefined,
    words: describeRepeat(pair, t, format),
    opens: { childId, medicine: medicineOf(pair[0]) },
  });

  const medicineLine = ({ last, today }) => ({
    id: 'last-dose',
    icon: 'medkit-outline',
    tone: 'other',
    lead: nameOfMedicine(last, t),
    words: [
      ...whenAndWho(last),
      today > 0 ? t('home.medicine.today', { n: today }) : t('home.medicine.notToday'),
    ].join(' · '),
    opens: { medicine: medicineOf(last) },
  });

  return useHomePart((home) => {
    const mayNeedMedicine = home.fever.length > 0 || home.treatment.some(isDose);
    const lines = [
      // A double dose cannot wait until its child is on screen.
      ...home.children.flatMap((child) =>
        child.repeats
          .filter(isNews)
          .slice(0, 1)
          .map((pair) => repeatLine(pair, child, home.children.length > 1)),
      ),
      ...home.medicines.map(medicineLine),
      ...(doubt && mayNeedMedicine ? [{ ...DOUBT, words: doubt }] : []),
    ];
    const handover = handoverIn(home);
    if (!handover) return lines;
    // On a busy card it is cut short, so that the newest entry stays in view.
    const mostLines = Math.max(1, LINES_THAT_FIT - lines.length);
    const words = handover.ofEach.flat().join(' · ');
    return [...lines, { ...HANDOVER, lead: handover.heading, words, mostLines }];
  });
}
