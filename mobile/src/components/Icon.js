import Ionicons from '@expo/vector-icons/Ionicons';
import Svg, { G, Path } from 'react-native-svg';
import usePalette from '../hooks/usePalette';
import { toneColour } from '../theme';

export const TYPE_ICONS = {
  feed: 'bottle',
  diaper: 'water-outline',
  sleep: 'moon-outline',
  other: 'create-outline',
};

// Ionicons has no baby bottle, so this one is drawn in its line weight.
const BOTTLE =
  'M9.5 6c0-1.3 1.3-1.5 1.3-2.8a1.2 1.2 0 0 1 2.4 0c0 1.3 1.3 1.5 1.3 2.8' +
  'M7.5 6h9v3h-9zM8 9v11a2 2 0 0 0 2 2h4a2 2 0 0 0 2-2V9M8 13h3M8 17h3';

/** A decorative icon, by its Ionicons name. The words beside it carry the meaning. */
export default function Icon({ name, size = 22, tone = 'text' }) {
  const color = toneColour(usePalette(), tone);
  if (name !== TYPE_ICONS.feed)
    return (
      <Ionicons aria-hidden name={name} size={size} color={color} style={{ lineHeight: size }} />
    );
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <G transform="rotate(35 12 12)">
        <Path
          d={BOTTLE}
          fill="none"
          stroke={color}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
    </Svg>
  );
}
