import { ENTRY_TYPES } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Page from '../components/Page';
import PickerBox from '../components/PickerBox';
import Timeline from '../components/timeline/Timeline';
import { fromDateText, toDateText } from '../domain/calendar';
import useFormat from '../hooks/useFormat';
import useHistory from '../hooks/useHistory';
import useNow from '../hooks/useNow';
import useTabBarSpace from '../hooks/useTabBarSpace';
import { space } from '../theme';

export default function HistoryScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(toDateText);
  const { clearance } = useTabBarSpace();
  const { items, view, shown, changeView, loadMore } = useHistory();
  const isNarrowed = Boolean(view.type || view.date);

  return (
    <Page
      scrolls={false}
      header={
        <Header title={t('tabs.history')}>
          {view.date && (
            <IconButton
              icon="close"
              label={t('history.latest')}
              testID="history-latest"
              onPress={() => changeView({ date: null })}
            />
          )}
          <PickerBox
            mode="date"
            label={t('history.jump')}
            testID="history-date"
            text={view.date ? format.monthAndDay(fromDateText(view.date)) : t('time.today')}
            value={view.date ?? today}
            max={today}
            onChange={(date) => changeView({ date: date < today ? date : null })}
            style={styles.date}
          />
        </Header>
      }
    >
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.filters}
        >
          {[null, ...ENTRY_TYPES].map((type) => (
            <Chip
              key={type}
              label={type ? t(`types.${type}`) : t('history.all')}
              testID={`filter-${type ?? 'all'}`}
              selected={view.type === type}
              onPress={() => changeView({ type })}
            />
          ))}
        </ScrollView>
      </View>
      {items && (
        <Timeline
          // Another filter or date starts again from the top.
          key={`${shown.type} ${shown.date}`}
          items={items}
          showsTotals
          testPrefix="history-entry"
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          contentContainerStyle={{ paddingBottom: clearance }}
          ListEmptyComponent={
            <EmptyState
              icon="time-outline"
              title={t('history.emptyTitle')}
              message={t(isNarrowed ? 'history.emptyFiltered' : 'history.emptyMessage')}
            />
          }
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  date: { flexShrink: 1 },
  filters: { gap: 6, paddingHorizontal: space.lg },
});
