import { View } from 'react-native';

/**
 * The one place where an ad network would go. An `AdSlot` is a component that fills the box given by
 * `style`, starts loading when it mounts, and calls `onError(error)` if it has nothing to show.
 *
 * This local one loads nothing, so it never fails: it shows its `placeholder`.
 */
export default function AdSlot({ style, placeholder, testID }) {
  return (
    <View style={style} testID={testID}>
      {placeholder}
    </View>
  );
}
