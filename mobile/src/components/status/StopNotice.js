import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useBlocker from '../../hooks/account/useBlocker';
import useSyncStatus from '../../hooks/useSyncStatus';
import { fontScale } from '../../theme';
import BlockerNotice from '../account/BlockerNotice';
import Chip from '../Chip';
import Notice from '../Notice';

const MAX_SCALE = 1.15;

function HeldUpNotice({ problem, isBrief, maxScale }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      testID="notice-held_up"
      message={t(isBrief ? 'sync.titles.heldUp' : [`sync.stops.${problem}`, 'sync.heldUpNotice'])}
      isBrief={isBrief}
      maxScale={maxScale}
    >
      <Chip
        label={t('sync.details')}
        maxScale={maxScale}
        testID="sync-details"
        onPress={() => navigation.navigate('Sync')}
      />
    </Notice>
  );
}

/**
 * The one notice of whatever stops sync, for where Home does not scroll. Most days, nothing. In large
 * text it is one line, since the whole message would leave no room for the buttons or the list.
 */
export default function StopNotice({ style }) {
  const isBlocked = useBlocker() !== null;
  const problem = useSyncStatus((status) => status.problem);
  if (!isBlocked && problem === null) return null;

  const Stop = isBlocked ? BlockerNotice : HeldUpNotice;
  return (
    <View style={style}>
      <Stop problem={problem} isBrief={fontScale() > 1} maxScale={MAX_SCALE} />
    </View>
  );
}
