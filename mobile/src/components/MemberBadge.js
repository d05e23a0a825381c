import { StyleSheet, View } from 'react-native';
import { badgeText } from '../domain/members';
import useFormat from '../hooks/useFormat';
import usePalette from '../hooks/usePalette';
import { radii, space } from '../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';

/** A parent's initial on their colour. An author whom the log does not know has no `member`. */
export default function MemberBadge({ member }) {
  const name = useFormat().memberName(member);
  const { members } = usePalette();
  const backgroundColor = members[member?.colour] ?? members.slate;
  return (
    <View role="img" aria-label={name} style={[styles.badge, { backgroundColor }]}>
      {member?.display_name ? (
        <ThemedText variant="label" tone="onFill" maxScale={1.3}>
          {badgeText(name)}
        </ThemedText>
      ) : (
        <Icon name="person" tone="onFill" size={15} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    height: 32,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
