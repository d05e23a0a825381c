import { useTranslation } from 'react-i18next';
import { currentMembers } from '../../domain/members';
import useMembers from '../../hooks/account/useMembers';
import useFormat from '../../hooks/useFormat';
import { namesOf } from '../../i18n/describeChildren';
import HeroPage from '../HeroPage';
import ThemedText from '../ThemedText';
import WhoField from '../profile/WhoField';
import MergeCard from './MergeCard';

/** Whose log the code opens, and what this phone would add. `nameForm` is `useJoin`'s. */
export default function JoinPreview({ choice, join, nameForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { me } = useMembers();
  const { baby, children, members, own } = choice;
  const owner = currentMembers(members).find(({ role }) => role === 'owner');
  // With nothing typed, the join keeps the name that is in use.
  const answer = (merge, pairing) =>
    nameForm.handleSubmit(({ displayName }) =>
      join.run({ merge, pairing, displayName: displayName || undefined }),
    )();

  function describeLog() {
    const words = { date: format.date(baby.birth_date), name: format.memberName(owner) };
    const isOneDate = children.every(({ birth_date }) => birth_date === baby.birth_date);
    if (!owner?.display_name) return isOneDate ? t('join.born', words) : undefined;
    return t(isOneDate ? 'join.bornSharedBy' : 'join.sharedBy', words);
  }

  return (
    <HeroPage
      back
      icon={own ? 'git-merge-outline' : 'people'}
      title={t('join.previewTitle', { baby: namesOf(children, t) })}
      message={describeLog()}
    >
      <MergeCard
        choice={choice}
        labels={{ merge: t(own ? 'join.merge' : 'join.join'), without: t('join.without') }}
        step={join}
        onAnswer={answer}
      >
        {!own && <ThemedText tone="quiet">{t('join.effect')}</ThemedText>}
        {!me?.display_name && <WhoField control={nameForm.control} />}
      </MergeCard>
    </HeroPage>
  );
}
