import { useTranslation } from 'react-i18next';
import BabyFields from '../components/profile/BabyFields';
import Button from '../components/Button';
import Card from '../components/Card';
import ColourField from '../components/profile/ColourField';
import DueDateField from '../components/profile/DueDateField';
import Header from '../components/Header';
import Page from '../components/Page';
import SectionLabel from '../components/SectionLabel';
import WhoField from '../components/profile/WhoField';
import useField from '../hooks/useField';
import useProfileForm from '../hooks/useProfileForm';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { control, submit, isSaving, takenColours } = useProfileForm();
  const colour = useField(control, 'colour');

  return (
    <Page
      header={<Header back title={t('profile.title')} />}
      footer={
        <Button label={t('common.save')} testID="save-profile" busy={isSaving} onPress={submit} />
      }
    >
      <Card>
        <SectionLabel>{t('profile.baby')}</SectionLabel>
        <BabyFields control={control} />
        <DueDateField control={control} />
      </Card>
      <Card>
        <SectionLabel>{t('profile.you')}</SectionLabel>
        <WhoField control={control} />
        <ColourField {...colour} taken={takenColours} />
      </Card>
    </Page>
  );
}
