import { descriptionOf, OTHER_KINDS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import OwnRecords from '../account/OwnRecords';
import Card from '../Card';
import IconTile from '../IconTile';
import Row from '../Row';
import ThemedText from '../ThemedText';
import Pairs from './Pairs';

function like(entry, key = descriptionOf(entry).titleKey) {
  const { icon, tone } = descriptionOf(entry);
  return { icon, tone, key };
}

// In the order shown.
const GROUPS = {
  nursing: like({ type: 'feed', feed_kind: 'breast_left' }, 'import.nursing'),
  bottle: like({ type: 'feed', feed_kind: 'bottle' }, 'kinds.bottle'),
  solids: like({ type: 'feed', feed_kind: 'solids' }),
  feed: like({ type: 'feed' }),
  diaper: like({ type: 'diaper' }),
  sleep: like({ type: 'sleep' }),
  ...Object.fromEntries(
    OTHER_KINDS.map((kind) => [kind, like({ type: 'other', other_kind: kind })]),
  ),
  other: like({ type: 'other' }),
  growth: { icon: 'trending-up-outline', key: 'tabs.growth' },
};

/** What an import would add: a merge's figures, then the count of each kind. */
export default function ImportCounts({ summary }) {
  const { t } = useTranslation();
  const format = useFormat();
  const groups = Object.entries(GROUPS).filter(([group]) => summary.groups[group]);

  return (
    // With no control on the page, a keyboard needs this to scroll it.
    <Card tabIndex={0}>
      <OwnRecords summary={summary} />
      <Pairs>
        {groups.map(([group, { icon, tone, key }]) => (
          <Row key={group} accessible testID={`import-count-${group}`}>
            <IconTile name={icon} tone={tone} size={36} />
            <View style={styles.words}>
              <ThemedText variant="strong">{format.number(summary.groups[group])}</ThemedText>
              <ThemedText variant="caption" tone="quiet">
                {t(key)}
              </ThemedText>
            </View>
          </Row>
        ))}
      </Pairs>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
