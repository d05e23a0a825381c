import { descriptionOf } from '@baby-log/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { otherSide, secondsAt } from '../../domain/nursing';
import useFormat from '../../hooks/useFormat';
import usePalette from '../../hooks/usePalette';
import useSecond from '../../hooks/useSecond';
import useUsualTopUp from '../../hooks/useUsualTopUp';
import { fontScale, radii, space } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

const MAX_SCALE = 1.3;

const asClock = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;

/** The side that is being timed, over the other if that has had a turn. */
function Sides({ entry }) {
  const { t } = useTranslation();
  const seconds = secondsAt(entry, useSecond());
  const secondsOf = (feed_kind) => seconds[descriptionOf({ ...entry, feed_kind }).side];
  const words = (kind) => `${t(`chips.${kind}`)} ${asClock(secondsOf(kind) ?? 0)}`;
  const other = otherSide(entry);
  const state = t(`home.timer.${entry.timer}`);

  return (
    <View role="timer" aria-label={`${state}, ${words(entry.feed_kind)}`} style={styles.sides}>
      <ThemedText variant="strong" maxScale={MAX_SCALE} style={styles.figures}>
        {words(entry.feed_kind)}
      </ThemedText>
      <ThemedText variant="caption" tone="quiet" maxScale={MAX_SCALE}>
        {secondsOf(other) ? words(other) : state}
      </ThemedText>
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
        <ThemedText variant="label" tone={tone} maxScale={MAX_SCALE}>
          {figure}
        </ThemedText>
      ) : (
        <Icon name={icon} tone={tone} size={19} />
      )}
      <ThemedText variant="tab" tone={tone} maxScale={MAX_SCALE}>
        {word}
      </ThemedText>
    </Touchable>
  );
}

/** The nursing under way, on either parent's phone. `onStep` is `time` of `useTaps`. */
export default function NursingTimer({ entry, onStep }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const usualMl = useUsualTopUp();
  const topUpMl = entry.amount_ml ?? usualMl;
  const isRunning = entry.timer === 'running';

  // A bottle is no time at the breast, so a top-up pauses. Only the usual one needs no editor.
  async function topUp() {
    await onStep('pause', { amount_ml: topUpMl ?? null });
    if (entry.amount_ml !== null || !usualMl) {
      navigation.navigate('Entry', { id: entry.id, focus: 'amount_ml' });
    }
  }

  return (
    <Card surface="tinted" testID="nursing-timer" style={styles.card}>
      <Sides entry={entry} />
      <Row gap={0} style={styles.steps}>
        <Step
          id="switch"
          word={t('home.timer.switch')}
          icon="swap-horizontal"
          onPress={() => onStep('switch')}
        />
        <Step
          id="pause"
          word={t(isRunning ? 'home.timer.pause' : 'home.timer.resume')}
          icon={isRunning ? 'pause' : 'play'}
          onPress={() => onStep(isRunning ? 'pause' : 'resume')}
        />
        <Step
          id="top-up"
          word={t(entry.amount_ml ? 'home.timer.toppedUp' : 'home.timer.topUp')}
          icon="add"
          figure={topUpMl ? format.quantity('amount_ml', topUpMl) : null}
          onPress={topUp}
        />
        <Step
          id="done"
          word={t('common.done')}
          icon="checkmark"
          isFilled
          onPress={() => onStep('done')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: space.xs, gap: 0 },
  // Its width does not follow its figures, so the buttons stay where they are.
  sides: { flexGrow: 1, flexBasis: 96 * Math.min(fontScale(), MAX_SCALE), paddingLeft: space.sm },
  figures: { fontVariant: ['tabular-nums'] },
  steps: { flexGrow: 4, flexBasis: 208 * Math.min(fontScale(), MAX_SCALE) },
  step: { flex: 1, alignItems: 'center', borderRadius: radii.md },
});
