import { useTranslation } from 'react-i18next';
import { toDateText } from '../../domain/calendar';
import Notice from '../Notice';

/** Warns, for each child of the log who would get records, if they look like another child's. */
export default function ChildWarnings({ pairs, summary, ofLog }) {
  const { t } = useTranslation();

  return ofLog.map(({ id, name: baby, birth_date }) => {
    const { records, from } = summary.children[id] ?? {};
    if (!records) return null;
    const theirs = pairs.filter(({ choice }) => choice === id);
    if (theirs.length === 1 && theirs[0].isNamedOtherwise) {
      const message = t('import.otherChild', { name: theirs[0].child.name, baby });
      return <Notice key={id} testID="import-other-baby" message={message} />;
    }
    if (!from || toDateText(from) >= birth_date) return null;
    return (
      <Notice key={id} testID="import-before-birth" message={t('import.beforeBirth', { baby })} />
    );
  });
}
