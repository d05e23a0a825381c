import { useTranslation } from 'react-i18next';
import useFormat from './useFormat';

/** The words for a form's inputs and times, by their names. */
export default function useEntryWords({ inputs, description }) {
  const { t } = useTranslation();
  const format = useFormat();
  const inputNamed = (name) => inputs.find((input) => input.name === name);
  const errorOf = (name, code) => format.error(code, inputNamed(name)?.field);

  function labelOf(name) {
    if (name === 'kind') return t('entry.kind');
    const isSleepStart = name === 'started_at' && !description.endIsLength;
    return t(isSleepStart ? 'entry.start' : `entry.fields.${inputNamed(name)?.label ?? name}`);
  }

  function refusalOf({ errors, isHeldBack }) {
    const reasons = Object.entries(errors).map(([name, code]) =>
      t('entry.refused', { field: labelOf(name), reason: errorOf(name, code) }),
    );
    return [...reasons, t(isHeldBack ? 'entry.notAdded' : 'entry.restIsSaved')].join('\n\n');
  }

  return { labelOf, errorOf, refusalOf };
}
