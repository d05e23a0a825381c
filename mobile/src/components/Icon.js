import { TYPES } from '@baby-log/core';
import GLYPHS from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import usePalette from '../hooks/usePalette';
import { plainText } from '../platform/plainText';
import { toneColour } from '../theme';

export const TYPE_ICONS = Object.fromEntries(
  Object.entries(TYPES).map(([type, { icon }]) => [type, icon]),
);

// What Ionicons lacks is drawn in its line weight.
const DRAWN = {
  bottle: {
    d:
      'M9.5 6c0-1.3 1.3-1.5 1.3-2.8a1.2 1.2 0 0 1 2.4 0c0 1.3 1.3 1.5 1.3 2.8' +
      'M7.5 6h9v3h-9zM8 9v11a2 2 0 0 0 2 2h4a2 2 0 0 0 2-2V9M8 13h3M8 17h3',
    transform: 'rotate(35 12 12)',
  },
  'breast-left': { d: 'M10 3.3a9 9 0 0 0 0 17.4M12 7v10h6.5' },
  'breast-right': { d: 'M14 3.3a9 9 0 0 1 0 17.4M6 17V7h3.7a2.9 2.9 0 0 1 0 5.8H6M9.7 12.8l3 4.2' },
  dirty: {
    d:
      'M6 15.5h12a2.5 2.5 0 0 1 0 5H6a2.5 2.5 0 0 1 0-5M8 15.5a2.5 2.5 0 0 1 0-5h8a2.5 2.5 0 0 1 0 5' +
      'M9 10.5c-1.5-3.5 3.5-3 2.5-7c3 1 5 4 3.5 7',
  },
  'wet-and-dirty': {
    d:
      'M4 17h10a2 2 0 0 1 0 4H4a2 2 0 0 1 0-4M6 17a2 2 0 0 1 0-4h6a2 2 0 0 1 0 4' +
      'M6.7 13c-1.2-2.8 2.8-2.4 2-5.5c2.4.8 3.8 3.2 2.6 5.5' +
      'M18.5 2.5c1.5 2 3.2 4 3.2 6a3.2 3.2 0 0 1-6.4 0c0-2 1.7-4 3.2-6',
  },
  bath: {
    d:
      'M2 12h20M3.5 12v2.5a4.5 4.5 0 0 0 4.5 4.5h8a4.5 4.5 0 0 0 4.5-4.5V12' +
      'M7 19l-1 2M17 19l1 2M6 12V5.5a2.3 2.3 0 0 1 4.6 0M9 7h3.2',
  },
};

/** An `Icon` in a given `color`, for a list's row, which pays for each component. */
export function drawIcon(name, color, size = 22, { style, ...props } = {}) {
  if (!DRAWN[name]) {
    const look = [styles.glyph, { color, fontSize: size, lineHeight: size }, style];
    return plainText(
      { 'aria-hidden': true, allowFontScaling: false, style: look, ...props },
      String.fromCodePoint(GLYPHS[name]),
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        {...DRAWN[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A decorative icon, by its Ionicons name. The words beside it carry the meaning. */
export default function Icon({ name, size, tone = 'text' }) {
  return drawIcon(name, toneColour(usePalette(), tone), size);
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'ionicons', userSelect: 'none' },
});
