import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Button from '../Button';
import Card from '../Card';
import HeroPage from '../HeroPage';
import ThemedText from '../ThemedText';

/** Couples share addresses, so before an email takes over this phone: is its parent the `holder`? */
export default function WhoQuestion({ question, isBusy, onHolder, onSomeoneElse, children }) {
  const { t } = useTranslation();
  const { email, baby, holder } = question;
  const name = useFormat().memberName(holder);
  const words = holder.display_name ? 'named' : 'unnamed';

  return (
    <HeroPage
      back
      icon="people"
      title={t('merge.who.title')}
      message={t(`merge.who.${words}.message`, { email, name, baby: baby.name })}
    >
      <Card>
        <Button
          variant="outline"
          label={t(`merge.who.${words}.holder`, { name })}
          testID="who-holder"
          disabled={isBusy}
          onPress={onHolder}
        />
        <ThemedText variant="caption" tone="quiet" centred>
          {t('merge.who.holderEffect')}
        </ThemedText>
      </Card>
      <Card>
        <Button
          variant="outline"
          label={t('merge.who.other')}
          testID="who-other"
          disabled={isBusy}
          onPress={onSomeoneElse}
        />
        <ThemedText variant="caption" tone="quiet" centred>
          {t('merge.who.otherEffect')}
        </ThemedText>
      </Card>
      {children}
    </HeroPage>
  );
}
