import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import ListRow from '../ListRow';
import Section from '../Section';

const LONGEST_VALUE = 40;

/** Rows counted by reason, each with where the first of them is. `tallies` are an `ImportSummary`'s. */
export default function ImportReasons({ title, tallies }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = Object.entries(tallies);
  if (reasons.length === 0) return null;

  function describe({ count, file, row, value }) {
    const place = t(count === 1 ? 'import.row' : 'import.firstRow', {
      file,
      row: format.number(row),
    });
    const characters = [...(value ?? '')];
    const shown = characters.slice(0, LONGEST_VALUE).join('');
    return value ? `${place}: ${shown}${characters.length > LONGEST_VALUE ? '…' : ''}` : place;
  }

  return (
    <Section title={title}>
      {reasons.map(([reason, tally]) => (
        <ListRow
          key={reason}
          testID={`import-${reason}`}
          title={t(`import.reasons.${reason}`)}
          detail={describe(tally)}
          value={format.number(tally.count)}
        />
      ))}
    </Section>
  );
}
