import { useRef } from 'react';

/**
 * The props of a Touchable whose long press, named `label` for a screen reader, opens something.
 * A browser can end a long touch with a click, which would press whatever has opened under it.
 */
export default function useLongPress(label, open) {
  const isHeld = useRef(false);
  return {
    accessibilityActions: [{ name: 'longpress', label }],
    onAccessibilityAction: open,
    onTouchStart: () => (isHeld.current = false),
    onLongPress() {
      isHeld.current = true;
      open();
    },
    onTouchEnd: (event) => isHeld.current && event.preventDefault(),
  };
}
