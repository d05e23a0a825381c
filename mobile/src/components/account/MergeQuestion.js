import { useTranslation } from 'react-i18next';
import useQuestion from '../../hooks/account/useQuestion';
import Button from '../Button';
import HeroPage from '../HeroPage';
import Page from '../Page';
import MergeCard from './MergeCard';

// Only these two leave a sign-in to give up. For the others, "without" is the way to say no.
const CAN_CANCEL = ['signed_in', 'other_account'];

/** What `readQuestion` gives. Going back leaves it open, and Home offers it again. */
export default function MergeQuestion() {
  const { t } = useTranslation();
  const { question, answer, cancel } = useQuestion();
  if (!question) return <Page />;

  const { reason, email, baby, own } = question;
  const words = baby ? reason : 'other_account_empty';
  const mergeLabel = baby ? t('merge.add') : t('merge.upload');

  return (
    <HeroPage
      back
      icon="git-merge-outline"
      title={t(`merge.reasons.${words}.title`, { baby: baby?.name })}
      message={t(`merge.reasons.${words}.message`, { email, baby: baby?.name })}
    >
      <MergeCard
        choice={question}
        heading={reason === 'previous_log' ? t('merge.earlierLog') : undefined}
        labels={{ merge: own ? mergeLabel : t('merge.proceed'), without: t('merge.without') }}
        step={answer}
        onAnswer={(merge) => answer.run({ merge })}
      />
      {CAN_CANCEL.includes(reason) && (
        <Button
          variant="link"
          label={t('merge.cancel')}
          testID="question-cancel"
          busy={cancel.isPending}
          onPress={() => cancel.run()}
        />
      )}
    </HeroPage>
  );
}
