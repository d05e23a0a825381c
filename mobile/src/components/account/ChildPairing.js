import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import Chip from '../Chip';
import Row from '../Row';
import ThemedText from '../ThemedText';
import BabyDifference from './BabyDifference';

function Question({ child, free, answer, onAnswer, testID }) {
  const { t } = useTranslation();
  const born = useFormat().date(child.birth_date);
  const same = free.find(({ id }) => id === answer);
  const question = t('merge.children.which', { baby: child.name, born });
  if (free.length === 0)
    return <ThemedText>{t('merge.children.added', { baby: child.name })}</ThemedText>;

  return (
    <View testID={testID} style={styles.question}>
      <ThemedText variant="strong">{question}</ThemedText>
      <Row wrap role="radiogroup" aria-label={question} style={styles.answers}>
        {[...free, null].map((other, at) => (
          <Chip
            key={other?.id ?? at}
            role="radio"
            label={other?.name ?? t('merge.children.another')}
            selected={(other?.id ?? null) === answer}
            testID={`${testID}-${other ? at : 'another'}`}
            onPress={() => onAnswer(other?.id ?? null)}
            style={styles.answer}
          />
        ))}
      </Row>
      {same && <BabyDifference own={child} shared={same} />}
      {!same && (
        <ThemedText variant="caption" tone="quiet">
          {t(answer === null ? 'merge.children.added' : 'merge.children.choose', {
            baby: child.name,
          })}
        </ThemedText>
      )}
    </View>
  );
}

/** Shows what `usePairing` gives: a question about each child who is not plainly one of the log's. */
export default function ChildPairing({ unsure, undecided, free, pairing, choose }) {
  return unsure.map((child, at) => (
    <Question
      key={child.id}
      child={child}
      free={free}
      answer={undecided.includes(child) ? undefined : pairing[child.id]}
      onAnswer={(theirId) => choose(child.id, theirId)}
      testID={`pair-${at}`}
    />
  ));
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
  answer: { maxWidth: '100%' },
  answers: { rowGap: 0 },
});
