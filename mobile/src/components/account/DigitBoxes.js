import { EMAIL_CODE_LENGTH } from '@baby-log/core';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { space } from '../../theme';
import Field, { useFieldBox } from '../Field';
import ThemedText from '../ThemedText';

const range = (from, length) => Array.from({ length }, (_, at) => from + at);

function Box({ digit, ...state }) {
  return (
    <View style={[useFieldBox(state), styles.box]}>
      <ThemedText variant="title" maxScale={1.2} centred>
        {digit}
      </ThemedText>
    </View>
  );
}

/** A box for each digit, under one real input, so that paste and autofill work. */
export default function DigitBoxes({ length, label, error, hint, value, onChange, ...props }) {
  const [isFocused, setFocused] = useState(false);
  const caret = Math.min(value.length, length - 1);
  const perRow = length > EMAIL_CODE_LENGTH ? length / 2 : length;
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={styles.rows}>
        {range(0, length / perRow).map((row) => (
          <View key={row} aria-hidden style={styles.boxes}>
            {range(row * perRow, perRow).map((at) => (
              <Box key={at} digit={value[at]} error={error} isFocused={isFocused && at === caret} />
            ))}
          </View>
        ))}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={styles.input}
          {...props}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: { flex: 1, minHeight: 58, padding: 0, justifyContent: 'center' },
  // iOS sends no touches to a native view that is any fainter. Under 16 px, Safari zooms on focus.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: Platform.OS === 'web' ? 0 : 0.011,
    fontSize: 16,
  },
});
