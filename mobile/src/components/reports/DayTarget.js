import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import usePalette from '../../hooks/usePalette';

/** Lies over a row of Pattern, says it in words to a screen reader, and opens its `day` in History. */
export default function DayTarget({ day, label, style, ...props }) {
  const navigation = useNavigation();
  const pressedLook = { backgroundColor: usePalette().hairline };
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => navigation.navigate('History', { day })}
      style={({ pressed }) => [style, pressed && pressedLook]}
      {...props}
    />
  );
}
