import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws, such as the keyboard and the pickers, follow the app's settings. */
export function applyAppearance({ theme, palette }) {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  setBackgroundColorAsync(palette.page[0]);
}
