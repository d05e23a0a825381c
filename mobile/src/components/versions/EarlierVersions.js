import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { dayOf } from '../../domain/calendar';
import useEarlierVersions from '../../hooks/useEarlierVersions';
import useFormat from '../../hooks/useFormat';
import useNow from '../../hooks/useNow';
import useVersionWords from '../../hooks/useVersionWords';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Section from '../Section';
import ThemedText from '../ThemedText';

/**
 * What a record said before, if anything was replaced, and a tap to bring it back. The form around it
 * stores what has been typed in `onBeforeRestore`, so that this too is kept and covers nothing.
 */
export default function EarlierVersions({ kind, id, onBeforeRestore }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useNow(dayOf);
  const describe = useVersionWords();
  const { versions, restore } = useEarlierVersions(kind, id);
  const [isOpen, setOpen] = useState(false);
  if (versions.length === 0) return null;

  async function bringBack(version) {
    await onBeforeRestore?.();
    if (!(await restore(version))) return;
    // The list is now another, and a second tap would land on what was just replaced.
    setOpen(false);
    AccessibilityInfo.announceForAccessibility(t('versions.restored'));
  }

  function rowOf(version, at) {
    const { title, detail } = describe(kind, version.restored, version.differing);
    const when = t('versions.replaced', { when: format.dayAndTime(version.replaced_at, today) });
    return (
      <ListRow
        key={version.key}
        testID={`version-${at}`}
        title={title}
        detail={[detail, when].filter(Boolean).join('\n')}
        label={[title, detail, when, t('deleted.restore')].filter(Boolean).join(', ')}
        onPress={() => bringBack(version)}
        trailing={
          <ThemedText variant="label" tone="accent">
            {t('deleted.restore')}
          </ThemedText>
        }
      />
    );
  }

  return (
    <Section>
      <ListRow
        icon="time-outline"
        tone="accent"
        title={t('versions.title')}
        testID="earlier-versions"
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="quiet" size={18} />}
      />
      {isOpen && versions.map(rowOf)}
    </Section>
  );
}
