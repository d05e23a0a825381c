import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useBlocker from '../../hooks/account/useBlocker';
import useSyncStatus from '../../hooks/useSyncStatus';
import BlockerNotice from '../account/BlockerNotice';
import Chip from '../Chip';
import Notice from '../Notice';

/** The one notice of whatever stops sync, for where Home does not scroll. Most days, nothing. */
export default function StopNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlocked = useBlocker() !== null;
  const isHeldUp = useSyncStatus(({ problem }) => problem !== null);
  if (isBlocked) return <BlockerNotice />;
  if (!isHeldUp) return null;

  return (
    <Notice testID="notice-held_up" message={t('sync.heldUpNotice')}>
      <Chip
        label={t('sync.details')}
        testID="sync-details"
        onPress={() => navigation.navigate('Sync')}
      />
    </Notice>
  );
}
