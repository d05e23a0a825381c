import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { childrenOnHome, childToName } from '../../domain/children';
import useLog from '../../hooks/useLog';
import Chip from '../Chip';
import Field from '../Field';
import Row from '../Row';

// Any larger, and a long name spills out of its pill.
const MAX_SCALE = 1.3;

/** In a log of several children, whose the entry is. One tap gives it to another. */
export default function ChildChoice({ form }) {
  const { t } = useTranslation();
  const log = useLog();
  const [sleeper, setSleeper] = useState(null);
  const own = childToName(log, form.entry);
  if (!own) return null;
  const onHome = childrenOnHome(log);

  async function giveTo(child) {
    const outcome = child !== own && (await form.giveTo(child.id));
    setSleeper(outcome?.isAsleep ? child : null);
  }

  return (
    <Field
      label={t('entry.whose')}
      error={sleeper && t('entry.notMoved', { name: sleeper.name })}
      hint={form.hasMoved && t('entry.moved', { name: own.name })}
    >
      <Row wrap gap={6}>
        {log.children.map(
          (child, at) =>
            (child === own || onHome.includes(child)) && (
              <Chip
                key={child.id}
                label={child.name}
                testID={`for-child-${at}`}
                selected={child === own}
                maxScale={MAX_SCALE}
                style={styles.chip}
                onPress={() => giveTo(child)}
              />
            ),
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
