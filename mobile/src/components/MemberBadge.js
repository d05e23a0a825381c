import { StyleSheet, View } from 'react-native';
import useFormat from '../hooks/useFormat';
import usePalette from '../hooks/usePalette';
import { radii, space } from '../theme';
import Icon from './Icon';
import ThemedText from './ThemedText';

/** A parent's initial on their colour. An author whom the log does not know has no `member`. */
export default function MemberBadge({ member }) {
  const format = useFormat();
  const text = format.badge(member);
  const { members } = usePalette();
  const backgroundColor = members[member?.colour] ?? members.slate;
  return (
    <View
      role="img"
      aria-label={format.memberName(member)}
      style={[styles.badge, { backgroundColor }]}
    >
      {text ? (
        <ThemedText variant="label" tone="onFill" maxScale={1.3}>
          {text}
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
