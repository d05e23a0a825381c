import { StyleSheet } from 'react-native';
import usePalette from '../hooks/usePalette';
import { keepTogether } from '../i18n/keepTogether';
import { plainText } from '../platform/plainText';
import { keepWordsWhole, scalableSize, TEXT_VARIANTS, toneColour } from '../theme';

/** The font and size of a variant, for the inputs that cannot be a `ThemedText`. */
export function textStyle(variant, maxScale = TEXT_VARIANTS[variant].maxScale) {
  const { fontFamily, size } = TEXT_VARIANTS[variant];
  const fontSize = scalableSize(size, maxScale);
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.35) };
}

const looks = new Map();

/** A text's style, made once: a browser then shares one class, and a phone has nothing to compare. */
function lookOf(variant, maxScale, color) {
  const key = `${variant} ${maxScale} ${color}`;
  if (!looks.has(key)) {
    // On the web, text in a row would otherwise be as wide as its longest word, such as an email.
    const look = { ...textStyle(variant, maxScale), color, minWidth: 0 };
    looks.set(key, StyleSheet.create({ look }).look);
  }
  return looks.get(key);
}

/** A `ThemedText` in a given `color`, for a list's row, which pays for each component. */
export function drawText(text, color, { variant = 'body', maxScale, centred, style, ...props }) {
  const scale = maxScale ?? TEXT_VARIANTS[variant].maxScale;
  return plainText(
    {
      lineBreakStrategyIOS: 'hangul-word',
      maxFontSizeMultiplier: scale,
      style: [lookOf(variant, scale, color), centred && styles.centred, style],
      ...props,
    },
    typeof text === 'string' ? keepWordsWhole(keepTogether(text)) : text,
  );
}

/**
 * All text in the app, in a `variant`, perhaps `centred`. `tone` is one of the palette's, or 'onFill'.
 * It takes no press and is never measured: a Touchable or a View around it does that.
 */
export default function ThemedText({ tone = 'text', children, ...options }) {
  return drawText(children, toneColour(usePalette(), tone), options);
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
