import { useTranslation } from 'react-i18next';
import { KINDS_OF_TYPE } from '../../domain/entryForm';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';

/** An entry's kind. Tapping the chosen one again clears it. */
export default function KindField({ type, form }) {
  const { t } = useTranslation();
  const { field, choices } = KINDS_OF_TYPE[type];
  const { value, onChange } = form.field(field);
  return (
    <Field label={t('entry.kind')}>
      <Row wrap gap={6}>
        {choices.map((kind) => (
          <Chip
            key={kind}
            fill
            label={t(`chips.${kind}`)}
            spokenLabel={t(`kinds.${kind}`)}
            testID={`kind-${kind}`}
            selected={value === kind}
            onPress={() => onChange(value === kind ? null : kind)}
          />
        ))}
      </Row>
    </Field>
  );
}
