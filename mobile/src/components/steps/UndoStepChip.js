import { useTranslation } from 'react-i18next';
import useSteps from '../../hooks/useSteps';
import useUndoStep from '../../hooks/useUndoStep';
import Chip from '../Chip';

/** Undo on the notice of the merge or import with this `id`, for as long as it can be undone. */
export default function UndoStepChip({ id }) {
  const { t } = useTranslation();
  const step = useSteps().find((each) => each.id === id);
  const { run, isPending } = useUndoStep();
  if (!step) return null;
  return (
    <Chip
      label={t('common.undo')}
      testID={`undo-${step.how}`}
      disabled={isPending}
      onPress={() => run(step)}
    />
  );
}
