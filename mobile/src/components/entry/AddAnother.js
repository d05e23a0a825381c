import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Chip from '../Chip';
import ThemedText from '../ThemedText';
import { askForType } from './askForType';

// What a carer's sheet is made of.
const USUAL = [
  ['feed', 'bottle'],
  ['feed', 'solids'],
  ['diaper', 'wet'],
  ['diaper', 'dirty'],
  ['sleep'],
];
// The footer must leave room for the form.
const MAX_SCALE = 1.3;

/** One tap saves this entry and begins the next, with `onAdd({ type, chosen?, isTimeFirst })`. */
export default function AddAnother({ onAdd }) {
  const { t } = useTranslation();
  const title = t('entry.addAnother');

  // On a sheet, the time is what differs from one line to the next.
  const add = (type, kind) => onAdd({ type, chosen: kind && { kind }, isTimeFirst: true });

  const chip = (id, label, onPress) => (
    <Chip
      key={id}
      fill
      isAnswer
      // Or it would pass for a kind of this entry.
      label={`+ ${label}`}
      spokenLabel={`${title}: ${label}`}
      maxScale={MAX_SCALE}
      testID={`another-${id}`}
      onPress={onPress}
    />
  );

  async function addOfAnyType() {
    const type = await askForType(t, t('entry.addMessage'));
    if (type) add(type);
  }
  const more = chip('more', t('entry.more'), addOfAnyType);

  return (
    <View>
      <ThemedText variant="caption" tone="quiet" maxScale={MAX_SCALE}>
        {title}
      </ThemedText>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {USUAL.map(([type, kind]) =>
          chip(kind ?? type, t(kind ? `chips.${kind}` : `types.${type}`), () => add(type, kind)),
        )}
        {more}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, gap: space.xs },
});
