import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { namesOf } from '../../i18n/describeChildren';
import Button from '../Button';
import Card from '../Card';
import HeroPage from '../HeroPage';
import ThemedText from '../ThemedText';

function Answer({ effect, ...button }) {
  return (
    <Card>
      <Button variant="outline" {...button} />
      <ThemedText variant="caption" tone="quiet" centred>
        {effect}
      </ThemedText>
    </Card>
  );
}

/** Couples share addresses, so before an email takes over this phone: is its parent the `holder`? */
export default function WhoQuestion({ question, isBusy, onHolder, onSomeoneElse, children }) {
  const { t } = useTranslation();
  const { email, holder } = question;
  const name = useFormat().memberName(holder);
  const words = holder.display_name ? 'named' : 'unnamed';

  return (
    <HeroPage
      back
      icon="people"
      title={t('merge.who.title')}
      message={t(`merge.who.${words}.message`, {
        email,
        name,
        baby: namesOf(question.children, t),
      })}
    >
      <Answer
        label={t(`merge.who.${words}.holder`, { name })}
        effect={t('merge.who.holderEffect')}
        testID="who-holder"
        disabled={isBusy}
        onPress={onHolder}
      />
      <Answer
        label={t('merge.who.other')}
        effect={t('merge.who.otherEffect')}
        testID="who-other"
        disabled={isBusy}
        onPress={onSomeoneElse}
      />
      {children}
    </HeroPage>
  );
}
