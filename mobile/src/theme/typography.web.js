const REM = 16;

// The fonts' slices leave out rare letters, which a name may have.
export const REGULAR = 'Pretendard-Regular, sans-serif';
export const BOLD = 'Pretendard-Bold, sans-serif';

/** The page's style sheet brings the fonts: see scripts/webFonts.js. */
export const FONT_FILES = {};

const rootScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;
export const fontScale = () => rootScale;

/** Pixels ignore the browser's text size, so follow it here as a phone would. */
export const scalableSize = (size, maxScale) => size * Math.min(rootScale, maxScale);

/** The page's `word-break` does this. */
export const keepWordsWhole = (text) => text;
