import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { startLog } from '../db/logs';
import { readProfile } from '../domain/profile';
import { useSettings } from '../stores/settings';
import resolverFor from './resolverFor';
import useFormat from './useFormat';
import useLogWrite from './useLogWrite';

const EMPTY = { name: '', birth_date: '', sex: null, displayName: '' };
const resolver = resolverFor(readProfile);

export default function useOnboarding() {
  const format = useFormat();
  const write = useLogWrite();
  const { control, handleSubmit, formState } = useForm({ defaultValues: EMPTY, resolver });

  function start({ displayName, ...baby }) {
    // Stores the suggested settings, which would otherwise follow the phone abroad.
    useSettings.setState({});
    return write((sql, now) => startLog(sql, { baby, displayName }, now));
  }

  function describeFirst(errors) {
    const [first] = Object.values(errors);
    return first && format.error(first.message);
  }

  return {
    control,
    isStarting: formState.isSubmitting,
    // The field at fault may have scrolled out of sight.
    problem: describeFirst(formState.errors),
    submit: handleSubmit(start, (errors) =>
      AccessibilityInfo.announceForAccessibility(describeFirst(errors)),
    ),
  };
}
