import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { moveRecords } from '../db/children';
import { createRecord, editRecord } from '../db/edits';
import { MEASURES } from '../domain/growth';
import { boxesOf, measurementForm, readMeasurement } from '../domain/measurementForm';
import { confirm } from '../stores/dialog';
import useFormat from './useFormat';
import useLeaveGuard from './useLeaveGuard';
import useLog from './useLog';
import useLogWrite from './useLogWrite';
import useNow from './useNow';
import useSharedForm from './useSharedForm';

/** The form that edits a `stored` measurement, or adds one. */
export default function useMeasurementForm(stored) {
  const { t } = useTranslation();
  const format = useFormat();
  const { units } = format;
  const write = useLogWrite();
  const log = useLog();
  // A new measurement is for the child who was on screen, until the parent chooses another.
  const [chosenId, choose] = useState(log?.baby.id);
  const baby_id = stored?.baby_id ?? chosenId;
  const birthDate = log?.children.find(({ id }) => id === baby_id)?.birth_date;
  const [openedAt] = useState(useNow());
  const { form, isDirty, agreeOn, release } = useSharedForm(
    measurementForm(stored, units, openedAt),
    (typed, seen, now) => readMeasurement(typed, { stored, seen, birthDate, units }, now),
    boxesOf,
  );
  const { control, handleSubmit, formState, trigger } = form;
  const leave = useLeaveGuard(isDirty);
  // Stays set while the screen slides away, when a second tap would add a second measurement.
  const [isBusy, setBusy] = useState(false);

  // "Enter one of them" stands under the weight, and must also go when another is typed.
  const typed = useWatch({ control });
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) trigger();
  }, [typed, isSubmitted, trigger]);

  async function commit(job) {
    setBusy(true);
    if (await write(job)) leave();
    else setBusy(false);
  }

  const edit = (changes) =>
    commit((sql, now) => editRecord(sql, 'measurements', stored.id, changes, now));

  function describeStored(field) {
    const measure = MEASURES.find((each) => each.field === field);
    if (!measure) return [t('growth.date'), format.date(stored.measured_on)];
    const value = stored[field] !== null && format.quantity(field, stored[field]);
    return [t(`growth.measures.${measure.name}`), value];
  }

  async function save(values) {
    if (!stored)
      return commit((sql, now) => createRecord(sql, 'measurements', { ...values, baby_id }, now));
    const changes = await agreeOn(values, describeStored);
    if (!changes) return undefined;
    // If the partner deleted it meanwhile, this edit is the later word.
    return Object.keys(changes).length > 0 ? edit({ ...changes, deleted: false }) : leave();
  }

  function giveTo(babyId) {
    if (stored) write((sql, now) => moveRecords(sql, 'measurements', [stored.id], babyId, now));
    else choose(babyId);
  }

  async function remove() {
    const isSure = await confirm({
      icon: 'trash-outline',
      title: t('growth.deleteTitle'),
      message: t('growth.deleteMessage'),
      action: t('common.delete'),
    });
    if (isSure) await edit({ deleted: true });
  }

  /** Before an earlier version is restored: what was typed then becomes one too, and hides nothing. */
  async function storeTyped() {
    const store = (changes) =>
      write((sql, now) => editRecord(sql, 'measurements', stored.id, changes, now));
    await handleSubmit(store)();
    release();
  }

  // The keyboard may hide the field at fault.
  const submit = handleSubmit(save, () => Keyboard.dismiss());
  return { control, babyId: baby_id, birthDate, giveTo, isBusy, remove, storeTyped, submit };
}
