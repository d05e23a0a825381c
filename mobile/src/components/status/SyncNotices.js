import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { useParked } from '../../hooks/useUnsent';
import { restart } from '../../platform/restart';
import { useUpdate } from '../../stores/update';
import Chip from '../Chip';
import Notice from '../Notice';
import ClashNotice from './ClashNotice';
import ClockNotice from './ClockNotice';

/** What only the parent can put right about sync and the app's version. Most days it draws nothing. */
export default function SyncNotices() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { toFix, isServerOld } = useParked();
  const hasUpdate = useUpdate(({ isReady }) => isReady);
  // Some people keep their clock fast on purpose, and few run the server. Both notices return at the
  // next launch.
  const [isClockKnown, setClockKnown] = useState(false);
  const [isServerKnown, setServerKnown] = useState(false);
  const openSync = () => navigation.navigate('Sync');

  return (
    <>
      <ClashNotice />
      {toFix > 0 && (
        <Notice
          icon="build-outline"
          message={t('sync.toFixNotice', { records: format.count('records', toFix) })}
        >
          <Chip label={t('sync.fix')} testID="sync-fix" onPress={openSync} />
        </Notice>
      )}
      {isServerOld && !isServerKnown && (
        <Notice icon="server-outline" testID="server-old" message={t('errors.server_too_old')}>
          <Chip label={t('common.ok')} testID="server-known" onPress={() => setServerKnown(true)} />
        </Notice>
      )}
      {!isClockKnown && (
        <ClockNotice>
          <Chip label={t('common.ok')} testID="clock-known" onPress={() => setClockKnown(true)} />
        </ClockNotice>
      )}
      {hasUpdate && (
        <Notice icon="arrow-up-circle-outline" tone="accent" message={t('sync.updateReady')}>
          <Chip label={t('sync.update')} testID="update" onPress={restart} />
        </Notice>
      )}
    </>
  );
}
