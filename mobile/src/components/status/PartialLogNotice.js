import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useStanding from '../../hooks/account/useStanding';
import { useProgressWords } from '../../hooks/useDownload';
import Notice from '../Notice';

function Progress({ style }) {
  const { t } = useTranslation();
  const message = t('sync.partial.notice', { progress: useProgressWords() });
  return (
    <View style={style}>
      <Notice icon="cloud-download-outline" tone="accent" testID="partial-log" message={message} />
    </View>
  );
}

/** Goes above a list that may have gaps, while the log is still coming down. */
export default function PartialLogNotice({ style }) {
  return useStanding().isWhole ? null : <Progress style={style} />;
}
