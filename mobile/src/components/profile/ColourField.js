import { MEMBER_COLOURS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { radii } from '../../theme';
import Field from '../Field';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

/** A parent's colour. Those that are `taken` by the partner are not offered. */
export default function ColourField({ value, onChange, taken }) {
  const { t } = useTranslation();
  const { members } = usePalette();
  return (
    <Field label={t('profile.colour')}>
      <Row wrap gap={0} role="radiogroup" aria-label={t('profile.colour')}>
        {MEMBER_COLOURS.filter((colour) => !taken.includes(colour)).map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-checked={colour === value}
            label={t(`members.colours.${colour}`)}
            testID={`colour-${colour}`}
            onPress={() => onChange(colour)}
          >
            <View style={[styles.swatch, { backgroundColor: members[colour] }]}>
              {colour === value && <Icon name="checkmark" tone="onFill" />}
            </View>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
