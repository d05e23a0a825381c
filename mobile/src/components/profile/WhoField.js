import { NAME_PRESETS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { presetOf } from '../../domain/members';
import useField from '../../hooks/useField';
import Chip from '../Chip';
import Field from '../Field';
import Input from '../Input';
import Row from '../Row';

/** Mum, Dad or a typed name, for the recorder's badge. It edits the form's `displayName`. */
export default function WhoField({ control }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField(control, 'displayName');

  return (
    <Field label={t('profile.who')} error={error}>
      <Row wrap>
        {Object.entries(NAME_PRESETS).map(([preset, stored]) => (
          <Chip
            key={preset}
            label={t(`members.${preset}`)}
            testID={`who-${preset}`}
            selected={value === stored}
            onPress={() => onChange(value === stored ? '' : stored)}
          />
        ))}
        <Input
          label={t('profile.ownName')}
          placeholder={t('profile.ownName')}
          testID="who-name"
          autoCapitalize="words"
          value={presetOf(value) ? '' : value}
          onChange={onChange}
          error={error}
          style={styles.name}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexBasis: 150 },
});
