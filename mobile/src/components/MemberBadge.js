import { StyleSheet } from 'react-native';
import useFormat from '../hooks/useFormat';
import usePalette from '../hooks/usePalette';
import { radii, space } from '../theme';
import { drawIcon } from './Icon';
import { drawText } from './ThemedText';

const SIZE = 32;

/** A badge as one plain text, for a list's row. With no `text` it shows a figure. */
export function drawBadge({ text, name, colour }, { members, onFill }) {
  const props = {
    role: 'img',
    'aria-label': name,
    'aria-hidden': false,
    style: [styles.badge, { backgroundColor: members[colour] ?? members.slate }],
  };
  return text
    ? drawText(text, onFill, { variant: 'label', maxScale: 1.3, ...props })
    : drawIcon('person', onFill, 15, props);
}

/** A parent's initial on their colour. An author whom the log does not know has no `member`. */
export default function MemberBadge({ member }) {
  const format = useFormat();
  const badge = { text: format.badge(member), name: format.memberName(member) };
  return drawBadge({ ...badge, colour: member?.colour }, usePalette());
}

const styles = StyleSheet.create({
  badge: {
    minWidth: SIZE,
    flexShrink: 0,
    lineHeight: SIZE,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    overflow: 'hidden',
    textAlign: 'center',
  },
});
