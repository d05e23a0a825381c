import { useState } from 'react';
import { View } from 'react-native';
import { radii, space } from '../theme';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: space.md,
  border: 0,
  borderRadius: radii.md,
  font: '1rem Pretendard-Regular',
  cursor: 'pointer',
};

/**
 * The browser's own input, unseen over its children: it would word the value in the browser's
 * language, not the app's. It shows itself to a parent who types into it.
 */
export default function DatePicker(props) {
  const { mode, value, min, max, onChange, label, palette, testID } = props;
  // Half-typed values are the input's own business, and must not be written over.
  const [typed, setTyped] = useState(null);
  const colours = { background: palette.field, color: palette.tones.text };

  function change({ target }) {
    if (typed !== null) setTyped(target.value);
    if (target.value) onChange(target.value);
  }

  return (
    <View style={props.style}>
      {props.children}
      <input
        type={mode}
        aria-label={label}
        data-testid={testID}
        value={typed ?? value}
        min={min}
        max={max}
        onChange={change}
        onClick={({ target }) => target.showPicker()}
        onKeyUp={({ target }) => setTyped(target.value)}
        onBlur={() => setTyped(null)}
        style={{ ...COVER, ...colours, opacity: typed === null ? 0 : 1 }}
      />
    </View>
  );
}
