const REM = 16;

export const FONT_FILES = {
  'Pretendard-Regular': require('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2'),
  'Pretendard-Bold': require('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2'),
};

const rootScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;
export const fontScale = () => rootScale;

/** Pixels ignore the browser's text size, so follow it here as a phone would. */
export const scalableSize = (size, maxScale) => size * Math.min(rootScale, maxScale);

/** The page's `word-break` does this. */
export const keepWordsWhole = (text) => text;
