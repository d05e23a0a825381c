import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BabyFields from '../components/profile/BabyFields';
import Button from '../components/Button';
import Card from '../components/Card';
import HeroPage from '../components/HeroPage';
import ImportChildren from '../components/import/ImportChildren';
import ImportPreview from '../components/import/ImportPreview';
import ImportProgress from '../components/import/ImportProgress';
import ImportQuestions from '../components/import/ImportQuestions';
import ImportStart from '../components/import/ImportStart';
import RefusalNotice from '../components/import/RefusalNotice';
import Notice from '../components/Notice';
import PartialLogNotice from '../components/status/PartialLogNotice';
import ThemedText from '../components/ThemedText';
import WhoField from '../components/profile/WhoField';
import { toDateText } from '../domain/calendar';
import useFormat from '../hooks/useFormat';
import useImport from '../hooks/useImport';
import useImportConfirm from '../hooks/useImportConfirm';
import useLog from '../hooks/useLog';
import { space } from '../theme';

export default function ImportScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const ofLog = useLog()?.children ?? [];
  const steps = useImport();
  const { source, answers, pairing, summary, refusal, progress, pick, answer, answerForChild } =
    steps;
  const { confirm, isAdding, form } = useImportConfirm(steps);
  const apps = source && [...new Set(source.files.map(({ app }) => app))].join(', ');
  const count = summary?.records;
  const hasNothing = count === 0 && !summary.corrected;

  function describeAction() {
    if (!summary) return t('import.addThem');
    const records = format.count('records', count || summary.corrected);
    return count ? t('import.add', { records }) : t('import.correct', { records });
  }

  function describeDates() {
    if (!summary?.from) return '';
    const [from, to] = [summary.from, summary.to].map((instant) =>
      format.date(toDateText(instant)),
    );
    return from === to ? from : t('merge.span', { from, to });
  }

  const footer = (
    <View style={styles.footer}>
      {refusal && <RefusalNotice role="alert" testID="import-refusal" refusal={refusal} />}
      {source && form?.problem && (
        <Notice role="alert" testID="start-problem" message={form.problem} />
      )}
      {progress && <ImportProgress {...progress} />}
      {/* There from the first row read, so that it takes a touch as soon as the preview shows. */}
      {(source || progress) && !hasNothing && (
        <Button
          label={describeAction()}
          testID="import-confirm"
          busy={isAdding}
          disabled={!summary}
          onPress={() => confirm()}
        />
      )}
      <Button
        variant={source && !hasNothing ? 'link' : 'main'}
        label={t(source ? 'import.pickOthers' : 'import.pick')}
        testID="import-pick"
        disabled={isAdding}
        onPress={pick}
      />
    </View>
  );

  return (
    <HeroPage
      back
      icon="download-outline"
      title={apps ? t('import.from', { apps }) : t('import.title')}
      message={source ? describeDates() : t('import.intro')}
      footer={footer}
    >
      <PartialLogNotice />
      {!source && <ImportStart />}
      {source?.questions.length > 0 && !isAdding && (
        <ImportQuestions questions={source.questions} answers={answers} onAnswer={answer} />
      )}
      {pairing?.isAsked && !isAdding && (
        <ImportChildren pairs={pairing.pairs} ofLog={ofLog} onAnswer={answerForChild} />
      )}
      {form && count > 0 && (
        <Card>
          <ThemedText role="heading" aria-level={2} variant="strong">
            {t('import.newLog')}
          </ThemedText>
          <BabyFields control={form.control} />
          <WhoField control={form.control} />
        </Card>
      )}
      {summary && (
        <ImportPreview source={source} pairs={pairing.pairs} summary={summary} ofLog={ofLog} />
      )}
    </HeroPage>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
});
