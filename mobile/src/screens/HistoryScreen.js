import { isSameYear } from 'date-fns/isSameYear';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import AddEntryButton from '../components/entry/AddEntryButton';
import Header from '../components/Header';
import HistoryFilters from '../components/history/HistoryFilters';
import Page from '../components/Page';
import PickerBox from '../components/PickerBox';
import Row from '../components/Row';
import PartialLogNotice from '../components/status/PartialLogNotice';
import Timeline from '../components/timeline/Timeline';
import { dayOf, fromDateText, toDateText } from '../domain/calendar';
import useStanding from '../hooks/account/useStanding';
import useFormat from '../hooks/useFormat';
import useHistory from '../hooks/useHistory';
import useNow from '../hooks/useNow';
import useTabBarSpace from '../hooks/useTabBarSpace';
import { fontScale, space } from '../theme';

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
  const format = useFormat();
  const today = useNow(dayOf);
  const { clearance } = useTabBarSpace();
  const { items, view, shown, isFound, hasDeleted, changeView, loadMore } = useHistory();
  // Once the first heading has scrolled away, the date box names the day at the top of the list.
  const [scrolledTo, setScrolledTo] = useState(null);
  const day = scrolledTo ?? (view.date ? fromDateText(view.date) : today);
  // A small phone has no room beside the title for both a weekday and a year.
  const dayText = isSameYear(day, today) ? format.day(day, today) : format.date(toDateText(day));

  function show(changes) {
    setScrolledTo(null);
    changeView(changes);
  }

  return (
    <Page
      scrolls={false}
      header={
        <Header title={t('tabs.history')}>
          <PickerBox
            mode="date"
            label={t('history.jump')}
            testID="history-date"
            text={dayText}
            maxScale={1.15}
            hasIcon={fontScale() <= 1}
            value={toDateText(day)}
            max={toDateText(today)}
            onChange={(date) =>
              show({ date: fromDateText(date) < today ? date : null, search: null })
            }
            style={styles.date}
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
          onTopDay={setScrolledTo}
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
  date: { flexShrink: 1 },
  // In line with the search button below it.
  add: { marginRight: -space.md },
  partial: { width: '100%', marginTop: space.sm },
  links: { paddingHorizontal: space.lg },
});
