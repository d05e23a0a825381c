import { MILKS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { fontScale, space } from '../../theme';
import Card from '../Card';
import TextField from '../TextField';
import ChoiceField from './ChoiceField';
import QuantityField from './QuantityField';
import RecentFoods from './RecentFoods';
import RecentMedicines from './RecentMedicines';

const CHOICES = { milk: MILKS };
const NORMAL_TEMPERATURE_C = 37;
const IN_PAIRS = ['side', 'share'];

function MinutesField({ label, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('entry.inMinutes', { label })}
      inputMode="numeric"
      selectTextOnFocus
      {...props}
    />
  );
}

function ShareField({ field, label, ...props }) {
  const { t } = useTranslation();
  const unit = useFormat().unit(field);
  return (
    <TextField
      label={t('entry.inUnit', { label, unit })}
      inputMode="decimal"
      selectTextOnFocus
      {...props}
    />
  );
}

/** What the chips alone would leave unsaid of a nursing. */
function sideHint({ description, edited }, t) {
  if (!description.isNursing) return undefined;
  if (!description.side) return t('entry.sideUnknown');
  const hasBoth = edited.left_seconds > 0 && edited.right_seconds > 0;
  return hasBoth ? t('entry.lastSide', { side: t(`chips.${description.kind}`) }) : undefined;
}

/** An entry's kind, and the details that its description gives it. `focus` names one to type in. */
export default function DetailFields({ form, focus, habits, choose }) {
  const { t } = useTranslation();
  const { choices, kind } = form.description;
  const inputs = form.inputs.filter(({ control }) => control !== 'note');
  if (choices.length + inputs.length === 0) return null;

  // Where a stepper starts, by the input's label.
  const usual = {
    amount_ml: habits.bottle?.amount_ml,
    top_up: habits.topUp?.amount_ml,
    pumped: habits.others?.find((other) => other.other_kind === kind && other.amount_ml)?.amount_ml,
    temperature_c: NORMAL_TEMPERATURE_C,
  };

  function draw({ name, field, control, label }) {
    const props = { ...form.input(name), testID: name.replace('_', '-') };
    if (control === 'choice') return <ChoiceField choices={CHOICES[field]} {...props} />;
    props.autoFocus = field === focus;
    if (control === 'line') return <TextField autoCorrect={false} {...props} />;
    if (control === 'quantity')
      return <QuantityField field={field} usual={usual[label]} {...props} />;
    if (control === 'share') return <ShareField field={field} {...props} />;
    return <MinutesField {...props} />;
  }

  return (
    <Card style={styles.card}>
      {choices.length > 0 && (
        <View style={styles.whole}>
          <ChoiceField
            label={t('entry.kind')}
            testID="kind"
            choices={choices}
            value={kind}
            hint={sideHint(form, t)}
            onChange={choose.kind}
          />
          {kind === 'medicine' && (
            <RecentMedicines form={form} others={habits.others} choose={choose.medicine} />
          )}
          {kind === 'solids' && <RecentFoods input={form.input('food')} foods={habits.foods} />}
        </View>
      )}
      {inputs.map((input) => (
        <View
          key={input.name}
          style={IN_PAIRS.includes(input.control) ? styles.half : styles.whole}
        >
          {draw(input)}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  whole: { width: '100%', gap: space.md },
  half: { flexGrow: 1, flexBasis: 110 * Math.min(fontScale(), 2) },
});
