import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { fontScale, space } from '../../theme';
import Chip from '../Chip';
import { LARGEST_WITH_ICON } from '../ListRow';
import Touchable from '../Touchable';
import { rowLayout, rowParts } from './rowParts';
import SwipeButtons from './SwipeButtons';

function TwiceMark({ twice, style, onPress }) {
  const { t } = useTranslation();
  return (
    <View style={[fontScale() <= LARGEST_WITH_ICON && styles.underWords, style]}>
      <Chip
        icon={twice === 'given' ? 'alert-circle-outline' : 'copy-outline'}
        label={t(`review.marks.${twice}`)}
        testID="review-mark"
        onPress={onPress}
        style={styles.mark}
      />
    </View>
  );
}

/** An entry in a `list` of `useTimeline`. A press opens it, and a swipe shows Edit and Delete. */
function TimelineRow({ row, list }) {
  const { palette, swipe, actions, act } = list;
  const offset = useStore(swipe.store, (slid) => (slid.key === row.key ? slid.offset : null));
  const words = list.wordsOf(row);
  const slide = offset !== null && { transform: [{ translateX: offset }] };
  const rule = [styles.rule, { borderColor: palette.hairline }];

  return (
    <>
      <Touchable
        label={words.label}
        testID={`${list.testPrefix}-${row.entry.id}`}
        style={[rowLayout, styles.inset, styles.swiped, !row.twice && rule, slide]}
        delayPressIn={0}
        onPressIn={() => swipe.touch(row.key)}
        onPress={() => swipe.press(row.key) && act('edit', row.entry)}
        accessibilityActions={list.spokenActions}
        onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName, row.entry)}
      >
        {rowParts(words, palette)}
      </Touchable>
      {row.twice && (
        <TwiceMark
          twice={row.twice}
          style={[styles.inset, rule, slide]}
          onPress={() => act('review', row.entry)}
        />
      )}
      {slide && (
        <SwipeButtons
          actions={actions}
          style={slide}
          onPress={(name) => {
            swipe.close();
            act(name, row.entry);
          }}
        />
      )}
    </>
  );
}

// Each read of the log makes new objects, and a tap should draw only its own row.
export default memo(
  TimelineRow,
  (before, after) =>
    before.list === after.list && replaceEqualDeep(before.row, after.row) === before.row,
);

const styles = StyleSheet.create({
  inset: { marginHorizontal: space.lg },
  rule: { borderBottomWidth: 1 },
  // A browser would otherwise take a sideways drag for itself.
  swiped: { touchAction: 'pan-y' },
  underWords: { paddingLeft: 56 },
  mark: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: -space.xs, marginBottom: space.xs },
});
