import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readChild } from '../../domain/profile';
import resolverFor from '../../hooks/resolverFor';
import Button from '../Button';
import BabyFields from '../profile/BabyFields';

/** Asks what the files do not say of a child to add. Nothing is stored until the import is. */
export default function MissingProfile({ known, ofLog, onDone }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '', birth_date: '', sex: null, ...known },
    resolver: resolverFor((form, now) => readChild(form, now, ofLog)),
  });
  return (
    <>
      <BabyFields control={control} />
      <Button
        variant="link"
        label={t('import.children.done')}
        testID="import-child-done"
        onPress={handleSubmit((profile) => onDone(profile))}
      />
    </>
  );
}
