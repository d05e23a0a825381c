import { useTranslation } from 'react-i18next';
import Card from '../Card';
import Field from '../Field';
import Segments from '../Segments';
import Choices from './Choices';

/** What the files cannot tell. Nothing is chosen on a guess: a wrong unit would change every amount. */
export default function ImportQuestions({ questions, answers, onAnswer }) {
  const { t } = useTranslation();

  function ask({ name, choices, samples, example }) {
    const wordsOf = (value) => t(name === 'order' ? `import.orders.${value}` : `units.${value}`);
    const question = {
      label: t(`import.questions.${name}`),
      options: choices.map((value, at) => ({
        value,
        label: samples?.[at] ?? wordsOf(value),
        testID: `import-${value}`,
      })),
      value: answers[name] ?? null,
      onChange: (value) => onAnswer(name, value),
    };
    if (samples) return <Choices key={name} {...question} />;
    return (
      <Field key={name} label={question.label} hint={t('import.inFile', { value: example })}>
        <Segments {...question} />
      </Field>
    );
  }

  return <Card testID="import-questions">{questions.map(ask)}</Card>;
}
