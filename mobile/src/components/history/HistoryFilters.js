import { ENTRY_TYPES, OTHER_KINDS } from '@baby-log/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import Chip from '../Chip';
import IconButton from '../IconButton';
import Input from '../Input';
import Row from '../Row';

function Choices({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.choices}
    >
      {children}
    </ScrollView>
  );
}

/**
 * The types to choose from and, of an Other, the kinds. In their place can be the search, which covers
 * every type and date.
 */
export default function HistoryFilters({ view, onChange }) {
  const { t } = useTranslation();
  const isSearching = view.search !== null;
  return (
    <>
      <Row gap={0} style={styles.row}>
        {isSearching ? (
          <Input
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            role="searchbox"
            label={t('history.search')}
            placeholder={t('history.searchHint')}
            testID="history-search"
            value={view.search}
            onChange={(search) => onChange({ search, day: null })}
            style={styles.search}
          />
        ) : (
          <Choices>
            {[null, ...ENTRY_TYPES].map((type) => (
              <Chip
                key={type}
                fill
                label={type ? t(`types.${type}`) : t('history.all')}
                testID={`filter-${type ?? 'all'}`}
                selected={view.type === type}
                onPress={() => onChange({ type, kind: null })}
              />
            ))}
          </Choices>
        )}
        <IconButton
          icon={isSearching ? 'close' : 'search'}
          label={t(isSearching ? 'history.endSearch' : 'history.search')}
          testID={isSearching ? 'end-search' : 'open-search'}
          onPress={() =>
            onChange({ search: isSearching ? null : '', type: null, kind: null, day: null })
          }
        />
      </Row>
      {view.type === 'other' && (
        <Row gap={0} style={styles.row}>
          <Choices>
            {OTHER_KINDS.map((kind) => (
              <Chip
                key={kind}
                fill
                label={t(`chips.${kind}`)}
                testID={`filter-${kind}`}
                selected={view.kind === kind}
                onPress={() => onChange({ kind: view.kind === kind ? null : kind })}
              />
            ))}
          </Choices>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  choices: { flexGrow: 1, gap: 6, paddingLeft: space.lg },
  search: { flex: 1, marginLeft: space.lg },
});
