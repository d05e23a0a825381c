import { useTranslation } from 'react-i18next';
import usePhones from '../../hooks/account/usePhones';
import useFormat from '../../hooks/useFormat';
import BusyRow from '../BusyRow';

/** How many phones are signed in, with the way to sign the others out. */
export default function PhonesRow() {
  const { t } = useTranslation();
  const format = useFormat();
  const { count, start, isPending } = usePhones();
  if (!count) return null;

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
