import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { watchQuery } from '../db/watch';
import { readWidgetFacts } from '../db/widget';
import { makeSnapshot } from '../domain/widget';
import { importWidgetTaps, showOnWidgets } from '../platform/widget';
import { showFailure } from '../stores/toast';
import useFormat from './useFormat';
import usePhone from './usePhone';

/** Keeps the widgets and the log in step for as long as the app runs. */
export default function useWidget() {
  const { db, sync } = usePhone();
  const {
    t,
    i18n: { language },
  } = useTranslation();
  const format = useFormat();
  const lastSyncedAt = useStore(sync.status, (status) => status.lastSyncedAt);

  useEffect(() => {
    // The taps stay queued after a failure, for the next time.
    const importTaps = () =>
      importWidgetTaps(db).catch((error) => showFailure(error, 'not_stored'));
    importTaps();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') importTaps();
    });
    return () => foreground.remove();
  }, [db]);

  useEffect(() => {
    const show = (facts) =>
      showOnWidgets(makeSnapshot(facts, { t, language, format, lastSyncedAt })).catch(
        console.error,
      );
    return watchQuery(db, readWidgetFacts, show, console.error);
  }, [db, t, language, format, lastSyncedAt]);
}
