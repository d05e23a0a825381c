import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useStanding from '../../hooks/account/useStanding';
import useHistory from '../../hooks/useHistory';
import { space } from '../../theme';
import Chip from '../Chip';
import EmptyState from '../EmptyState';
import Row from '../Row';
import PartialLogNotice from '../status/PartialLogNotice';
import HistoryList from './HistoryList';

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

/** The entries of a `view` of `useHistoryView`. Only this part is drawn again as pages arrive. */
export default function HistoryEntries({ view, topDay, show }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, shown, pages, isFound, hasDeleted } = useHistory(view);
  const isOnADay = Boolean(shown?.day);
  const showLatest = () => show({ day: null });

  function followTopDay(day, isAsOpened) {
    // The day that was asked for may have no entries, and "+" should still add to it.
    topDay.setState({ turn: shown.turn, day: isAsOpened ? null : day });
    pages.see(day);
  }

  return (
    <>
      {isOnADay && (
        <Links>
          <Chip
            icon="arrow-up"
            label={t('history.latest')}
            testID="history-latest"
            onPress={showLatest}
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
          onLatest={showLatest}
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
    </>
  );
}

const styles = StyleSheet.create({
  partial: { width: '100%', marginTop: space.sm },
  links: { paddingHorizontal: space.lg },
});
