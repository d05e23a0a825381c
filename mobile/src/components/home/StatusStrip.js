import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dayOf } from '../../domain/calendar';
import useFormat from '../../hooks/useFormat';
import useHomePart from '../../hooks/useHomePart';
import useLog from '../../hooks/useLog';
import useNow from '../../hooks/useNow';
import { describeStrip } from '../../i18n/describeHome';
import { useHomeMemory } from '../../stores/home';
import { fontScale, space } from '../../theme';
import Card from '../Card';
import ThemedText from '../ThemedText';
import NursingTimer from './NursingTimer';

const MAX_SCALE = 1.3;

/** With several children their chips fill the header, so the age stands here where there is room. */
function Age() {
  const { baby } = useLog();
  const age = useFormat().age(baby.birth_date, useNow(dayOf));
  return (
    <ThemedText variant="small" tone="quiet" maxScale={MAX_SCALE} numberOfLines={1}>
      {`${baby.name} · ${age}`}
    </ThemedText>
  );
}

function Status({ isCompact }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { headline, details } = useHomePart((home) => describeStrip(home, t, format));
  const hasSiblings = useHomePart((home) => home.children.length > 1);
  return (
    <>
      <ThemedText role="heading" variant={isCompact ? 'strong' : 'heading'} maxScale={MAX_SCALE}>
        {headline}
      </ThemedText>
      {details.length > 0 && (
        <ThemedText variant="small" tone="quiet" maxScale={MAX_SCALE}>
          {details.join(fontScale() > 1 ? '\n' : ' · ')}
        </ThemedText>
      )}
      {hasSiblings && details.length === 0 && <Age />}
    </>
  );
}

/** The last feed and the running sleep, or in their place the nursing that is being timed. */
export default function StatusStrip({ isCompact }) {
  const isTimed = useHomeMemory((memory) => memory.isTimed);
  const hasTimer = useHomePart((home) => isTimed && Boolean(home.timedNursing));
  return (
    <Card
      testID="status-strip"
      surface={hasTimer ? 'tinted' : 'card'}
      style={[styles.strip, isCompact && styles.compact, hasTimer && styles.timer]}
    >
      {hasTimer ? <NursingTimer /> : <Status isCompact={isCompact} />}
    </Card>
  );
}

// Tall enough for three lines, so that the buttons below never move under a thumb.
const heightFor = (lines) => lines * Math.min(fontScale(), MAX_SCALE) + 6;

const styles = StyleSheet.create({
  strip: { minHeight: heightFor(66), justifyContent: 'center', gap: 0, paddingVertical: 0 },
  compact: { minHeight: heightFor(60), paddingHorizontal: space.md },
  timer: { paddingHorizontal: 0 },
});
