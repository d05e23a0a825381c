import { StyleSheet, View } from 'react-native';
import DatePicker from '../platform/DatePicker';
import useFormat from '../hooks/useFormat';
import usePalette from '../hooks/usePalette';
import { space } from '../theme';
import { useFieldBox } from './Field';
import Icon from './Icon';
import ThemedText from './ThemedText';

/** A box that shows `text` in the app's own wording, and opens the platform's date or time picker. */
export default function PickerBox({
  mode,
  text,
  error,
  maxScale,
  hasIcon = true,
  style,
  ...props
}) {
  const box = useFieldBox({ error });
  const { locale, uses24HourClock } = useFormat();
  return (
    <DatePicker
      mode={mode}
      text={text}
      palette={usePalette()}
      locale={locale}
      uses24HourClock={uses24HourClock}
      style={style}
      {...props}
    >
      <View style={[box, styles.face]}>
        {hasIcon && (
          <Icon
            name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
            tone="accent"
            size={18}
          />
        )}
        <ThemedText tone={props.value ? 'text' : 'quiet'} maxScale={maxScale} style={styles.text}>
          {text}
        </ThemedText>
      </View>
    </DatePicker>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
