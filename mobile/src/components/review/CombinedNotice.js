import { useTranslation } from 'react-i18next';
import useSeparate from '../../hooks/useSeparate';
import Chip from '../Chip';
import Notice from '../Notice';

/** Says that an entry was two, and undoes that Combine long after its toast has gone. */
export default function CombinedNotice({ entry, onSeparated }) {
  const { t } = useTranslation();
  const separate = useSeparate();
  return (
    <Notice icon="copy-outline" tone="accent" message={t('review.isCombined')}>
      <Chip
        label={t('review.separate')}
        testID="separate"
        onPress={async () => (await separate(entry)) && onSeparated()}
      />
    </Notice>
  );
}
