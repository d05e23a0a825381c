import { useTranslation } from 'react-i18next';
import { currentMembers } from '../../domain/members';
import useMembers from '../../hooks/account/useMembers';
import useFormat from '../../hooks/useFormat';
import HeroPage from '../HeroPage';
import ThemedText from '../ThemedText';
import WhoField from '../profile/WhoField';
import MergeCard from './MergeCard';

/** Whose log the code opens, and what this phone would add. `nameForm` is `useJoin`'s. */
export default function JoinPreview({ choice, join, nameForm }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { me } = useMembers();
  const { baby, members, own } = choice;
  const owner = currentMembers(members).find(({ role }) => role === 'owner');
  // With nothing typed, the join keeps the name that is in use.
  const answer = (merge) =>
    nameForm.handleSubmit(({ displayName }) =>
      join.run({ merge, displayName: displayName || undefined }),
    )();

  return (
    <HeroPage
      back
      icon={own ? 'git-merge-outline' : 'people'}
      title={t('join.previewTitle', { baby: baby.name })}
      message={t(owner?.display_name ? 'join.bornSharedBy' : 'join.born', {
        date: format.date(baby.birth_date),
        name: format.memberName(owner),
      })}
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
