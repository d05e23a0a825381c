import { useTranslation } from 'react-i18next';
import { FIRST_CHILD, NEW_CHILD, NOBODY } from '../../domain/import/children';
import Card from '../Card';
import Choices from './Choices';
import MissingProfile from './MissingProfile';

/** Asks whose records each of a file's children has. `pairs` are those of `placeChildren`. */
export default function ImportChildren({ pairs, ofLog, onAnswer }) {
  const { t } = useTranslation();
  const words = {
    ...Object.fromEntries(ofLog.map(({ id, name }) => [id, name])),
    [FIRST_CHILD]: pairs.find(({ startsLog }) => startsLog)?.child.name,
    [NEW_CHILD]: t('import.children.new'),
    [NOBODY]: t('import.children.nobody'),
  };

  return (
    <Card testID="import-children">
      {pairs.map(({ child: { key, name }, choice, canBe, toComplete }, at) => (
        <Choices
          key={key}
          label={name ? t('import.children.whose', { name }) : t('import.children.whoseUnnamed')}
          options={canBe.map((value, place) => ({
            value,
            label: words[value],
            testID: `import-child-${at}-${ofLog[place] ? place : value}`,
          }))}
          value={choice}
          onChange={(value) => onAnswer(key, { choice: value })}
        >
          {toComplete && (
            <MissingProfile
              known={toComplete}
              ofLog={ofLog}
              onDone={(profile) => onAnswer(key, { choice, profile })}
            />
          )}
        </Choices>
      ))}
    </Card>
  );
}
