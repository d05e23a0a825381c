import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useHomePart from '../../hooks/useHomePart';
import Chip from '../Chip';
import { TYPE_ICONS } from '../Icon';
import Notice from '../Notice';

export default function StaleSleepNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const sleep = useHomePart(
    ({ staleSleep, now }) =>
      staleSleep && { id: staleSleep.id, when: format.dayAndTime(staleSleep.started_at, now) },
  );
  if (!sleep) return null;

  return (
    <Notice icon={TYPE_ICONS.sleep} message={t('home.staleSleep', { when: sleep.when })}>
      <Chip
        label={t('entry.addEnd')}
        testID="fix-sleep"
        onPress={() => navigation.navigate('Entry', { id: sleep.id })}
      />
    </Notice>
  );
}
