import { spelling } from '@baby-log/core';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntry } from '../i18n/describeEntry';
import { ask } from '../stores/dialog';
import useFormat from './useFormat';

/** The taps on a `kind` and on a recent `medicine`. One that would take something away asks first. */
export default function useEntryChoices(form) {
  const { t } = useTranslation();
  const format = useFormat();
  // The entry can change while the question is open.
  const latest = useRef(form);
  useEffect(() => void (latest.current = form));

  async function choose(chosen, name, displaces) {
    const what = describeEntry({ entry: form.edited, isTiming: form.hasTimer }, t, format).title;
    const answer = displaces
      ? await ask({
          icon: 'copy-outline',
          title: t('entry.secondTitle', { name }),
          message: t('entry.secondMessage', { what }),
          choices: [
            { id: 'confirm', label: t('entry.addSecond') },
            { id: 'replace', label: t('entry.replace'), variant: 'outline' },
          ],
        })
      : 'replace';
    if (answer === 'confirm') await latest.current.addAnother({ type: form.entry.type, chosen });
    if (answer !== 'replace') return;
    for (const [input, value] of Object.entries(chosen)) form.set(input, value);
  }

  return {
    kind(kind) {
      const displaces = form.wouldDisplace(kind);
      // A tap on the chosen kind takes it away only if nothing goes with it.
      if (kind !== null) choose({ kind }, t(`kinds.${kind}`), displaces);
      else if (!displaces) form.set('kind', null);
    },
    medicine({ medicine_name, dose }) {
      // A name that is only half typed is being looked up.
      const named = spelling(form.edited.medicine_name ?? '');
      const chosen = { kind: 'medicine', medicine_name, dose: dose ?? '' };
      choose(chosen, medicine_name, !spelling(medicine_name).startsWith(named));
    },
  };
}
