import { DAY_MS } from '@baby-log/core';
import useDoseWords from '../../hooks/useDoseWords';
import Notice from '../Notice';

/** Once a medicine has been chosen or named, says when the last of the `others` like it was given. */
export default function DoseCaution({ form, others }) {
  const { remarksOn } = useDoseWords();
  const { changes, edited } = form;
  const isNear = (other) => Date.parse(other.started_at) < Date.parse(edited.started_at) + DAY_MS;
  const isBeingStated = form.hasMoved || 'other_kind' in changes || 'medicine_name' in changes;
  if (!isBeingStated || !edited.medicine_name) return null;

  const { caution, note } = remarksOn(edited, others.filter(isNear));
  const message = [caution, note].filter(Boolean).join('\n');
  if (caution) return <Notice testID="dose-caution" message={message} />;
  return note ? <Notice icon="medkit-outline" tone="other" message={note} /> : null;
}
