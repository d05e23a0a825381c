import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import AddEntryButton from '../components/entry/AddEntryButton';
import Header from '../components/Header';
import HistoryDate from '../components/history/HistoryDate';
import HistoryFilters from '../components/history/HistoryFilters';
import Page from '../components/Page';
import Row from '../components/Row';
import PartialLogNotice from '../components/status/PartialLogNotice';
import Timeline from '../components/timeline/Timeline';
import useStanding from '../hooks/account/useStanding';
import useHistory from '../hooks/useHistory';
import useTabBarSpace from '../hooks/useTabBarSpace';
import { space } from '../theme';

function NoEntries({ view, isFound }) {
  const { t } = useTranslation();
  if (!useStanding().isWhole) return null;
  const advice = view.type || view.date ? 'history.emptyFiltered' : 'history.emptyMessage';
  return (
    <EmptyState
      icon={isFound ? 'search' : 'time-outline'}
      title={t(isFound ? 'history.notFoundTitle' : 'history.emptyTitle')}
      message={t(isFound ? 'history.notFoundMessage' : advice)}
    />
  );
}

export default function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { clearance } = useTabBarSpace();
  const { items, view, shown, isFound, hasDeleted, changeView, loadMore } = useHistory();
  const [topDay] = useState(() => createStore(() => null));

  function show(changes) {
    topDay.setState(null);
    changeView(changes);
  }

  return (
    <Page
      scrolls={false}
      header={
        <Header title={t('tabs.history')}>
          <HistoryDate
            date={view.date}
            topDay={topDay}
            onChange={(date) => show({ date, search: null })}
          />
          <AddEntryButton style={styles.add} />
        </Header>
      }
    >
      <HistoryFilters view={view} onChange={show} />
      {items && (
        <Timeline
          items={items}
          startsOver={shown.turn}
          showsTotals
          testPrefix="history-entry"
          onTopDay={topDay.setState}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: clearance }}
          ListHeaderComponent={
            <Row wrap style={styles.links}>
              <PartialLogNotice style={styles.partial} />
              {shown.date && (
                <Chip
                  icon="arrow-up"
                  label={t('history.latest')}
                  testID="history-latest"
                  onPress={() => show({ date: null })}
                />
              )}
              {hasDeleted && (
                <Chip
                  icon="trash-outline"
                  label={t('deleted.title')}
                  testID="open-deleted"
                  onPress={() => navigation.navigate('Deleted')}
                />
              )}
            </Row>
          }
          ListEmptyComponent={<NoEntries view={shown} isFound={isFound} />}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  // In line with the search button below it.
  add: { marginRight: -space.md },
  partial: { width: '100%', marginTop: space.sm },
  links: { paddingHorizontal: space.lg },
});
