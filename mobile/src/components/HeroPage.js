import { StyleSheet, View } from 'react-native';
import usePalette from '../hooks/usePalette';
import { radii, space, wash } from '../theme';
import GradientTile from './GradientTile';
import Header from './Header';
import Page from './Page';
import ThemedText from './ThemedText';

export function PaleCircle() {
  const { mainGradient } = usePalette();
  return (
    <View style={styles.corner}>
      <View style={[styles.circle, { backgroundColor: wash(mainGradient[0]) }]} />
    </View>
  );
}

/** A page for one step: a pale circle off the corner, an icon, a centred title, then the children. */
export default function HeroPage({ icon, title, message, back = false, footer, children }) {
  return (
    <Page header={back && <Header back />} footer={footer} backdrop={<PaleCircle />}>
      <View style={[styles.hero, !back && styles.lowered]}>
        <GradientTile icon={icon} />
        <ThemedText role="heading" variant="title" centred>
          {title}
        </ThemedText>
        {Boolean(message) && (
          <ThemedText tone="quiet" centred>
            {message}
          </ThemedText>
        )}
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  // Clipped here, since what overflows the page would let a browser scroll it sideways.
  corner: { position: 'absolute', top: 0, right: 0, width: 180, height: 190, overflow: 'hidden' },
  circle: {
    marginTop: -110,
    width: 300,
    height: 300,
    borderRadius: radii.pill,
  },
  hero: { gap: space.sm, paddingBottom: space.sm },
  lowered: { paddingTop: space.xl },
});
