import { useTranslation } from 'react-i18next';
import useAddedTwice from '../../hooks/useAddedTwice';
import Chip from '../Chip';
import Notice from '../Notice';

/** Offers to make one child of two profiles with one name and birth date. */
export default function AddedTwiceNotice() {
  const { t } = useTranslation();
  const { name, makeOne } = useAddedTwice();
  if (!name) return null;
  return (
    <Notice icon="people-outline" testID="added-twice" message={t('home.children.twice', { name })}>
      <Chip label={t('home.children.makeOne')} testID="make-one-child" onPress={makeOne} />
    </Notice>
  );
}
