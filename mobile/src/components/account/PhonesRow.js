import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import BusyRow from '../BusyRow';

/** What `usePhones` gives: how many phones are signed in, and the way to sign the others out. */
export default function PhonesRow({ count, start, isPending }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasOthers = count > 1;
  return (
    <BusyRow
      icon="phone-portrait-outline"
      title={hasOthers ? t('phones.several', { n: format.number(count) }) : t('phones.one')}
      detail={hasOthers ? t('phones.signOutOthers') : undefined}
      testID="signed-in-phones"
      busy={isPending}
      onPress={hasOthers ? start : undefined}
    />
  );
}
