import { StyleSheet, unstable_createElement as createElement } from 'react-native';

/** A browser's own element: react-native-web's Text is two components and a dozen hooks. */
export function plainText(props, children) {
  const { adjustsFontSizeToFit, allowFontScaling, lineBreakStrategyIOS, ...forAll } = props;
  const { maxFontSizeMultiplier, numberOfLines, selectable, style, ...attributes } = forAll;
  const looks = [
    styles.text,
    numberOfLines === 1 && styles.oneLine,
    numberOfLines > 1 && [styles.clamped, { WebkitLineClamp: numberOfLines }],
    selectable && styles.selectable,
  ];
  return createElement('span', { ...attributes, style: [looks, style], children });
}

const CUT_SHORT = { maxWidth: '100%', textOverflow: 'ellipsis' };

const styles = StyleSheet.create({
  // A heading's element has a margin and a weight, and text in a button is centred.
  text: {
    position: 'relative',
    boxSizing: 'border-box',
    margin: 0,
    fontWeight: 'normal',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { ...CUT_SHORT, overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' },
  clamped: { ...CUT_SHORT, overflow: 'clip', display: '-webkit-box', WebkitBoxOrient: 'vertical' },
  selectable: { userSelect: 'text' },
});
