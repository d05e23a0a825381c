import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useQuestion from '../../hooks/account/useQuestion';
import { namesOf } from '../../i18n/describeChildren';
import Button from '../Button';
import HeroPage from '../HeroPage';
import Page from '../Page';
import MergeCard from './MergeCard';
import WhoQuestion from './WhoQuestion';

// Only these two leave a sign-in to give up. For the others, "without" is the way to say no.
const BEFORE_SIGN_IN = ['signed_in', 'other_account'];

/** What `readQuestion` gives. Going back leaves it open, and Home offers it again. */
export default function MergeQuestion() {
  const { t } = useTranslation();
  const { question, answer, cancel } = useQuestion();
  const [isHolder, setHolder] = useState(false);
  if (!question) return <Page />;

  const { reason, email, baby, own, holder } = question;
  const isSigningIn = BEFORE_SIGN_IN.includes(reason);
  const cancelButton = isSigningIn && (
    <Button
      variant="link"
      label={t('merge.cancel')}
      testID="question-cancel"
      busy={cancel.isPending}
      onPress={() => cancel.run()}
    />
  );

  if (holder && !isHolder) {
    return (
      <WhoQuestion
        question={question}
        isBusy={answer.isPending || cancel.isPending}
        onHolder={() => (own ? setHolder(true) : answer.run({ merge: true }))}
        onSomeoneElse={() => cancel.run({ next: 'Join' })}
      >
        {cancelButton}
      </WhoQuestion>
    );
  }

  const words = baby ? reason : 'other_account_empty';
  const names = namesOf(question.children, t);
  const mergeLabel = baby ? t('merge.add') : t('merge.upload');
  return (
    <HeroPage
      back
      icon="git-merge-outline"
      title={t(`merge.reasons.${words}.title`, { baby: names })}
      message={t(`merge.reasons.${words}.message`, { email, baby: names })}
    >
      <MergeCard
        choice={question}
        heading={reason === 'previous_log' ? t('merge.earlierLog') : undefined}
        effect={isSigningIn ? t('merge.effectAsAccount') : undefined}
        labels={{ merge: own ? mergeLabel : t('merge.proceed'), without: t('merge.without') }}
        step={answer}
        onAnswer={(merge, pairing) => answer.run({ merge, pairing })}
      />
      {cancelButton}
    </HeroPage>
  );
}
