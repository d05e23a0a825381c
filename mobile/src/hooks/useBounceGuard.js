import { BOUNCE_MS } from '@baby-log/core';
import { useEffect, useId, useState } from 'react';
import { isBounce } from '../domain/bounce';

let lastPress;

function fingerSpot({ pageX: x, pageY: y, pointerType = 'touch', detail } = {}) {
  // Only a browser names the pointer. A screen reader's press has a `detail` of 0, or no place.
  return pointerType === 'touch' && detail !== 0 ? { x, y } : undefined;
}

/**
 * The app's one guard against double taps, behind every Touchable. `accepts(event)` refuses the
 * echo of the last press. A control that gives an `answer` is also not ready for a moment after it
 * appears, and is known by that answer: the next card's "Combine" is the same control as this one's.
 */
export default function useBounceGuard({ answer, repeats }) {
  const id = useId();
  const [isReady, setReady] = useState(!answer);

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(() => setReady(true), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  function accepts(event) {
    const spot = fingerSpot(event?.nativeEvent);
    const press = { control: answer ?? id, at: event?.timeStamp, spot, repeats };
    if (isBounce(press, lastPress)) return false;
    lastPress = press;
    return true;
  }

  return { isReady, accepts };
}
