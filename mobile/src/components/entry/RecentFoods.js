import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { namesFood, toggleFood } from '../../domain/entryFoods';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';

const MOST_SHOWN = 6;

/** The `foods` that were eaten lately. A tap adds one to the `input`, and a second takes it out. */
export default function RecentFoods({ input, foods }) {
  const { t } = useTranslation();
  if (foods.length === 0) return null;
  return (
    <Field label={t('entry.recentFoods')}>
      <Row wrap gap={6}>
        {foods.slice(0, MOST_SHOWN).map((food, index) => (
          <Chip
            key={food}
            label={food}
            testID={`recent-food-${index}`}
            selected={namesFood(input.value, food)}
            style={styles.chip}
            onPress={() => input.onChange(toggleFood(input.value, food))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
