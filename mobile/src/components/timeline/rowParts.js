import { StyleSheet, View } from 'react-native';
import { fontScale, radii, space, wash } from '../../theme';
import { drawIcon } from '../Icon';
import { LARGEST_IN_COLUMNS, LARGEST_WITH_ICON } from '../ListRow';
import { drawBadge } from '../MemberBadge';
import { drawText } from '../ThemedText';

// A note may be long, so a row in a list shows only so many lines of it.
const NOTE_LINES = 3;

/**
 * What an entry's row holds, from the `words` of `useRowWords`. It is no component, and uses none of
 * the app's own: a list pays for each in every row. `isWhole` shows all of a long note.
 */
export function rowParts(words, palette, isWhole = false) {
  const { icon, tone, title, detail, detailTone, hasNote, time, isWaiting, badge } = words;
  const { tones } = palette;
  const isStacked = fontScale() > LARGEST_IN_COLUMNS;
  const lines = hasNote && !isWhole ? detail.split('\n').length - 1 + NOTE_LINES : undefined;
  const when = time && drawText(time, tones.quiet, { variant: 'caption' });
  const headline = drawText(title, tones.text, { variant: 'strong', maxScale: 1.8 });
  const more =
    detail !== '' &&
    drawText(detail, tones[detailTone], { variant: 'caption', numberOfLines: lines });
  const mark = isWaiting && drawIcon('cloud-offline-outline', tones.quiet, 14);

  return (
    <>
      {fontScale() <= LARGEST_WITH_ICON && (
        <View style={[styles.tile, { backgroundColor: wash(tones[tone]) }]}>
          {drawIcon(icon, tones[tone])}
        </View>
      )}
      <View style={styles.words}>
        {headline}
        {isStacked && when}
        {more}
      </View>
      {mark}
      {!isStacked && when}
      {drawBadge(badge, palette)}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    minHeight: 62,
    paddingVertical: space.sm,
  },
  tile: {
    width: 44,
    height: 44,
    marginRight: space.xs,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
});

export const rowLayout = styles.row;
