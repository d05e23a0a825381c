import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import { childrenOnHome } from '../../domain/children';
import { currentMembers } from '../../domain/members';
import useStanding from '../../hooks/account/useStanding';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import useNow from '../../hooks/useNow';
import useSyncStatus from '../../hooks/useSyncStatus';
import IconTile from '../IconTile';
import MemberBadge from '../MemberBadge';
import Row from '../Row';
import SyncLine from '../status/SyncLine';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';
import ChildChips from './ChildChips';

/** One child's name over their age, in whose place a line about sync may run on under the badges. */
function OnlyChild({ baby }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = useFormat().age(baby.birth_date, useNow(dayOf));
  const isOffline = useSyncStatus(({ offline }) => offline);
  const showsSync = !useStanding().isWhole || isOffline;
  return (
    <>
      <Touchable
        label={`${baby.name}, ${age}, ${t('profile.title')}`}
        testID="open-profile"
        onPress={() => navigation.navigate('Profile')}
        style={styles.baby}
      >
        <ThemedText variant="heading" maxScale={1.3} numberOfLines={1}>
          {baby.name}
        </ThemedText>
        <ThemedText variant="caption" tone="quiet" maxScale={1.3} numberOfLines={1}>
          {showsSync ? '\u00a0' : age}
        </ThemedText>
      </Touchable>
      <View style={styles.sync}>
        <SyncLine />
      </View>
    </>
  );
}

function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const log = useLog();
  const format = useFormat();
  const parents = currentMembers(log.members);
  const children = childrenOnHome(log);
  const isOnly = children.length === 1;

  return (
    <Row style={styles.header}>
      {isOnly ? (
        <OnlyChild baby={log.baby} />
      ) : (
        <ChildChips choices={children} shownId={log.baby.id} />
      )}
      <Touchable
        label={[
          ...parents.map(format.badge),
          t(parents.length > 1 ? 'home.sharing' : 'home.invite'),
        ]
          .filter(Boolean)
          .join(', ')}
        testID="home-sharing"
        onPress={() => navigation.navigate('Sharing')}
        style={isOnly && styles.parents}
      >
        <Row gap={isOnly ? 6 : 2}>
          {parents.map((member) => (
            <MemberBadge key={member.user_id} member={member} />
          ))}
          {parents.length === 1 && <IconTile name="person-add" size={32} round />}
        </Row>
      </Touchable>
    </Row>
  );
}

export default memo(HomeHeader);

const styles = StyleSheet.create({
  header: { alignItems: 'stretch' },
  baby: { flex: 1, paddingTop: 4 },
  parents: { justifyContent: 'flex-start' },
  sync: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
