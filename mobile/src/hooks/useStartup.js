import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { startClock } from '../stores/clock';
import { startPhone } from '../stores/phone';
import { loadSettings } from '../stores/settings';
import { FONT_FILES } from '../theme';

/** Opens the log and what the first screen needs, side by side. Gives `{ isDone, failure }`. */
export default function useStartup() {
  const [state, setState] = useState({ isDone: false });

  useEffect(() => {
    // The log is still usable in the system's font.
    const fonts = loadFonts({ ...FONT_FILES, ...Ionicons.font }).catch(console.error);
    Promise.allSettled([startPhone(), loadSettings(), fonts]).then(([phone]) =>
      setState({ isDone: true, failure: phone.reason }),
    );
    return startClock();
  }, []);

  return state;
}
