import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FORMATS } from '../../domain/import/formats';
import { IMPORT_LIMITS } from '../../domain/import/refusal';
import useFormat from '../../hooks/useFormat';
import { space } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import ThemedText from '../ThemedText';
import Pairs from './Pairs';

/** What can be imported, before any file is chosen. */
export default function ImportStart() {
  const { t } = useTranslation();
  const format = useFormat();
  const { megabytes, rows } = IMPORT_LIMITS;

  return (
    // With no control on the page, a keyboard needs this to scroll it.
    <Card tabIndex={0}>
      <ThemedText role="heading" aria-level={2} variant="strong">
        {t('import.apps')}
      </ThemedText>
      <Pairs>
        {FORMATS.map(({ name }) => (
          <Row key={name} gap={space.xs}>
            <Icon name="checkmark" tone="success" size={18} />
            <ThemedText style={styles.name}>{name}</ThemedText>
          </Row>
        ))}
      </Pairs>
      <ThemedText variant="caption" tone="quiet">
        {t('import.limits', { megabytes, rows: format.number(rows) })}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
