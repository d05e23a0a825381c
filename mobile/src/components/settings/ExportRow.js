import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useExport from '../../hooks/useExport';
import BusyRow from '../BusyRow';
import Icon from '../Icon';

const ICONS = { entries: 'list-outline', measurements: 'trending-up-outline' };

/** Shares the current log's 'entries' or 'measurements' as a CSV file. */
export default function ExportRow({ kind }) {
  const { t } = useTranslation();
  const { exportCsv } = useExport();
  const [isBusy, setBusy] = useState(false);

  async function share() {
    setBusy(true);
    await exportCsv(kind);
    setBusy(false);
  }

  return (
    <BusyRow
      icon={ICONS[kind]}
      title={t(`settings.exports.${kind}`)}
      detail={t(`settings.exportDetails.${kind}`)}
      testID={`export-${kind}`}
      busy={isBusy}
      onPress={share}
      trailing={<Icon name="share-outline" tone="quiet" size={20} />}
    />
  );
}
