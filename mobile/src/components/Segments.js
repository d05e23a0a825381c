import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { radii, space } from '../theme';
import ThemedText from './ThemedText';
import Touchable from './Touchable';

/** One choice among a few, in equal parts. Each of `options` is `{ value, label, testID? }`. */
export default function Segments({ label, options, value, onChange, style }) {
  const palette = usePalette();
  const track = { backgroundColor: palette.field, borderColor: palette.outline };
  // With nothing chosen yet, a line shows that there are parts to choose from.
  const divider = value === null && { ...styles.divided, borderColor: palette.outline };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, track, style]}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            label={option.label}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index > 0 && divider,
              isChosen && { backgroundColor: palette.mainGradient[0] },
            ]}
          >
            <ThemedText variant="label" tone={isChosen ? 'onFill' : 'quiet'} maxScale={1.5} centred>
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.md, borderWidth: 1 },
  divided: { borderLeftWidth: 1, borderRadius: 0 },
  segment: { flex: 1, paddingHorizontal: space.xs, borderRadius: radii.md - 1 },
});
