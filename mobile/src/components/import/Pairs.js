import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { fontScale, space } from '../../theme';
import Row from '../Row';

/** Lays its children two to a line, or one where large text needs the room. */
export default function Pairs({ children }) {
  const width = fontScale() > 1.3 ? '100%' : '50%';
  return (
    <Row wrap gap={0} style={styles.lines}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={{ width }}>
          {child}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { rowGap: space.md, alignItems: 'flex-start' },
});
