import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import i18n from '../i18n';
import { createFormat } from '../i18n/format';

const VISIBLE_MS = 5000;

let showing = null;

/** The `height` above the tab bar that a toast keeps clear of. */
export const useToastFloor = create(() => ({ height: 0 }));

/**
 * Shows one toast for 5 s. `tone` is 'success', 'warning' or 'danger'. `onEdit` and `onUndo` add
 * their buttons, and so does an `offer` of `{ id, label, onPress }`. Below them go a `note`, a
 * `caution`, for which the toast stays twice as long, and rows of such `chips` and `furtherChips`.
 */
export function showToast(toast) {
  AccessibilityInfo.announceForAccessibility(
    [toast.message, toast.caution, toast.note].filter(Boolean).join('. '),
  );
  showing = toast;
  keepToast();
}

/** Gives the toast its time anew, for a parent who is still looking through its chips. */
export function keepToast() {
  if (!showing) return;
  const visibilityTime = showing.caution ? 2 * VISIBLE_MS : VISIBLE_MS;
  Toast.show({ type: 'card', props: showing, visibilityTime, onHide: () => (showing = null) });
}

export const isShowing = (toast) => showing === toast;

export const hideToast = () => Toast.hide();

/** Tells the parent why an action failed. An error with no words of its own is also logged. */
export function showFailure(error, fallback) {
  const isWorded = i18n.exists(`errors.${error.code}`);
  if (!isWorded) console.error(error);
  showToast({
    tone: isWorded ? 'warning' : 'danger',
    message: createFormat({ t: i18n.t }).failure(error, fallback),
  });
}
