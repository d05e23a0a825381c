import Field from './Field';
import Input from './Input';

export default function TextField({ label, error, hint, ...props }) {
  return (
    <Field label={label} error={error} hint={hint}>
      <Input label={label} error={error} {...props} />
    </Field>
  );
}
