import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import usePalette from '../../hooks/usePalette';
import { radii, space } from '../../theme';
import IconButton from '../IconButton';

const WIDTH = 136;
const SLOP = 10;
// A flick carries on for this many seconds.
const FLICK = 0.05;

/** The drag of one row. The library's Swipeable would cost three times the row itself to draw. */
function createSwipe(setOpen) {
  const offset = new Animated.Value(0);
  let restsAt = 0;

  function settle(toValue) {
    restsAt = toValue;
    const spring = { toValue, bounciness: 0, useNativeDriver: Platform.OS !== 'web' };
    Animated.spring(offset, spring).start(({ finished }) => finished && setOpen(toValue < 0));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .onStart(() => setOpen(true))
    .onUpdate(({ translationX }) =>
      offset.setValue(Math.min(0, Math.max(-WIDTH, restsAt + translationX))),
    )
    .onEnd(({ translationX, velocityX }) =>
      settle(restsAt + translationX + FLICK * velocityX < -WIDTH / 2 ? -WIDTH : 0),
    );

  return { gesture, close: () => settle(0), slide: { transform: [{ translateX: offset }] } };
}

/**
 * Shows Edit and Delete on a swipe to the left. `children` is a function of the props that its row
 * needs: a press that opens the editor, and the same two actions for a screen reader.
 */
export default function SwipeActions({ id, onEdit, onDelete, children }) {
  const { t } = useTranslation();
  const { mainGradient, dangerFill } = usePalette();
  const [isOpen, setOpen] = useState(false);
  const [swipe] = useState(() => createSwipe(setOpen));
  const actions = [
    { name: 'edit', icon: 'pencil', label: t('common.edit'), fill: mainGradient[0], run: onEdit },
    { name: 'delete', icon: 'trash', label: t('common.delete'), fill: dangerFill, run: onDelete },
  ];

  // The list reuses a row for another entry.
  const closeIfOpen = useEffectEvent(() => isOpen && swipe.close());
  useEffect(() => {
    closeIfOpen();
  }, [id]);

  const buttons = isOpen && (
    <View style={styles.actions}>
      {actions.map(({ name, icon, label, fill, run }) => (
        <IconButton
          key={name}
          icon={icon}
          tone="onFill"
          label={label}
          testID={`swipe-${name}`}
          style={[styles.action, { backgroundColor: fill }]}
          onPress={() => {
            swipe.close();
            run();
          }}
        />
      ))}
    </View>
  );

  const row = children({
    // With a mouse, the end of a swipe is also a click.
    onPress: () => isOpen || onEdit(),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  });

  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={swipe.slide}>
          {row}
          {buttons}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // The row is see-through, so the buttons slide in beside it instead of lying beneath it.
  actions: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -WIDTH,
    width: WIDTH,
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 7,
  },
  action: { flex: 1, borderRadius: radii.md },
});
