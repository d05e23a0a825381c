import { HOUR_MS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { otherSide, secondsAt, sidesOf } from '../../domain/nursing';
import useFormat from '../../hooks/useFormat';
import useHomePart, { useHomeTaps } from '../../hooks/useHomePart';
import usePalette from '../../hooks/usePalette';
import useSecond from '../../hooks/useSecond';
import useUsualTopUp from '../../hooks/useUsualTopUp';
import { radii, space } from '../../theme';
import DottedList from '../DottedList';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

// All of it has to fit in the strip, on the narrowest phone.
const MAX_SCALE = 1;

/** How long this side has had, over its name and the other's time if that has had a turn. */
function Sides({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = secondsAt(entry, useSecond());
  const [side, other] = sidesOf(entry).map((field) => seconds[field] ?? 0);
  const s = String(side % 60).padStart(2, '0');
  const length =
    side * 1000 < HOUR_MS
      ? t('home.timer.minutes', { m: Math.floor(side / 60), s })
      : format.duration((side - (side % 60)) * 1000);
  const beside = t(`home.timer.beside.${otherSide(entry)}`, {
    duration: format.duration(other * 1000),
  });

  return (
    <View role="timer" style={styles.sides}>
      <ThemedText
        variant="strong"
        tone={entry.timer === 'running' ? 'text' : 'quiet'}
        maxScale={MAX_SCALE}
        style={styles.figures}
      >
        {length}
      </ThemedText>
      <DottedList
        variant="small"
        tone="quiet"
        maxScale={MAX_SCALE}
        parts={[t(`chips.${entry.feed_kind}`), other > 0 && beside].filter(Boolean)}
      />
    </View>
  );
}

/** A button with an `icon`, or a `figure` in its place, over its word. */
function Step({ id, word, icon, figure, isFilled, ...props }) {
  const { mainGradient } = usePalette();
  const tone = isFilled ? 'onFill' : 'accent';
  return (
    <Touchable
      label={figure ? `${figure} ${word}` : word}
      testID={`nursing-${id}`}
      style={[styles.step, isFilled && { backgroundColor: mainGradient[0] }]}
      {...props}
    >
      {figure ? (
        <ThemedText variant="tab" tone={tone} style={styles.figure}>
          {figure}
        </ThemedText>
      ) : (
        <Icon name={icon} tone={tone} size={19} />
      )}
      <ThemedText variant="tab" tone={tone}>
        {word}
      </ThemedText>
    </Touchable>
  );
}

/** The nursing under way, on either parent's phone. */
export default function NursingTimer() {
  const { t } = useTranslation();
  const format = useFormat();
  const { time, addTopUp } = useHomeTaps();
  const entry = useHomePart((home) => home.timedNursing);
  const usual = useUsualTopUp();
  if (!entry) return null;
  const topUpMl = entry.amount_ml ?? usual?.amount_ml;
  const isRunning = entry.timer === 'running';

  return (
    <View testID="nursing-timer" style={styles.timer}>
      <Sides entry={entry} />
      <Step
        id="switch"
        word={t('home.timer.switch')}
        icon="swap-horizontal"
        onPress={() => time(entry.id, 'switch')}
      />
      <Step
        id="pause"
        word={t(isRunning ? 'home.timer.pause' : 'home.timer.resume')}
        icon={isRunning ? 'pause' : 'play'}
        onPress={() => time(entry.id, isRunning ? 'pause' : 'resume')}
      />
      <Step
        id="top-up"
        word={t(entry.amount_ml ? 'home.timer.toppedUp' : 'home.timer.topUp')}
        icon="add"
        figure={topUpMl ? format.quantity('amount_ml', topUpMl) : null}
        onPress={() => addTopUp(entry.id, usual)}
      />
      <Step
        id="done"
        word={t('common.done')}
        icon="checkmark"
        isFilled
        onPress={() => time(entry.id, 'done')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingRight: space.xs },
  // Its width does not follow its figures, so the buttons stay where they are.
  sides: { flex: 1 },
  step: { alignItems: 'center', borderRadius: radii.md },
  figures: { fontVariant: ['tabular-nums'] },
  figure: { lineHeight: 19 },
});
