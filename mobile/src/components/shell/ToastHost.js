import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import usePalette from '../../hooks/usePalette';
import useTabBarSpace from '../../hooks/useTabBarSpace';
import { useToastFloor } from '../../stores/toast';
import { column, space, TARGET } from '../../theme';
import Card from '../Card';
import Chip from '../Chip';
import Icon from '../Icon';
import Row from '../Row';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

// The toast must stay under the four buttons, so its text grows only so far.
const MAX_SCALE = 1.3;
const QUICK = { enter: { type: 'timing', duration: 120 } };

function Action({ id, label, onPress }) {
  return (
    <Touchable label={label} testID={`toast-${id}`} onPress={onPress}>
      <ThemedText variant="label" tone="accent" maxScale={MAX_SCALE} centred>
        {label}
      </ThemedText>
    </Touchable>
  );
}

function ToastCard({ message, tone = 'success', onEdit, onUndo, offer, chips, caution }) {
  const { t } = useTranslation();
  const { lift } = usePalette();
  const words = (
    <ThemedText role="alert" variant="label" maxScale={MAX_SCALE}>
      {onEdit ? `${message} – ` : message}
      {onEdit && (
        <ThemedText variant="label" tone="accent" maxScale={MAX_SCALE}>
          {t('common.edit')}
        </ThemedText>
      )}
    </ThemedText>
  );

  return (
    <Card surface="raised" testID="toast" style={[styles.card, { boxShadow: lift }]}>
      <Row style={styles.line}>
        <Icon
          name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
          tone={tone}
          size={20}
        />
        {onEdit ? (
          <Touchable
            label={`${message} – ${t('common.edit')}`}
            testID="toast-edit"
            onPress={onEdit}
            style={styles.words}
          >
            {words}
          </Touchable>
        ) : (
          <View style={styles.words}>{words}</View>
        )}
        {offer && <Action {...offer} />}
        {onUndo && <Action id="undo" label={t('common.undo')} onPress={onUndo} />}
      </Row>
      {Boolean(caution) && (
        <ThemedText role="alert" variant="caption" maxScale={MAX_SCALE} style={styles.caution}>
          {caution}
        </ThemedText>
      )}
      {!caution && chips?.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {chips.map(({ id, ...chip }) => (
            <Chip key={id} testID={`toast-${id}`} maxScale={MAX_SCALE} {...chip} />
          ))}
        </ScrollView>
      )}
    </Card>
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
  card: { padding: 0, gap: 0 },
  line: { minHeight: TARGET, paddingHorizontal: space.md },
  words: { flex: 1, paddingVertical: space.xs },
  chips: { gap: 6, paddingHorizontal: space.md, paddingBottom: space.xs },
  caution: { paddingHorizontal: space.md, paddingBottom: space.md },
});
