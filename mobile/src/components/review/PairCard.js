import { combinedEntry, disagreements } from '@baby-log/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayOf } from '../../domain/calendar';
import { childToName } from '../../domain/children';
import { isDosePair } from '../../domain/duplicates';
import useFormat from '../../hooks/useFormat';
import useLog from '../../hooks/useLog';
import useNow from '../../hooks/useNow';
import { describeDetail } from '../../i18n/describeEntry';
import { fontScale, space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Field from '../Field';
import Row from '../Row';
import SectionLabel from '../SectionLabel';
import Segments from '../Segments';
import ThemedText from '../ThemedText';
import EntryRow from '../timeline/EntryRow';

/** Where a pair disagrees, each with its two `options`. Values that read alike are no question. */
function questionsOf(pair, t, format) {
  const optionsOf = (field) =>
    pair.map((entry) => ({
      value: entry.id,
      label: describeDetail(entry, field, t, format),
      testID: `choose-${field}-${entry.id}`,
    }));
  return disagreements(pair)
    .map((field) => ({ field, options: optionsOf(field) }))
    .filter(({ options: [a, b] }) => a.label && b.label && a.label !== b.label);
}

/** Two entries that may be one event, what Combine would make of them, and the two answers. */
export default function PairCard({ pair, onCombine, onKeepBoth }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const child = childToName(useLog(), pair[0]);
  const [choices, setChoices] = useState({});
  const [hasTried, setTried] = useState(false);
  const questions = questionsOf(pair, t, format);
  const isChosen = questions.every(({ field }) => choices[field]);
  const isDose = isDosePair(pair);

  return (
    <Card testID="review-pair" style={styles.card}>
      <SectionLabel>
        {[child?.name, format.day(pair[0].started_at, today)].filter(Boolean).join(' · ')}
      </SectionLabel>
      <View>
        {pair.map((entry) => (
          <EntryRow key={entry.id} row={{ entry }} isWhole />
        ))}
      </View>
      {isDose && <ThemedText variant="strong">{t('review.doseQuestion')}</ThemedText>}
      {questions.map(({ field, options }) => {
        const label = t([`review.which.${field}`, 'review.which.amount']);
        const error = hasTried && !choices[field] && t('review.chooseFirst');
        return (
          <Field key={field} label={label} error={error}>
            <Segments
              label={label}
              options={options}
              value={choices[field] ?? null}
              onChange={(id) => setChoices({ ...choices, [field]: id })}
            />
          </Field>
        );
      })}
      {isChosen && (
        <Card surface="tinted" testID="review-result" style={styles.result}>
          <ThemedText variant="label">
            {t(isDose ? 'review.doseResult' : 'review.result')}
          </ThemedText>
          <EntryRow row={{ entry: combinedEntry(pair, choices) }} isWhole />
        </Card>
      )}
      <Row wrap style={styles.answers}>
        <Button
          variant="outline"
          label={t(isDose ? 'review.givenTwice' : 'review.keepBoth')}
          testID="keep-both"
          onPress={onKeepBoth}
          style={styles.answer}
        />
        <Button
          // Only the parents know how many doses were given, so the app leans neither way.
          variant={isDose ? 'outline' : 'main'}
          label={t(isDose ? 'review.givenOnce' : 'review.combine')}
          testID="combine"
          onPress={() => (isChosen ? onCombine(choices) : setTried(true))}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  result: { padding: space.md, paddingBottom: space.xs, gap: 0 },
  answers: { rowGap: space.sm },
  answer: { flexGrow: 1, flexBasis: 110 * fontScale() },
});
