import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dayOf } from '../../domain/calendar';
import useDoseWords from '../../hooks/useDoseWords';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { describeEntry } from '../../i18n/describeEntry';
import ListRow from '../ListRow';
import Section from '../Section';

/** A few `entries` in their order, under their days. Each opens its editor. */
export default function EntriesByDay({ entries, testPrefix }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { whenAndWho } = useDoseWords();
  const now = useNow();
  const dayOfEntry = (entry) => dayOf(entry.started_at);

  function rowOf(entry) {
    const { icon, tone, title, detail } = describeEntry({ entry }, t, format);
    const [, who] = whenAndWho(entry);
    return (
      <ListRow
        key={entry.id}
        icon={icon}
        tone={tone}
        title={title}
        detail={[`${format.time(entry.started_at)} · ${who}`, detail].filter(Boolean).join('\n')}
        testID={`${testPrefix}-${entry.id}`}
        onPress={() => navigation.navigate('Entry', { id: entry.id })}
      />
    );
  }

  return [...new Set(entries.map(dayOfEntry))].map((day) => (
    <Section key={day} title={format.day(day, now)}>
      {entries.filter((entry) => dayOfEntry(entry) === day).map(rowOf)}
    </Section>
  ));
}
