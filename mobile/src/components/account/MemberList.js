import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLeaving from '../../hooks/account/useLeaving';
import useMembers from '../../hooks/account/useMembers';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import usePalette from '../../hooks/usePalette';
import { radii } from '../../theme';
import Icon from '../Icon';
import ListRow from '../ListRow';
import MemberBadge from '../MemberBadge';
import Section from '../Section';
import BusyRow from '../BusyRow';

/** A badge, or an empty ring, as wide as an icon tile so that the rows line up. */
function Seat({ member }) {
  const { tones } = usePalette();
  return (
    <View style={styles.seat}>
      {member ? (
        <MemberBadge member={member} />
      ) : (
        <View style={[styles.empty, { borderColor: tones.quiet }]}>
          <Icon name="person-outline" tone="quiet" size={15} />
        </View>
      )}
    </View>
  );
}

/** Who is in the log, with Remove for the owner and Leave for the partner. */
export default function MemberList({ isExpectingPartner }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const navigation = useNavigation();
  const { me, partner, isOwner } = useMembers();
  const leaving = useLeaving();
  const name = format.memberName(me);
  const role = t(isOwner ? 'sharing.youOwner' : 'sharing.youPartner');

  return (
    <Section title={t('sharing.members')}>
      <ListRow
        leading={<Seat member={me} />}
        title={name}
        detail={role}
        label={[format.badge(me), name, role].filter(Boolean).join(', ')}
        trailing={<Icon name="pencil" tone="quiet" size={18} />}
        testID="member-me"
        onPress={() => navigation.navigate('Profile')}
      />
      {partner && (
        <ListRow
          leading={<Seat member={partner} />}
          title={format.memberName(partner)}
          detail={
            isOwner
              ? t('sharing.joinedAt', { when: format.dayAndTime(partner.joined_at, now) })
              : t('sharing.owner')
          }
          testID="member-partner"
        />
      )}
      {isExpectingPartner && (
        <ListRow
          leading={<Seat />}
          title={t('sharing.waiting')}
          detail={t('sharing.waitingDetail')}
        />
      )}
      {partner && (
        <BusyRow
          icon={isOwner ? 'person-remove-outline' : 'exit-outline'}
          tone="danger"
          title={t(isOwner ? 'sharing.remove.row' : 'sharing.leave.row')}
          testID={isOwner ? 'remove-partner' : 'leave-log'}
          busy={leaving.isPending}
          onPress={leaving.start}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  seat: { minWidth: 44, alignItems: 'center' },
  empty: {
    width: 32,
    height: 32,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
