import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

export const SWIPE_WIDTH = 144;
// More than a sleepy thumb slides in a tap.
const SLOP = 16;
// A flick carries on for this many seconds.
const FLICK = 0.05;

const AT_REST = { key: null, offset: 0 };

/**
 * The swiping of a whole list: one `gesture`, and a `store` that has the `key` of the one row that is
 * slid aside and its `offset`. A row says when it is touched. A gesture in each row, as the library's
 * Swipeable has, would cost more to draw than the rows themselves.
 */
export function createSwipe() {
  const store = createStore(() => AT_REST);
  const slide = new Animated.Value(0);
  // An object, since the worklets plugin gives a gesture's callbacks copies of plain variables.
  const drag = { touched: null, from: null, hasBegun: false };
  slide.addListener(({ value }) => store.setState({ offset: value }));

  function settle(toValue) {
    const spring = { toValue, overshootClamping: true, useNativeDriver: false };
    Animated.spring(slide, spring).start(({ finished }) => {
      if (finished && toValue === 0) store.setState(AT_REST);
    });
  }

  function start() {
    if (!drag.touched) return;
    const { key, offset } = store.getState();
    drag.from = key === drag.touched ? offset : 0;
    slide.setValue(drag.from);
    drag.hasBegun = true;
    store.setState({ key: drag.touched });
  }

  function follow({ translationX }) {
    if (drag.from === null) return;
    slide.setValue(Math.min(0, Math.max(-SWIPE_WIDTH, drag.from + translationX)));
  }

  function finish({ translationX, velocityX }) {
    const { from } = drag;
    Object.assign(drag, { touched: null, from: null });
    if (from === null) return;
    settle(from + translationX + FLICK * velocityX < -SWIPE_WIDTH / 2 ? -SWIPE_WIDTH : 0);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onStart(start)
    .onUpdate(follow)
    .onFinalize(finish);

  return {
    store,
    gesture,
    touch: (key) => Object.assign(drag, { touched: key, hasBegun: false }),
    close: () => settle(0),

    /** Closes an open row, and says whether a press on the row of `key` was meant for that row. */
    press(key) {
      const open = store.getState().key;
      // With a mouse, the end of a swipe is also a press.
      if (open && !(open === key && drag.hasBegun)) settle(0);
      return open !== key;
    },
  };
}
