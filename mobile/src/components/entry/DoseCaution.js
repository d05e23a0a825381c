import { DAY_MS } from '@baby-log/core';
import useDoseWords from '../../hooks/useDoseWords';
import Notice from '../Notice';

/** While a dose is being added or named, says if one of the `others` within a day may be the same. */
export default function DoseCaution({ form, others }) {
  const { cautionFor } = useDoseWords();
  const { changes, edited } = form;
  const isNear = (other) => Date.parse(other.started_at) < Date.parse(edited.started_at) + DAY_MS;
  const isBeingStated = 'other_kind' in changes || 'medicine_name' in changes;
  const message = isBeingStated && cautionFor(edited, others.filter(isNear));
  return message ? <Notice testID="dose-caution" message={message} /> : null;
}
