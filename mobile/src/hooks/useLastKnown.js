import { useState } from 'react';

/** A form's `record`, which stays as it last was once it is gone, so that the form stays too. */
export default function useLastKnown(record) {
  const [last, setLast] = useState(record);
  if (record && record !== last) setLast(record);
  return record ?? last ?? record;
}
