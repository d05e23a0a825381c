import { createContext, use } from 'react';

export const PaletteContext = createContext(null);

export default function usePalette() {
  return use(PaletteContext);
}
