import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { holdUnsaved } from '../platform/unsaved';
import { confirm } from '../stores/dialog';

/** Asks whether to go on without what is unsaved. `reason` says what that is, if there is more to say. */
export const confirmLeaving = (t, reason) =>
  confirm({
    title: t('common.discardTitle'),
    message: reason || t('common.discardMessage'),
    action: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
  });

/**
 * Stands in every way out of a screen while `isDirty`. `save()` may store what it can first, and
 * resolves with `true` if nothing is left, or with the reason; otherwise the parent is asked.
 * Returns `leave()`, which goes back without any of this.
 */
export default function useLeaveGuard(isDirty, save) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  async function mayLeave() {
    const outcome = isReleased.current || (await save?.());
    return outcome === true || confirmLeaving(t, outcome);
  }

  useEffect(() => (isDirty ? holdUnsaved() : undefined), [isDirty]);
  usePreventRemove(isDirty, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });

  return function leave() {
    isReleased.current = true;
    navigation.goBack();
  };
}
