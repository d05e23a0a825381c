import { BOLD, REGULAR } from './typography';

export { PALETTES, toneColour, wash } from './palettes';
export { FONT_FILES, fontScale, keepWordsWhole, scalableSize } from './typography';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { md: 14, lg: 18, xl: 24, bar: 28, pill: 999 };

/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
export const TAB_BAR_HEIGHT = 64;
/** Keeps a phone's layout on a tablet or in a wide window. */
export const column = { width: '100%', maxWidth: 560, alignSelf: 'center' };
export const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** Text that is already large grows less with the system's text size, as on both platforms. */
export const TEXT_VARIANTS = {
  // The widest invite code just fits the narrowest phone.
  display: { fontFamily: BOLD, size: 30, maxScale: 1 },
  title: { fontFamily: BOLD, size: 24, maxScale: 1.5 },
  heading: { fontFamily: BOLD, size: 20, maxScale: 1.6 },
  strong: { fontFamily: BOLD, size: 16, maxScale: 2 },
  body: { fontFamily: REGULAR, size: 16, maxScale: 2 },
  label: { fontFamily: BOLD, size: 14, maxScale: 2 },
  caption: { fontFamily: REGULAR, size: 14, maxScale: 2 },
  table: { fontFamily: REGULAR, size: 13, maxScale: 1.5 },
  tableStrong: { fontFamily: BOLD, size: 13, maxScale: 1.5 },
  small: { fontFamily: REGULAR, size: 13, maxScale: 2 },
  smallLabel: { fontFamily: BOLD, size: 13, maxScale: 2 },
  tab: { fontFamily: REGULAR, size: 11, maxScale: 1 },
};
