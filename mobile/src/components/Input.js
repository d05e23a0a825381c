import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import usePalette from '../hooks/usePalette';
import { TEXT_VARIANTS } from '../theme';
import { useFieldBox } from './Field';
import { textStyle } from './ThemedText';

/**
 * A bare text box; `onChange` is given the text.
 * Never give it `maxLength` or rewrite its text while the parent types: either
 * breaks a Hangul syllable that is still being composed.
 */
export default function Input({ label, error, variant = 'body', style, onChange, ...props }) {
  const { tones } = usePalette();
  const [isFocused, setFocused] = useState(false);
  const box = useFieldBox({ error, isFocused });
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      placeholderTextColor={tones.quiet}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      onChangeText={onChange}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[box, textStyle(variant), styles.input, { color: tones.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The border shows the focus.
  input: { minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
