import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Card from './Card';
import IconTile from './IconTile';
import Row from './Row';
import ThemedText from './ThemedText';

/** One large `value` under its `label`, with lines of `details`. A chart goes below, as children. */
export default function FigureCard({
  icon,
  tone,
  label,
  value,
  valueID,
  details,
  children,
  ...props
}) {
  return (
    <Card style={styles.card} {...props}>
      <Row gap={space.md} style={styles.head}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.words}>
          <ThemedText role="heading" aria-level={2} variant="label" tone="quiet">
            {label}
          </ThemedText>
          {Boolean(value) && (
            <ThemedText variant="title" testID={valueID}>
              {value}
            </ThemedText>
          )}
          {details.filter(Boolean).map((detail) => (
            <ThemedText key={detail} variant="caption" tone="quiet">
              {detail}
            </ThemedText>
          ))}
        </View>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  head: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
