import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { startLog } from '../db/logs';
import { readProfile } from '../domain/profile';
import { useSettings } from '../stores/settings';
import resolverFor from './resolverFor';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';

const EMPTY = { name: '', birth_date: '', sex: null, displayName: '' };
const resolver = resolverFor(readProfile);

// The first screen and Import each show this form, and what is typed on one is there on the other.
const typed = new Map();
export const forgetTyped = () => typed.clear();

/** The form that starts a log. `fillLog(sql, now)` may add to it, in the same write. */
export default function useOnboarding(fillLog) {
  const format = useFormat();
  const write = useLogWrite();
  const { control, handleSubmit, formState, reset, setValue, subscribe } = useForm({
    defaultValues: EMPTY,
    resolver,
  });

  useFocusEffect(
    useCallback(() => {
      for (const [name, value] of typed) setValue(name, value, { shouldDirty: true });
      return subscribe({
        formState: { values: true },
        callback: ({ type, name, values }) => type === 'change' && typed.set(name, values[name]),
      });
    }, [setValue, subscribe]),
  );

  function start({ displayName, ...baby }) {
    // Stores the suggested settings, which would otherwise follow the phone abroad.
    useSettings.setState({});
    return write(async (sql, now) => {
      await startLog(sql, { baby, displayName }, now);
      await fillLog?.(sql, now);
    });
  }

  function describeFirst(errors) {
    const [first] = Object.values(errors);
    return first && format.error(first.message);
  }

  return {
    control,
    // What the parent has typed stays.
    fillIn: useCallback(
      (values) => reset({ ...EMPTY, ...values }, { keepDirtyValues: true }),
      [reset],
    ),
    isStarting: formState.isSubmitting,
    // The field at fault may have scrolled out of sight.
    problem: describeFirst(formState.errors),
    submit: handleSubmit(start, (errors) =>
      AccessibilityInfo.announceForAccessibility(describeFirst(errors)),
    ),
  };
}
