import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { crossedFields, followUntouched } from '../domain/sharedForm';
import { ask } from '../stores/dialog';
import resolverFor from './resolverFor';

const KEEP_TYPING = {
  keepDirty: true,
  keepDirtyValues: true,
  keepErrors: true,
  keepIsSubmitted: true,
};

/**
 * A react-hook-form over a record that the partner may change while it is open. `live` is what its
 * boxes would hold if it opened now, and `read(typed, seen, now)` gives `{ values, errors }`.
 * `boxesOf(field)` names the boxes of a field that has several.
 */
export default function useSharedForm(live, read, boxesOf) {
  const { t } = useTranslation();
  const [{ followed, seen }, setShown] = useState({ followed: live, seen: live });
  const form = useForm({
    defaultValues: live,
    values: seen,
    resetOptions: KEEP_TYPING,
    resolver: resolverFor((typed, now) => read(typed, seen, now)),
  });
  const { dirtyFields } = form.formState;
  const forms = () => ({ seen, live, typed: form.getValues() });

  if (Object.keys(live).some((box) => live[box] !== followed[box]))
    setShown({ followed: live, seen: followUntouched(forms(), boxesOf) });

  /**
   * Asks before `changes` replace a value that arrived after the parent began on its field.
   * `describe(field)` gives its `[label, value]`. Resolves with the changes to save, or with nothing.
   */
  async function agreeOn(changes, describe) {
    const crossed = crossedFields(Object.keys(changes), forms(), boxesOf);
    if (crossed.length === 0) return changes;
    const answer = await ask({
      icon: 'swap-horizontal',
      title: t('crossed.title'),
      message: t('crossed.message'),
      points: crossed
        .map(describe)
        .map(([label, value]) => t('crossed.value', { label, value: value || t('crossed.empty') })),
      choices: [
        { id: 'keep-other', label: t('crossed.keep') },
        { id: 'save-mine', label: t('crossed.replace'), variant: 'outline' },
      ],
      cancelLabel: t('common.keepEditing'),
    });
    const isAgreed = ([field]) => answer === 'save-mine' || !crossed.includes(field);
    return answer && Object.fromEntries(Object.entries(changes).filter(isAgreed));
  }

  /** Drops what was typed, so that every field follows the record again. */
  function release() {
    setShown({ followed: live, seen: live });
    form.reset(live, { keepDirty: false, keepDirtyValues: false, keepErrors: false });
  }

  return { form, release, isDirty: Object.keys(dirtyFields).length > 0, agreeOn };
}
