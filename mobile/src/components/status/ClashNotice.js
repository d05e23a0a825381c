import { useTranslation } from 'react-i18next';
import useClash from '../../hooks/useClash';
import useRecordLink from '../../hooks/useRecordLink';
import useVersionWords from '../../hooks/useVersionWords';
import Chip from '../Chip';
import Notice from '../Notice';

function Clash({ clash, answer }) {
  const { t } = useTranslation();
  const { kind, record, restored, differing, fields, canStandAlone } = clash;
  const describe = useVersionWords();
  const { title } = useRecordLink(kind, record);
  const inWords = (version) =>
    Object.values(describe(kind, version, record.deleted ? fields : differing))
      .filter(Boolean)
      .join('\n')
      .replaceAll('\n', ', ');
  const values = { record: title, kept: inWords(record), other: inWords(restored) };
  const answers = [
    { name: 'restore', label: t(record.deleted ? 'deleted.restore' : 'clash.useOther') },
    canStandAlone && { name: 'keepBoth', label: t('review.keepBoth') },
    { name: 'dismiss', label: t('common.ok') },
  ].filter(Boolean);

  return (
    <Notice
      icon="git-compare-outline"
      testID="notice-clash"
      message={t(record.deleted ? 'clash.deleted' : 'clash.changed', values)}
    >
      {answers.map(({ name, label }) => (
        <Chip
          key={name}
          isAnswer
          label={label}
          testID={`${name}-clash`}
          onPress={() => answer(name)}
        />
      ))}
    </Notice>
  );
}

/** Shows both values where two parents stated one thing apart, for one record at a time. */
export default function ClashNotice() {
  const { clash, answer } = useClash();
  // With a key, the next clash's buttons are new ones, which a double tap does not reach.
  return clash ? <Clash key={clash.key} clash={clash} answer={answer} /> : null;
}
