import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import usePalette from '../../hooks/usePalette';
import { useDialog } from '../../stores/dialog';
import { fontScale, radii, space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import ThemedText from '../ThemedText';

function Point({ children }) {
  return (
    <View role="listitem" style={styles.point}>
      <ThemedText tone="quiet" aria-hidden>
        •
      </ThemedText>
      <ThemedText tone="quiet" style={styles.half}>
        {children}
      </ThemedText>
    </View>
  );
}

/** Draws the question that `ask` or `confirm` is waiting on. */
export default function DialogHost() {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const { question } = useDialog();
  if (!question) return null;

  const { title, message, points, icon = 'help', rows, choices = [], answer } = question;
  const tone = choices.some((choice) => choice.variant === 'danger') ? 'danger' : 'accent';
  const isSideBySide = choices.length === 1 && fontScale() <= 1.3;
  const cancel = { label: question.cancelLabel ?? t('common.cancel'), variant: 'outline' };
  const buttons = isSideBySide ? [cancel, ...choices] : [...choices, cancel];

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer()}>
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.centre}>
        <Card key={title} testID="dialog" style={styles.card}>
          <View style={styles.icon}>
            <IconTile name={icon} tone={tone} size={56} round />
          </View>
          <ThemedText role="heading" variant="heading" centred>
            {title}
          </ThemedText>
          {Boolean(message) && (
            <ThemedText tone="quiet" centred>
              {message}
            </ThemedText>
          )}
          {points && (
            <View role="list" style={styles.points}>
              {points.filter(Boolean).map((point) => (
                <Point key={point}>{point}</Point>
              ))}
            </View>
          )}
          {rows && (
            <View>
              {rows.map(({ id, ...row }) => (
                <ListRow key={id} isAnswer {...row} onPress={() => answer(id)} />
              ))}
            </View>
          )}
          <View style={[styles.buttons, isSideBySide && styles.sideBySide]}>
            {buttons.map(({ id, testID = `dialog-${id ?? 'cancel'}`, ...button }) => (
              <Button
                key={testID}
                testID={testID}
                {...button}
                onPress={() => answer(id)}
                style={isSideBySide && styles.half}
              />
            ))}
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.lg },
  card: { width: '100%', maxWidth: 380, padding: space.xl, gap: space.md, borderRadius: radii.xl },
  icon: { alignItems: 'center' },
  points: { gap: space.sm },
  point: { flexDirection: 'row', gap: space.sm },
  buttons: { gap: space.sm, marginTop: space.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
