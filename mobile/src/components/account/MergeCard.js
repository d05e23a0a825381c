import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import usePairing from '../../hooks/account/usePairing';
import { space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import ThemedText from '../ThemedText';
import ChildPairing from './ChildPairing';
import OwnRecords from './OwnRecords';

/**
 * The merge question, for a join and a sign-in alike. `choice` is a `MergeChoice`, `labels` words
 * the `merge` and `without` buttons, and `step` is the step that `onAnswer(merge, pairing)` starts.
 */
export default function MergeCard({ choice, heading, effect, labels, step, onAnswer, children }) {
  const { t } = useTranslation();
  const { own, brings, baby, isRejoin } = choice;
  const paired = usePairing(choice);
  const { suggestMerge } = paired;
  const answers = own ? [suggestMerge, !suggestMerge] : [true];

  return (
    <Card>
      {own && (
        <>
          <ThemedText role="heading" aria-level={2} variant="strong">
            {heading ?? t(isRejoin ? 'merge.hasCopy' : 'merge.hasRecords')}
          </ThemedText>
          {brings && <OwnRecords summary={brings} />}
          {baby && <ChildPairing {...paired} />}
          {baby && (
            <ThemedText variant="caption" tone="quiet">
              {effect ?? t(isRejoin ? 'merge.rejoinEffect' : 'merge.effect')}
            </ThemedText>
          )}
        </>
      )}
      {children}
      <View style={styles.answers}>
        {answers.map((merge, index) => (
          <Button
            key={merge}
            variant={index === 0 ? 'main' : 'outline'}
            label={merge ? labels.merge : labels.without}
            testID={merge ? 'join-confirm' : 'join-without'}
            busy={step.isPending && step.variables.merge === merge}
            disabled={step.isPending || (merge && paired.undecided.length > 0)}
            onPress={() => onAnswer(merge, paired.pairing)}
          />
        ))}
      </View>
      {own && (
        <ThemedText variant="caption" tone="quiet" centred>
          {t('merge.nothingDeleted')}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { gap: space.sm },
});
