import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import useExport from '../hooks/useExport';
import usePalette from '../hooks/usePalette';
import Icon from './Icon';
import ListRow from './ListRow';

const ICONS = { entries: 'list-outline', measurements: 'trending-up-outline' };

/** Shares the current log's 'entries' or 'measurements' as a CSV file. */
export default function ExportRow({ kind }) {
  const { t } = useTranslation();
  const { tones } = usePalette();
  const exportCsv = useExport();
  const [isBusy, setBusy] = useState(false);

  async function share() {
    setBusy(true);
    await exportCsv(kind);
    setBusy(false);
  }

  return (
    <ListRow
      icon={ICONS[kind]}
      title={t(`settings.exports.${kind}`)}
      detail={t(`settings.exportDetails.${kind}`)}
      testID={`export-${kind}`}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={share}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={tones.quiet} />
        ) : (
          <Icon name="share-outline" tone="quiet" size={20} />
        )
      }
    />
  );
}
