import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { editEntry } from '../db/taps';
import { readEntryForm, toEntryForm } from '../domain/entryForm';
import useFormat from './useFormat';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import useNow from './useNow';

/**
 * The editor's state. The form holds only what the parent has touched, laid over the live entry, so
 * that a partner's change shows in the other fields and is never written back over.
 */
export default function useEntryForm({ entry, otherSleeps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { userId } = useLog();
  const write = useLogWrite();
  const { control, setValue, getValues } = useForm();
  const touched = useWatch({ control });
  const now = useNow();

  const read = (values, at) =>
    readEntryForm(entry, values, { units: format.units, now: at, otherSleeps, userId });
  const { changes, errors } = read(touched, now);
  const shown = toEntryForm(entry, format.units);

  /**
   * Stores all that is valid. Resolves with `true`, or with the reason why something is left.
   * `staysOpen` says that the editor is not about to close.
   */
  async function save({ staysOpen } = {}) {
    const typed = { ...getValues() };
    const { changes, errors } = read(typed, Date.now());
    // Editing what the partner has just deleted brings it back: the last writer wins.
    const store = (sql, at) => editEntry(sql, entry.id, { ...changes, deleted: false }, at);
    if (Object.keys(changes).length > 0 && !(await write(store))) return t('entry.notSaved');
    const [refused] = Object.keys(errors);
    // What is stored is the partner's to change again, unless the parent has typed on since.
    for (const name of staysOpen || refused ? Object.keys(typed) : []) {
      if (!errors[name] && getValues(name) === typed[name]) setValue(name, undefined);
    }
    if (!refused) return true;
    return t('entry.restIsSaved', {
      field: t(`entry.fields.${refused}`),
      reason: format.error(errors[refused], refused),
    });
  }

  // The system may end the app at any time once it is out of view.
  const saveInBackground = useEffectEvent(
    (state) => state !== 'active' && save({ staysOpen: true }),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveInBackground);
    return () => subscription.remove();
  }, []);

  const leave = useLeaveGuard(Object.keys({ ...changes, ...errors }).length > 0, save);

  return {
    changes,
    leave,
    field: (name) => ({
      value: touched[name] === undefined ? shown[name] : touched[name],
      onChange: (value) => setValue(name, value),
      error: errors[name] && format.error(errors[name], name),
    }),
  };
}
