import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';

const FIT_IN_A_ROW = 4;

/** An entry's kind, or a bottle's milk. A tap on the chosen one gives `null`. */
export default function ChoiceField({ label, hint, choices, value, onChange, testID }) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint}>
      <Row wrap gap={6}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            fill
            style={choices.length > FIT_IN_A_ROW && styles.third}
            label={t([`chips.${choice}`, `kinds.${choice}`])}
            spokenLabel={t(`kinds.${choice}`)}
            testID={`${testID}-${choice}`}
            selected={value === choice}
            onPress={() => onChange(value === choice ? null : choice)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Three and two, never four and one left over.
  third: { minWidth: '28%' },
});
