import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import DeletedRow from '../components/history/DeletedRow';
import Page from '../components/Page';
import PartialLogNotice from '../components/status/PartialLogNotice';
import ThemedText from '../components/ThemedText';
import useStanding from '../hooks/account/useStanding';
import useDeleted from '../hooks/useDeleted';

export default function DeletedScreen() {
  const { t } = useTranslation();
  const { days, deleted, showMore, restore } = useDeleted();
  const { isWhole } = useStanding();
  const intro = t('deleted.intro', { days });

  return (
    <Page header={<Header back title={t('deleted.title')} />}>
      <PartialLogNotice />
      {deleted?.length === 0 && isWhole && (
        <EmptyState icon="trash-outline" title={t('deleted.emptyTitle')} message={intro} />
      )}
      {deleted?.length > 0 && <ThemedText tone="quiet">{intro}</ThemedText>}
      <View>
        {deleted?.map((item) => (
          <DeletedRow key={item.record.id} {...item} onRestore={() => restore(item)} />
        ))}
      </View>
      {showMore && (
        <Button variant="link" label={t('deleted.more')} testID="deleted-more" onPress={showMore} />
      )}
    </Page>
  );
}
