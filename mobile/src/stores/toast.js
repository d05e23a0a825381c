import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import i18n from '../i18n';

let showing = null;

/**
 * Shows one toast for 5 s. `tone` is 'success', 'warning' or 'danger'. `onEdit` and `onUndo` add
 * their buttons, and `chips` is a row of `{ id, label, selected, onPress }`.
 */
export function showToast(toast) {
  AccessibilityInfo.announceForAccessibility(toast.message);
  showing = toast;
  Toast.show({ type: 'card', props: toast, onHide: () => (showing = null) });
}

export const isShowing = (toast) => showing === toast;

export const hideToast = () => Toast.hide();

/** Tells the parent why an action failed. An error with no words of its own is also logged. */
export function showFailure(error, fallback = 'unexpected') {
  const isWorded = i18n.exists(`errors.${error.code}`);
  if (!isWorded) console.error(error);
  showToast({
    tone: isWorded ? 'warning' : 'danger',
    message: i18n.t(`errors.${isWorded ? error.code : fallback}`),
  });
}
