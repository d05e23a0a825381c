import { LANGUAGES } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UNIT_CHOICES } from '../../domain/units';
import { useSettings } from '../../stores/settings';
import { fontScale, space } from '../../theme';
import Row from '../Row';
import Segments from '../Segments';
import ThemedText from '../ThemedText';

/**
 * The language or one unit, changed at once. `setting` is its name in the settings store. Children
 * stand in for its label.
 */
export default function PreferenceChoice({ setting, children }) {
  const { t } = useTranslation();
  const chosen = useSettings((settings) => settings[setting]);
  const label = t(`preferences.${setting}`);
  const options =
    setting === 'language'
      ? LANGUAGES.map((value) => ({
          value,
          label: t(`languages.${value}`),
          testID: `language-${value}`,
        }))
      : UNIT_CHOICES[setting].map((value) => ({
          value,
          label: t(`units.${value}`),
          testID: `unit-${value}`,
        }));

  return (
    <Row wrap style={styles.row}>
      <View style={styles.label}>
        {children ?? <ThemedText variant="strong">{label}</ThemedText>}
      </View>
      <Segments
        label={label}
        options={options}
        value={chosen}
        onChange={(value) => useSettings.setState({ [setting]: value })}
        style={styles.segments}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, rowGap: space.xs },
  label: { flexGrow: 100, flexShrink: 1 },
  segments: { flexGrow: 1, flexBasis: 148 * Math.min(fontScale(), 1.5) },
});
