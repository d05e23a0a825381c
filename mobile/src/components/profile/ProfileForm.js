import { useTranslation } from 'react-i18next';
import BabyFields from './BabyFields';
import Button from '../Button';
import Card from '../Card';
import ChildActions from './ChildActions';
import ColourField from './ColourField';
import DueDateField from './DueDateField';
import Header from '../Header';
import Page from '../Page';
import SectionLabel from '../SectionLabel';
import WhoField from './WhoField';
import useField from '../../hooks/useField';
import useProfileForm from '../../hooks/useProfileForm';

export default function ProfileForm({ child }) {
  const { t } = useTranslation();
  const { control, submit, isSaving, hasSiblings, leave, takenColours } = useProfileForm(child);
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
      {hasSiblings && <ChildActions child={child} onDeleted={leave} />}
      <Card>
        <SectionLabel>{t('profile.you')}</SectionLabel>
        <WhoField control={control} />
        <ColourField {...colour} taken={takenColours} />
      </Card>
    </Page>
  );
}
