import { useTranslation } from 'react-i18next';
import useLog from '../../hooks/useLog';
import usePartnerBehind from '../../hooks/usePartnerBehind';
import { useSettings } from '../../stores/settings';
import Chip from '../Chip';
import Notice from '../Notice';

function Behind({ childList, isDismissible }) {
  const { t } = useTranslation();
  const newest = childList.at(-1).id;
  const isDismissed = useSettings(({ toldPartnerBehind }) => toldPartnerBehind === newest);
  if (!usePartnerBehind() || (isDismissible && isDismissed)) return null;
  return (
    <Notice
      testID="partner-behind"
      message={t('children.partnerBehind', { name: childList[0].name })}
    >
      {isDismissible && (
        <Chip
          label={t('common.ok')}
          testID="dismiss-partner-behind"
          onPress={() => useSettings.setState({ toldPartnerBehind: newest })}
        />
      )}
    </Notice>
  );
}

/** Says that the partner's app shows only the first child. On Home it `isDismissible`, for each new child. */
export default function PartnerBehindNotice(props) {
  const children = useLog()?.children ?? [];
  return children.length > 1 ? <Behind childList={children} {...props} /> : null;
}
