import { useWindowDimensions } from 'react-native';
import { column, space } from '../../theme';
import Card from '../Card';
import AfterPaint from './AfterPaint';
import PatternChart from './PatternChart';
import PatternTable from './PatternTable';

const NARROW = 360;

/** A `patternOf`, drawn and in figures. Its width is worked out, since measuring takes a second pass. */
export default function Pattern({ pattern }) {
  const page = Math.min(useWindowDimensions().width, column.maxWidth);
  const card = { gap: space.sm, padding: page < NARROW ? space.sm : space.md };
  // Less the page's margins, and a card's border and padding.
  const width = page - 2 * (space.lg + 1 + card.padding);
  return (
    <>
      <Card style={card}>
        <PatternChart pattern={pattern} width={width} />
      </Card>
      {pattern.columns.length > 0 && (
        <AfterPaint>
          <Card style={card}>
            <PatternTable pattern={pattern} width={width} />
          </Card>
        </AfterPaint>
      )}
    </>
  );
}
