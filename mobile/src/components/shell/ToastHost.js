import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import usePalette from '../../hooks/usePalette';
import useTabBarSpace from '../../hooks/useTabBarSpace';
import { useToastFloor } from '../../stores/toast';
import { column, radii, space, TARGET } from '../../theme';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';
import ToastChips from './ToastChips';

// The toast must stay under the four buttons, so its text grows only so far.
const MAX_SCALE = 1.3;
const QUICK = { enter: { type: 'timing', duration: 120 } };

function ToastCard({ message, tone = 'success', onEdit, onUndo, offer, caution, note, ...rows }) {
  const { t } = useTranslation();
  const { raised, hairline, lift } = usePalette();
  const actions = [offer, onUndo && { id: 'undo', label: t('common.undo'), onPress: onUndo }];
  const Words = onEdit ? Touchable : View;
  const edits = onEdit && {
    label: `${message} – ${t('common.edit')}`,
    testID: 'toast-edit',
    onPress: onEdit,
  };
  const surface = { backgroundColor: raised, borderColor: hairline, boxShadow: lift };

  return (
    <View testID="toast" style={[styles.card, surface]}>
      <View style={styles.line}>
        <Icon
          name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          tone={tone}
          size={20}
        />
        <Words style={styles.words} {...edits}>
          <ThemedText role="alert" variant="label" maxScale={MAX_SCALE}>
            {onEdit ? `${message} – ` : message}
            {onEdit && (
              <ThemedText variant="label" tone="accent" maxScale={MAX_SCALE}>
                {t('common.edit')}
              </ThemedText>
            )}
          </ThemedText>
        </Words>
        {actions.filter(Boolean).map(({ id, label, onPress }) => (
          <Touchable key={id} label={label} testID={`toast-${id}`} onPress={onPress}>
            <ThemedText variant="label" tone="accent" maxScale={MAX_SCALE} centred>
              {label}
            </ThemedText>
          </Touchable>
        ))}
      </View>
      {Boolean(caution) && (
        <ThemedText
          role="alert"
          testID="toast-caution"
          tone="warning"
          variant="small"
          maxScale={MAX_SCALE}
          style={styles.remark}
        >
          {caution}
        </ThemedText>
      )}
      {Boolean(note) && (
        <ThemedText variant="small" maxScale={MAX_SCALE} style={styles.remark}>
          {note}
        </ThemedText>
      )}
      {[rows.chips, rows.furtherChips].map(
        (chips) =>
          chips?.length > 0 && <ToastChips key={chips[0].id} chips={chips} maxScale={MAX_SCALE} />,
      )}
    </View>
  );
}

const config = {
  // A hidden toast draws nothing, or its buttons would stay within a screen reader's reach.
  card: ({ isVisible, props }) => (
    <View style={[styles.frame, column]}>{isVisible && <ToastCard {...props} />}</View>
  ),
};

/** Draws what `showToast` asks for, in thumb reach above the tab bar. */
export default function ToastHost() {
  const floor = useToastFloor(({ height }) => height);
  const bottom = useTabBarSpace().clearance - space.sm + floor;
  return (
    <View style={[styles.stage, { bottom }]}>
      <Toast
        config={config}
        type="card"
        position="bottom"
        bottomOffset={space.sm}
        animationConfig={QUICK}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // It ends at the tab bar, so that a toast sliding in takes no touch that was meant for a tab.
  stage: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  frame: { paddingHorizontal: space.lg, pointerEvents: 'box-none' },
  card: { borderRadius: radii.lg, borderWidth: 1 },
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  words: { flex: 1, paddingVertical: space.xs },
  remark: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
