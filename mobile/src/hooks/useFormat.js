import { createContext, use } from 'react';

export const FormatContext = createContext(null);

/** The wording of times, quantities, names and errors for this phone's settings: see i18n/format. */
export default function useFormat() {
  return use(FormatContext);
}
