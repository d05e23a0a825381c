import { createContext, memo, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import usePalette from '../../hooks/usePalette';
import { radii, space } from '../../theme';
import IconButton from '../IconButton';

const WIDTH = 136;

// Swipeable is dear to draw, so what it holds reaches it by context, and it is drawn only once.
const Parts = createContext(null);
const Part = ({ name }) => use(Parts)[name];

// The row is see-through, so the buttons slide in with it instead of lying beneath it.
function SlidingButtons({ drag }) {
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: drag.value + WIDTH }] }));
  return (
    <Animated.View style={[styles.actions, slide]}>
      <Part name="buttons" />
    </Animated.View>
  );
}

const Frame = memo(function Frame({ ref, setOpen }) {
  return (
    <Swipeable
      ref={ref}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpen(true)}
      onSwipeableClose={() => setOpen(false)}
      renderRightActions={(_progress, drag) => <SlidingButtons drag={drag} />}
    >
      <Part name="row" />
    </Swipeable>
  );
});

/**
 * Shows Edit and Delete on a swipe to the left. `children` is a function of the props that its row
 * needs: a press that opens the editor, and the same two actions for a screen reader.
 */
export default function SwipeActions({ id, onEdit, onDelete, children }) {
  const { t } = useTranslation();
  const { mainGradient, dangerFill } = usePalette();
  const swipeable = useRef(null);
  const [isOpen, setOpen] = useState(false);
  const actions = [
    { name: 'edit', icon: 'pencil', label: t('common.edit'), fill: mainGradient[0], run: onEdit },
    { name: 'delete', icon: 'trash', label: t('common.delete'), fill: dangerFill, run: onDelete },
  ];

  // The list reuses a row for another entry.
  const closeIfOpen = useEffectEvent(() => isOpen && swipeable.current.close());
  useEffect(() => {
    closeIfOpen();
  }, [id]);

  const buttons =
    isOpen &&
    actions.map(({ name, icon, label, fill, run }) => (
      <IconButton
        key={name}
        icon={icon}
        tone="onFill"
        label={label}
        testID={`swipe-${name}`}
        style={[styles.action, { backgroundColor: fill }]}
        onPress={() => {
          swipeable.current.close();
          run();
        }}
      />
    ));

  const row = children({
    // With a mouse, the end of a swipe is also a click.
    onPress: () => isOpen || onEdit(),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  });

  return (
    <Parts value={{ row, buttons }}>
      <Frame ref={swipeable} setOpen={setOpen} />
    </Parts>
  );
}

const styles = StyleSheet.create({
  actions: {
    width: WIDTH,
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: space.md,
    paddingVertical: 7,
  },
  action: { flex: 1, borderRadius: radii.md },
});
