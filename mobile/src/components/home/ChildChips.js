import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useHomePart from '../../hooks/useHomePart';
import usePalette from '../../hooks/usePalette';
import useShowChild from '../../hooks/useShowChild';
import { describeChild } from '../../i18n/describeHome';
import { radii, space, TARGET } from '../../theme';
import ThemedText from '../ThemedText';
import Touchable from '../Touchable';

const MAX_SCALE = 1.15;

function ChildChip({ id, name, isShown, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { mainGradient, card, hairline } = usePalette();
  const showChild = useShowChild();
  const status = useHomePart(({ children }) => {
    const child = children.find((each) => each.childId === id);
    return child && describeChild(child, t, format);
  });
  const colours = { backgroundColor: isShown ? mainGradient[0] : card, borderColor: hairline };
  const words = { maxScale: MAX_SCALE, numberOfLines: 1 };
  return (
    <Touchable
      role="radio"
      aria-checked={isShown}
      label={`${name}, ${status}`}
      onPress={() => showChild(id)}
      style={[styles.chip, colours]}
      {...props}
    >
      <ThemedText variant="label" tone={isShown ? 'onFill' : 'text'} {...words}>
        {name}
      </ThemedText>
      <ThemedText variant="small" tone={isShown ? 'onFill' : 'quiet'} {...words}>
        {status}
      </ThemedText>
    </Touchable>
  );
}

/** A chip for each child among the `choices`, with how they are. A tap puts that one on screen. */
export default function ChildChips({ choices, shownId }) {
  const { t } = useTranslation();
  const row = useRef();
  const bringIntoView = ({ nativeEvent }) =>
    row.current.scrollTo({ x: nativeEvent.layout.x - TARGET, animated: false });

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={t('home.children.label')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {choices.map(({ id, name }, at) => (
        <ChildChip
          key={id}
          id={id}
          name={name}
          isShown={id === shownId}
          testID={`child-${at}`}
          onLayout={(event) => id === shownId && bringIntoView(event)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 6 },
  chip: {
    flexGrow: 1,
    minWidth: 84,
    maxWidth: 168,
    paddingHorizontal: space.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
