import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useStanding from '../../hooks/account/useStanding';
import { useProgressWords } from '../../hooks/useDownload';
import Notice from '../Notice';

function Part({ style, isComing }) {
  const { t } = useTranslation();
  const progress = useProgressWords();
  return (
    <View style={style}>
      <Notice
        icon={isComing ? 'cloud-download-outline' : 'cloud-offline-outline'}
        tone="accent"
        testID="partial-log"
        message={isComing ? t('sync.partial.notice', { progress }) : t('sync.partial.cutShort')}
      />
    </View>
  );
}

/** Goes above a list that may have gaps: the log is still coming down, or stopped part of the way. */
export default function PartialLogNotice({ style }) {
  const { isWhole, isCutShort } = useStanding();
  return isWhole && !isCutShort ? null : <Part style={style} isComing={!isWhole} />;
}
