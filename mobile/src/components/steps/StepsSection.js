import { useTranslation } from 'react-i18next';
import { dayOf } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useSteps from '../../hooks/useSteps';
import useUndoStep from '../../hooks/useUndoStep';
import { describeBrought } from '../../i18n/describeBrought';
import BusyRow from '../BusyRow';
import Section from '../Section';

/** The merges and imports of the last 30 days, each with its Undo. Most days, nothing. */
export default function StepsSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const steps = useSteps();
  const undo = useUndoStep();
  if (steps.length === 0) return null;

  function detailOf({ name, taken_at, brought }) {
    const when = [name, format.dayAndTime(taken_at, today)].filter(Boolean).join(' · ');
    return `${when}\n${describeBrought(brought, t, format) || t('steps.nothingNew')}`;
  }

  return (
    <Section title={t('steps.title')}>
      {steps.map((step) => (
        <BusyRow
          key={step.id}
          icon="arrow-undo-outline"
          title={t(`steps.undo.${step.how}`)}
          detail={detailOf(step)}
          testID={step.how === 'merged' ? 'undo-merge' : 'undo-import'}
          busy={undo.isPending && undo.variables.id === step.id}
          onPress={() => undo.run(step)}
        />
      ))}
    </Section>
  );
}
