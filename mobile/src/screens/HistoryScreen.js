import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../components/Chip';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import HistoryDate from '../components/history/HistoryDate';
import HistoryFilters from '../components/history/HistoryFilters';
import HistoryList from '../components/history/HistoryList';
import Page from '../components/Page';
import Row from '../components/Row';
import PartialLogNotice from '../components/status/PartialLogNotice';
import useStanding from '../hooks/account/useStanding';
import useHistory from '../hooks/useHistory';
import useHistoryView from '../hooks/useHistoryView';
import useLog from '../hooks/useLog';
import { space } from '../theme';

function NoEntries({ view, isFound }) {
  const { t } = useTranslation();
  if (!useStanding().isWhole) return null;
  const advice = view.type ? 'history.emptyFiltered' : 'history.emptyMessage';
  return (
    <EmptyState
      icon={isFound ? 'search' : 'time-outline'}
      title={t(isFound ? 'history.notFoundTitle' : 'history.emptyTitle')}
      message={t(isFound ? 'history.notFoundMessage' : advice)}
    />
  );
}

function Links({ children }) {
  return (
    <Row wrap style={styles.links}>
      <PartialLogNotice style={styles.partial} />
      {children}
    </Row>
  );
}

function History({ navigation, route, childName }) {
  const { t } = useTranslation();
  const { view, topDay, show } = useHistoryView(navigation, route.params);
  const { items, shown, pages, isFound, hasDeleted } = useHistory(view);
  const isOnADay = Boolean(shown?.day);

  function followTopDay(day, isFirst) {
    // Until the first heading has scrolled away, the latest entries are in view, whatever their day.
    topDay.setState({ turn: shown.turn, day: isFirst && !isOnADay ? null : day });
    pages.see(day);
  }

  return (
    <Page
      scrolls={false}
      header={
        <Header title={t('tabs.history')} subtitle={childName}>
          <HistoryDate
            view={view}
            topDay={topDay}
            onChange={(day) => show({ day, search: null })}
          />
        </Header>
      }
    >
      <HistoryFilters view={view} onChange={show} />
      {isOnADay && (
        <Links>
          <Chip
            icon="arrow-up"
            label={t('history.latest')}
            testID="history-latest"
            onPress={() => show({ day: null })}
          />
        </Links>
      )}
      {items && (
        <HistoryList
          // A list that keeps its place would keep it from one view to the next.
          key={isOnADay && shown.turn}
          items={items}
          startsOver={shown.turn}
          keepsPlace={isOnADay}
          onTopDay={followTopDay}
          onStartReached={isOnADay ? pages.loadLater : undefined}
          onEndReached={pages.loadEarlier}
          ListHeaderComponent={
            isOnADay ? null : (
              <Links>
                {hasDeleted && (
                  <Chip
                    icon="trash-outline"
                    label={t('deleted.title')}
                    testID="open-deleted"
                    onPress={() => navigation.navigate('Deleted')}
                  />
                )}
              </Links>
            )
          }
          ListEmptyComponent={<NoEntries view={shown} isFound={isFound} />}
        />
      )}
    </Page>
  );
}

export default function HistoryScreen(props) {
  const log = useLog();
  if (!log) return null;
  // With a key, no row or place of one child's is ever shown under another's name.
  return (
    <History key={log.baby.id} childName={log.children.length > 1 && log.baby.name} {...props} />
  );
}

const styles = StyleSheet.create({
  partial: { width: '100%', marginTop: space.sm },
  links: { paddingHorizontal: space.lg },
});
