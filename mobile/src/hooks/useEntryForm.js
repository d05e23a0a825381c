import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { readEntryForm, touch, wouldDisplace } from '../domain/entryForm';
import { UNFINISHED } from '../domain/entryTimes';
import { afterStoring } from '../domain/pickedTime';
import useEntrySaving from './useEntrySaving';
import useEntryWords from './useEntryWords';
import useFormat from './useFormat';
import useLog from './useLog';
import useNow from './useNow';

const isEmpty = (object) => Object.values(object).every((value) => value === undefined);
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * The editor's state. The form holds only what the parent has touched, laid over the live entry, so
 * that a partner's change shows in the other fields and is never written back over. It starts with
 * what its `opening` has `chosen`. `onNext(opening)` puts another form in its place.
 */
export default function useEntryForm(found, opening, onNext) {
  const { entry: live, habits, hasMoved, chooseChild, ...known } = found;
  const { units } = useFormat();
  const { userId } = useLog();
  const { control, setValue, getValues } = useForm({ defaultValues: opening.chosen });
  const touched = useWatch({ control });
  const [wasRefused, setRefused] = useState(false);

  const contextAt = (now) => ({ ...known, units, userId, now });
  const form = readEntryForm(live, touched, contextAt(useNow()));
  const words = useEntryWords(form);
  const startPick = () => getValues('started_at') ?? { isDated: Boolean(opening.isDated) };

  /** What is stored is the partner's to change again, unless the parent has typed on since. */
  function release(typed, errors) {
    for (const [name, value] of Object.entries(typed)) {
      if (!errors[name] && isSame(getValues(name), value)) setValue(name, afterStoring(value));
    }
    setValue('seen', undefined);
  }

  const saving = useEntrySaving({
    isDirty: !isEmpty(touched) && (form.isSecond || !isEmpty({ ...form.changes, ...form.errors })),
    others: habits.others,
    refusalOf: words.refusalOf,
    onRefused: () => setRefused(true),
    onNext: (next) => onNext({ ...next, isDated: startPick().isDated }),
    readNow() {
      const typed = { ...getValues() };
      const latest = readEntryForm(live, typed, contextAt(Date.now()));
      return { ...latest, release: () => release(typed, latest.errors) };
    },
  });

  function messageOf(name) {
    const code = form.errors[name];
    const isHint = UNFINISHED.includes(code) && !wasRefused;
    return code && { [isHint ? 'hint' : 'error']: words.errorOf(name, code) };
  }

  function set(name, value) {
    const values = touch(form, getValues(), name, value);
    for (const [each, eachValue] of Object.entries(values)) setValue(each, eachValue);
  }

  /** Lets go of what the parent has put in an input, so that it shows what is stored. */
  function forget(name) {
    setValue(name, undefined);
    setValue('seen', { ...getValues('seen'), [name]: undefined });
  }

  return {
    ...form,
    ...saving,
    hasMoved,
    giveTo: known.isNew ? chooseChild : saving.move,
    set,
    forget,
    labelOf: words.labelOf,
    wouldDisplace: (kind) => wouldDisplace(live, getValues(), contextAt(Date.now()), kind),
    /** The props of a typed or chosen input. */
    input: (name) => ({
      label: words.labelOf(name),
      value: form.inputs.find((input) => input.name === name).value,
      onChange: (value) => set(name, value),
      ...messageOf(name),
    }),
    /** The props of the start or the end. `onPick` is given the function that adds to the pick. */
    time: (name) => ({
      label: words.labelOf(name),
      shown: form.times[name],
      onPick: (add) => set(name, add(name === 'started_at' ? startPick() : getValues(name))),
      ...messageOf(name),
    }),
  };
}
