import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import Notice from '../Notice';
import Row from '../Row';
import ThemedText from '../ThemedText';

function Baby({ heading, baby }) {
  return (
    <View accessible style={styles.baby}>
      <ThemedText variant="caption" tone="quiet" centred>
        {heading}
      </ThemedText>
      <ThemedText variant="strong" centred>
        {baby.name}
      </ThemedText>
      <ThemedText variant="caption" centred>
        {useFormat().date(baby.birth_date)}
      </ThemedText>
    </View>
  );
}

/** The two babies of a merge side by side, if their names or birth dates differ. */
export default function BabyDifference({ own, shared }) {
  const { t } = useTranslation();
  const isSameDay = own.birth_date === shared.birth_date;
  if (isSameDay && own.name === shared.name) return null;

  return (
    <View testID="baby-differs" style={styles.difference}>
      <Notice
        tone={isSameDay ? 'accent' : 'warning'}
        icon={isSameDay ? 'information-circle-outline' : undefined}
        message={t(isSameDay ? 'merge.otherName' : 'merge.otherBirthDate')}
      />
      <Row style={styles.babies}>
        <Baby heading={t('merge.ownBaby')} baby={own} />
        <Baby heading={t('merge.sharedBaby')} baby={shared} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { gap: space.md },
  babies: { alignItems: 'flex-start' },
  baby: { flex: 1 },
});
