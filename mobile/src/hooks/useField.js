import { useController } from 'react-hook-form';
import useFormat from './useFormat';

/** One field of a form, as the props that our inputs take: `value`, `onChange` and a worded `error`. */
export default function useField(control, name) {
  const format = useFormat();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && format.error(fieldState.error.message, name);
  return { value: field.value, onChange: field.onChange, error };
}
