import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { hasUnsaved } from './unsaved';

const systemZone = () => getCalendars()[0].timeZone;
const launchZone = systemZone();

/**
 * Hermes keeps the time zone that it started in, and React Native never resets it
 * (facebook/hermes#1751). So after travel the app restarts as it returns to the foreground, unless
 * something is unsaved or it `isBusy()`. Returns the function that stops watching.
 */
export function followTimeZone({ isBusy, restart }) {
  function check(state) {
    if (state === 'active' && systemZone() !== launchZone && !hasUnsaved() && !isBusy()) restart();
  }
  // On Android the JavaScript can be older than the screen.
  check('active');
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}
