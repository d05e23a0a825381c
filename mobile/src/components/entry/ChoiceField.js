import { useTranslation } from 'react-i18next';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';

/** An entry's kind, or a bottle's milk. Tapping the chosen one again clears it. */
export default function ChoiceField({ label, choices, value, onChange, testID }) {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <Row wrap gap={6}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            fill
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
