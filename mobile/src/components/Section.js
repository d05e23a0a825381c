import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { space } from '../theme';
import Card from './Card';
import SectionLabel from './SectionLabel';

/** A small label over a card of rows, with a hairline between them. */
export default function Section({ title, children }) {
  const divider = { borderTopWidth: 1, borderColor: usePalette().hairline };
  return (
    <View style={styles.section}>
      {title && <SectionLabel>{title}</SectionLabel>}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  rows: { paddingVertical: 0, gap: 0 },
});
