import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

/** Puts the `gesture` of `useTimeline` around its list. */
export default function SwipeArea({ gesture, children }) {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
