import { useTranslation } from 'react-i18next';
import useNewChildForm from '../../hooks/useNewChildForm';
import Button from '../Button';
import Card from '../Card';
import Header from '../Header';
import Page from '../Page';
import BabyFields from './BabyFields';
import DueDateField from './DueDateField';

export default function NewChildForm() {
  const { t } = useTranslation();
  const { control, submit, isSaving } = useNewChildForm();
  return (
    <Page
      header={<Header back title={t('children.add')} />}
      footer={
        <Button label={t('common.save')} testID="save-profile" busy={isSaving} onPress={submit} />
      }
    >
      <Card>
        <BabyFields control={control} />
        <DueDateField control={control} />
      </Card>
    </Page>
  );
}
