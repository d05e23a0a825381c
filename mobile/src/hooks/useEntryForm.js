import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { saveEntry } from '../db/saveEntry';
import { readEntryForm } from '../domain/entryForm';
import { UNFINISHED } from '../domain/entryTimes';
import { afterStoring } from '../domain/pickedTime';
import { showToast } from '../stores/toast';
import useFormat from './useFormat';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import useNow from './useNow';

const isEmpty = (object) => Object.values(object).every((value) => value === undefined);
const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * The editor's state. The form holds only what the parent has touched, laid over the live entry, so
 * that a partner's change shows in the other fields and is never written back over.
 */
export default function useEntryForm({ entry, isNew, otherSleeps, habits }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { userId } = useLog();
  const write = useLogWrite();
  const { control, setValue, getValues } = useForm();
  const touched = useWatch({ control });
  const [wasRefused, setRefused] = useState(false);

  const context = { units: format.units, isNew, otherSleeps, usualBottle: habits.bottle, userId };
  const read = (values, now) => readEntryForm(entry, values, { ...context, now });
  const form = read(touched, useNow());
  const isDirty = !isEmpty(touched) && !isEmpty({ ...form.changes, ...form.errors });

  const inputNamed = (name) => form.inputs.find((input) => input.name === name);
  const wordError = (name, code) => format.error(code, inputNamed(name)?.field);

  function labelOf(name) {
    const isSleepStart = name === 'started_at' && !form.description.endIsLength;
    return t(isSleepStart ? 'entry.start' : `entry.fields.${inputNamed(name)?.label ?? name}`);
  }

  function wordRefusal({ errors, isHeldBack }) {
    const reasons = Object.entries(errors).map(([name, code]) =>
      t('entry.refused', { field: labelOf(name), reason: wordError(name, code) }),
    );
    return [...reasons, t(isHeldBack ? 'entry.notAdded' : 'entry.restIsSaved')].join('\n\n');
  }

  /** What is stored is the partner's to change again, unless the parent has typed on since. */
  function release(typed, errors) {
    for (const [name, value] of Object.entries(typed)) {
      if (!errors[name] && isSame(getValues(name), value)) setValue(name, afterStoring(value));
    }
  }

  /**
   * Stores all that is valid. Resolves with `true`, or with the reason why something is left.
   * `staysOpen` says that the editor is not about to close.
   */
  async function save({ staysOpen } = {}) {
    const typed = { ...getValues() };
    const latest = read(typed, Date.now());
    const { changes, errors, times, description, isHeldBack } = latest;
    const store = (sql, now) => saveEntry(sql, entry, changes, { isNew, now });
    const isToStore = !isHeldBack && (isNew || !isEmpty(changes));
    if (isToStore && !(await write(store))) return t('entry.notSaved');

    if (!isHeldBack && (staysOpen || !isEmpty(errors))) release(typed, errors);
    if (!isEmpty(errors)) {
      if (!staysOpen) setRefused(true);
      return wordRefusal(latest);
    }
    // Its row may be on another day, out of sight.
    if (isNew && !staysOpen) {
      const when = format.dayAndTime(times.started_at.instant, Date.now());
      showToast({ message: t('entry.added', { what: t(description.titleKey), when }) });
    }
    return true;
  }

  // The system may end the app at any time once it is out of view.
  const saveInBackground = useEffectEvent(
    (state) => state !== 'active' && isDirty && save({ staysOpen: true }),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveInBackground);
    return () => subscription.remove();
  }, []);

  const leave = useLeaveGuard(isDirty, save);

  /** Leaving saves what was changed. Done also adds a new entry just as it was offered. */
  async function done() {
    if (isNew && !isDirty && (await save()) !== true) return;
    if (navigation.isFocused()) navigation.goBack();
  }

  function messageOf(name) {
    const code = form.errors[name];
    const isHint = UNFINISHED.includes(code) && !wasRefused;
    return code && { [isHint ? 'hint' : 'error']: wordError(name, code) };
  }

  function set(name, value) {
    const values = { ...inputNamed(name)?.pins, [name]: value };
    for (const [each, eachValue] of Object.entries(values)) setValue(each, eachValue);
  }

  return {
    ...form,
    done,
    leave,
    set,
    /** The props of a typed or chosen input. */
    input: (name) => ({
      label: labelOf(name),
      value: inputNamed(name).value,
      onChange: (value) => set(name, value),
      ...messageOf(name),
    }),
    /** The props of the start or the end. `onPick` is given the function that adds to the pick. */
    time: (name) => ({
      label: labelOf(name),
      shown: form.times[name],
      onPick: (add) => set(name, add(getValues(name))),
      ...messageOf(name),
    }),
  };
}
