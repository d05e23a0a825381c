import { useRef } from 'react';
import { BOUNCE_MS } from '../domain/bounce';

/**
 * Gives `isBounce(action?)`: whether this only repeats the action that was just taken. It is wider
 * than Touchable's own guard: anywhere on the button, and with a mouse too.
 */
export default function useBounceGuard() {
  const last = useRef({ at: -Infinity });
  return function isBounce(action) {
    const at = performance.now();
    if (last.current.action === action && at - last.current.at < BOUNCE_MS) return true;
    last.current = { action, at };
    return false;
  };
}
