import { StyleSheet, View } from 'react-native';
import { fontScale, space } from '../theme';
import Icon from './Icon';
import IconTile from './IconTile';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

// Text that is any larger needs the icon's room to keep its words whole.
export const LARGEST_WITH_ICON = 1.6;
// Text that is any larger leaves no room for two columns.
export const LARGEST_IN_COLUMNS = 1.3;

/**
 * An icon tile (or `leading`), then a title and a value over their detail. A row that can be pressed
 * ends in a chevron, unless `trailing` takes its place. The 'danger' tone also colours the title.
 */
export default function ListRow({
  icon,
  tone,
  leading = icon && fontScale() <= LARGEST_WITH_ICON && <IconTile name={icon} tone={tone} />,
  title,
  detail,
  detailTone = 'quiet',
  detailLines,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" tone="quiet" size={18} />,
  label = [title, value, detail].filter(Boolean).join(', '),
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const isStacked = fontScale() > LARGEST_IN_COLUMNS;
  return (
    <Container style={styles.row} {...(onPress && { onPress, label })} {...props}>
      {leading}
      <View style={styles.words}>
        <View style={!isStacked && styles.headline}>
          <ThemedText
            variant="strong"
            maxScale={1.8}
            tone={tone === 'danger' ? tone : 'text'}
            style={!isStacked && styles.words}
          >
            {title}
          </ThemedText>
          {Boolean(value) && (
            <ThemedText variant="caption" tone="quiet">
              {value}
            </ThemedText>
          )}
        </View>
        {Boolean(detail) && (
          <ThemedText variant="caption" tone={detailTone} numberOfLines={detailLines}>
            {detail}
          </ThemedText>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 62,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
