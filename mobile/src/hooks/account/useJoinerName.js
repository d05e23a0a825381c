import { useForm } from 'react-hook-form';
import { readDisplayName } from '../../domain/profile';
import resolverFor from '../resolverFor';

const resolver = resolverFor(readDisplayName);

/** The form behind `WhoField`, for a joiner who has no name yet. */
export default function useJoinerName() {
  return useForm({ defaultValues: { displayName: '' }, resolver });
}
