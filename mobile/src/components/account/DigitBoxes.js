import { EMAIL_CODE_LENGTH } from '@baby-log/core';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { space } from '../../theme';
import Field, { useFieldBox } from '../Field';
import ThemedText from '../ThemedText';

function Box({ digit, ...state }) {
  return (
    <View style={[useFieldBox(state), styles.box]}>
      <ThemedText variant="title" maxScale={1.2} centred>
        {digit}
      </ThemedText>
    </View>
  );
}

/** Six boxes drawn under one real input, so that paste and autofill work. */
export default function DigitBoxes({ label, error, hint, value, onChange, ...props }) {
  const [isFocused, setFocused] = useState(false);
  const caret = Math.min(value.length, EMAIL_CODE_LENGTH - 1);
  return (
    <Field label={label} error={error} hint={hint}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, at) => (
            <Box key={at} digit={value[at]} error={error} isFocused={isFocused && at === caret} />
          ))}
        </View>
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
