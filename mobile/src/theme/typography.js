import { PixelRatio, Platform } from 'react-native';

export const REGULAR = 'Pretendard-Regular';
export const BOLD = 'Pretendard-Bold';

export const FONT_FILES = {
  [REGULAR]: require('pretendard/dist/public/static/Pretendard-Regular.otf'),
  [BOLD]: require('pretendard/dist/public/static/Pretendard-Bold.otf'),
  ionicons: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};

export const fontScale = () => PixelRatio.getFontScale();

/** A phone scales text by itself, up to each text's `maxFontSizeMultiplier`. */
export const scalableSize = (size) => size;

/** Android breaks Korean between any two syllables, unless a word joiner stands between them. */
export const keepWordsWhole = (text) =>
  Platform.OS === 'android' ? text.replace(/([가-힣\d])(?=[가-힣])/g, '$1\u2060') : text;
