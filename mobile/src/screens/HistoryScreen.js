import { useTranslation } from 'react-i18next';
import Header from '../components/Header';
import HistoryDate from '../components/history/HistoryDate';
import HistoryEntries from '../components/history/HistoryEntries';
import HistoryFilters from '../components/history/HistoryFilters';
import Page from '../components/Page';
import useHistoryView from '../hooks/useHistoryView';
import useLog from '../hooks/useLog';

function History({ navigation, route, childName }) {
  const { t } = useTranslation();
  const { view, topDay, show } = useHistoryView(navigation, route.params);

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
      <HistoryEntries view={view} topDay={topDay} show={show} />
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
