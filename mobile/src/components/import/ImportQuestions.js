import { useTranslation } from 'react-i18next';
import Card from '../Card';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';
import Segments from '../Segments';

/** What the files cannot tell. Nothing is chosen on a guess: a wrong unit would change every amount. */
export default function ImportQuestions({ questions, answers, onAnswer }) {
  const { t } = useTranslation();

  function choicesOf({ name, choices }) {
    if (name === 'child') {
      return (
        <Row wrap>
          {choices.map((child, at) => (
            <Chip
              key={child}
              label={child}
              testID={`import-child-${at}`}
              selected={answers.child === child}
              onPress={() => onAnswer(name, child)}
            />
          ))}
        </Row>
      );
    }
    return (
      <Segments
        label={t(`import.questions.${name}`)}
        options={choices.map((value) => ({
          value,
          label: name === 'order' ? t(`import.orders.${value}`) : t(`units.${value}`),
          testID: `import-${value}`,
        }))}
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
