import { descriptionOf } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import useDoseWords from '../../hooks/useDoseWords';
import Notice from '../Notice';

/** The last dose of each of the day's `medicines`. It states what was logged, and advises nothing. */
export default function LastDoses({ medicines }) {
  const { t } = useTranslation();
  const { lineOf, doubt } = useDoseWords();
  const lines = medicines.map(({ last, today: count }) =>
    count > 1 ? t('home.medicine.counted', { dose: lineOf(last), n: count }) : lineOf(last),
  );
  return (
    <Notice
      icon={descriptionOf(medicines[0].last).icon}
      tone={doubt ? 'warning' : 'other'}
      testID="last-doses"
      message={[...lines, doubt].filter(Boolean).join('\n')}
    />
  );
}
