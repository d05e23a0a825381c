import { View } from 'react-native';
import usePalette from '../../hooks/usePalette';
import useRowWords from '../../hooks/useRowWords';
import { rowLayout, rowParts } from './rowParts';

/** An entry's row, outside a list: `row` is `{ entry }`. `isWhole` shows all of a long note. */
export default function EntryRow({ row, isWhole, ...props }) {
  const wordsOf = useRowWords();
  return (
    <View style={rowLayout} {...props}>
      {rowParts(wordsOf(row), usePalette(), isWhole)}
    </View>
  );
}
