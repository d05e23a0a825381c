import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { keepToast } from '../../stores/toast';
import { radii, space, TARGET } from '../../theme';
import IconButton from '../IconButton';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

const PILL_HEIGHT = 40;
const INSET = 10;

/**
 * A toast's one row of `chips`. Where they do not fit, an arrow says so and turns to the next ones.
 * They are drawn on every tap, so each is just a control and its text, where a `Chip` has more parts.
 */
export default function ToastChips({ chips, maxScale }) {
  const { t } = useTranslation();
  const { mainGradient, tinted, raised } = usePalette();
  const row = useRef();
  const measures = useRef({ offset: 0, width: Infinity, whole: 0 });
  const [hasMore, setMore] = useState(false);

  function measure(latest) {
    const { offset, width, whole } = Object.assign(measures.current, latest);
    setMore(whole - offset - width > INSET);
  }

  function turn() {
    const { offset, width } = measures.current;
    row.current.scrollTo({ x: offset + width - 2 * TARGET });
  }

  return (
    <View>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) => measure({ width: nativeEvent.layout.width })}
        onContentSizeChange={(whole) => measure({ whole })}
        onScroll={({ nativeEvent }) => {
          measure({ offset: nativeEvent.contentOffset.x });
          keepToast();
        }}
      >
        {chips.map(({ id, label, isChosen, onPress }) => (
          <Touchable
            key={id}
            label={label}
            role={isChosen === undefined ? 'button' : 'checkbox'}
            aria-checked={isChosen}
            testID={`toast-${id}`}
            onPress={onPress}
          >
            <ThemedText
              variant="label"
              tone={isChosen ? 'onFill' : 'accent'}
              maxScale={maxScale}
              centred
              style={[styles.pill, { backgroundColor: isChosen ? mainGradient[0] : tinted }]}
            >
              {label}
            </ThemedText>
          </Touchable>
        ))}
      </ScrollView>
      {hasMore && (
        <View style={[styles.more, { backgroundColor: raised }]}>
          <IconButton
            icon="chevron-forward"
            tone="accent"
            label={t('home.moreChips')}
            testID="toast-more"
            repeats
            onPress={turn}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingHorizontal: INSET, paddingBottom: space.xs },
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: PILL_HEIGHT / 2,
    overflow: 'hidden',
  },
  more: { position: 'absolute', top: 0, right: 0, borderBottomRightRadius: radii.lg },
});
