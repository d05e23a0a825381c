import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ONE_CHILD } from '../../domain/import/children';
import Card from '../Card';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';
import Segments from '../Segments';

// Their choices quote the file, and can be of any length and number.
const AS_CHIPS = ['child', 'encoding'];

/** What the files cannot tell. Nothing is chosen on a guess: a wrong unit would change every amount. */
export default function ImportQuestions({ questions, answers, onAnswer }) {
  const { t } = useTranslation();

  function optionsOf({ name, choices, samples }) {
    if (name === 'child') {
      return [
        ...choices.map((value, at) => ({ value, label: value, testID: `import-child-${at}` })),
        { value: ONE_CHILD, label: t('import.oneChild'), testID: 'import-one-child' },
      ];
    }
    const wordsOf = (value) => t(name === 'order' ? `import.orders.${value}` : `units.${value}`);
    return choices.map((value, at) => ({
      value,
      label: samples?.[at] ?? wordsOf(value),
      testID: `import-${value}`,
    }));
  }

  function choicesOf(question) {
    const { name } = question;
    if (AS_CHIPS.includes(name)) {
      return (
        <Row wrap>
          {optionsOf(question).map(({ value, ...chip }) => (
            <Chip
              key={chip.testID}
              {...chip}
              style={styles.chip}
              selected={answers[name] === value}
              onPress={() => onAnswer(name, value)}
            />
          ))}
        </Row>
      );
    }
    return (
      <Segments
        label={t(`import.questions.${name}`)}
        options={optionsOf(question)}
        value={answers[name] ?? null}
        onChange={(value) => onAnswer(name, value)}
      />
    );
  }

  return (
    <Card testID="import-questions">
      {questions.map((question) => (
        <Field
          key={question.name}
          label={t(`import.questions.${question.name}`)}
          hint={question.example && t('import.inFile', { value: question.example })}
        >
          {choicesOf(question)}
        </Field>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
