import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { space } from '../../theme';
import Chip from '../Chip';
import EntryRow from './EntryRow';
import SwipeActions from './SwipeActions';

function TwiceMark({ twice, onPress }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={twice === 'given' ? 'alert-circle-outline' : 'copy-outline'}
      label={t(`review.marks.${twice}`)}
      testID="review-mark"
      onPress={onPress}
      style={styles.mark}
    />
  );
}

function TimelineRow({ row, testPrefix, onDelete }) {
  const navigation = useNavigation();
  const { id } = row.entry;

  return (
    <View style={[styles.row, { borderColor: usePalette().hairline }]}>
      <SwipeActions
        id={id}
        onEdit={() => navigation.navigate('Entry', { id })}
        onDelete={() => onDelete(row.entry)}
      >
        {(props) => <EntryRow row={row} testID={`${testPrefix}-${id}`} {...props} />}
      </SwipeActions>
      {row.twice && (
        <TwiceMark twice={row.twice} onPress={() => navigation.navigate('Review', { id })} />
      )}
    </View>
  );
}

// Each read of the log makes new objects, and a tap should redraw only its own row.
export default memo(TimelineRow, (before, after) => replaceEqualDeep(before, after) === before);

const styles = StyleSheet.create({
  row: { marginHorizontal: space.lg, borderBottomWidth: 1 },
  mark: { alignSelf: 'flex-start', marginLeft: 56, marginTop: -space.xs, marginBottom: space.xs },
});
