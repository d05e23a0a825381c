import { useState } from 'react';

/** A view's width, 0 until it is known, and the `onLayout` to give that view. */
export default function useWidth() {
  const [width, setWidth] = useState(0);
  // On the web, a screen behind another measures 0.
  const onLayout = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  return [width, onLayout];
}
