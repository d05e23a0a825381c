import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import { describeEntry } from '../../i18n/describeEntry';
import Chip from '../Chip';
import Notice from '../Notice';

/** Says what has happened to the entry that was `found` since its `form` was opened. */
export default function Meanwhile({ form, found }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const notice = (message, action) => (
    <Notice testID="meanwhile" message={message}>
      {action}
    </Notice>
  );

  function wordValue({ name, field, value, control }) {
    if (name in form.times) return format.dayAndTime(value, now);
    if (name === 'kind' || control === 'choice') return t([`kinds.${value}`, 'types.unknown']);
    if (control === 'side' || control === 'length') return t('time.minutes', { m: value });
    const stored = found.entry[field];
    return typeof stored === 'number' ? format.quantity(field, stored) : value;
  }

  if (found.isGone) return notice(t('entry.goneMeanwhile'));
  if (form.isSecond) {
    const what = describeEntry({ entry: found.entry }, t, format).title;
    return notice(t('entry.becameAnother', { what }));
  }
  if (form.entry.deleted) return notice(t('entry.deletedMeanwhile'));
  if (form.rivals.length === 0) return null;
  const values = form.rivals.map((rival) => `${form.labelOf(rival.name)} ${wordValue(rival)}`);
  return notice(
    t('entry.changedMeanwhile', { values: values.join(', ') }),
    <Chip
      label={t('entry.useTheirs')}
      testID="use-theirs"
      onPress={() => form.rivals.forEach(({ name }) => form.forget(name))}
    />,
  );
}
