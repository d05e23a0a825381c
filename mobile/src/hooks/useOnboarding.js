import { useForm } from 'react-hook-form';
import { startLog } from '../db/logs';
import { readProfile } from '../domain/profile';
import { useSettings } from '../stores/settings';
import { showFailure } from '../stores/toast';
import resolverFor from './resolverFor';
import useLogWrite from './useLogWrite';

const EMPTY = { name: '', birth_date: '', sex: null, displayName: '' };
const resolver = resolverFor(readProfile);

export default function useOnboarding() {
  const write = useLogWrite();
  const { control, handleSubmit, formState } = useForm({ defaultValues: EMPTY, resolver });

  function start({ displayName, ...baby }) {
    // Stores the suggested settings, which would otherwise follow the phone abroad.
    useSettings.setState({});
    return write((sql, now) => startLog(sql, { baby, displayName }, now));
  }

  return {
    control,
    isStarting: formState.isSubmitting,
    // The field at fault may have scrolled out of sight.
    submit: handleSubmit(start, (errors) =>
      showFailure({ code: Object.values(errors)[0].message }),
    ),
  };
}
