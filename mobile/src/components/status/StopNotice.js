import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useBlocker from '../../hooks/account/useBlocker';
import useSyncStatus from '../../hooks/useSyncStatus';
import BlockerNotice from '../account/BlockerNotice';
import Chip from '../Chip';
import Notice from '../Notice';

function HeldUpNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

/** The one notice of whatever stops sync, for where Home does not scroll. Most days, nothing. */
export default function StopNotice({ style }) {
  const isBlocked = useBlocker() !== null;
  const isHeldUp = useSyncStatus(({ problem }) => problem !== null);
  if (!isBlocked && !isHeldUp) return null;
  return <View style={style}>{isBlocked ? <BlockerNotice /> : <HeldUpNotice />}</View>;
}
