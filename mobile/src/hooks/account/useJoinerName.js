import { displayNameRule } from '@baby-log/core';
import { useForm } from 'react-hook-form';
import resolverFor from '../resolverFor';

const resolver = resolverFor((form) => {
  const { data, error } = displayNameRule.safeParse(form.displayName);
  // With nothing typed, the join keeps the name that is in use.
  const values = { displayName: data || undefined };
  return { values, errors: error ? { displayName: 'display_name_too_long' } : {} };
});

/** The form behind `WhoField`, for a joiner who has no name yet. */
export default function useJoinerName() {
  return useForm({ defaultValues: { displayName: '' }, resolver });
}
