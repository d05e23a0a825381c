import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/**
 * A scroll view that keeps the focused field above the keyboard, and above its `footer`. The footer
 * rides on the keyboard, over the content, so it is given a `ground` colour.
 */
export function FormScrollView({ footer, ground, ...props }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={(footer ? footerHeight : 0) + space.xl} {...props} />
      {footer && (
        <KeyboardStickyView
          // The keyboard covers the home bar, so the footer need not keep clear of that.
          offset={{ opened: bottom }}
          style={{ backgroundColor: ground }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}
