import { useDeferredValue } from 'react';

/** Leaves its children out of the first frame, so that what is looked at first does not wait for them. */
export default function AfterPaint({ children }) {
  return useDeferredValue(true, false) && children;
}
