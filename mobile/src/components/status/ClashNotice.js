import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useClash from '../../hooks/useClash';
import useRecordLink from '../../hooks/useRecordLink';
import Chip from '../Chip';
import Notice from '../Notice';

function Clash({ kind, record, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, route } = useRecordLink(kind, record);
  return (
    <Notice
      icon="git-compare-outline"
      testID="notice-clash"
      message={t('sync.clash', { record: title })}
    >
      <Chip
        label={t('sync.check')}
        testID="follow-clash"
        onPress={() => navigation.navigate(...route)}
      />
      <Chip label={t('common.ok')} testID="dismiss-clash" onPress={onDismiss} />
    </Notice>
  );
}

/** Says that one parent's edit gave way to the other's, for one record at a time. */
export default function ClashNotice() {
  const { clash, dismiss } = useClash();
  return clash ? <Clash {...clash} onDismiss={dismiss} /> : null;
}
