import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import Chip from '../Chip';
import { TYPE_ICONS } from '../Icon';
import Notice from '../Notice';

export default function StaleSleepNotice({ sleep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useFormat().dayAndTime(sleep.started_at, useNow());
  return (
    <Notice icon={TYPE_ICONS.sleep} message={t('home.staleSleep', { when })}>
      <Chip
        label={t('entry.addEnd')}
        testID="fix-sleep"
        onPress={() => navigation.navigate('Entry', { id: sleep.id })}
      />
    </Notice>
  );
}
