import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ChipRow } from '../../components/ChipRow';
import { Screen } from '../../components/Screen';
import { STATUS_FILTERS, type StatusFilter } from '../../domain/library';
import { useTabBarInset } from '../../hooks/useBottomInset';
import type { TabScreenProps } from '../../navigation/routes';
import { useRecordsStore } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { LibraryGrid } from './LibraryGrid';
import { LibraryHeader } from './LibraryHeader';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { useLibraryRows } from './useLibraryRows';

export function LibraryScreen({ navigation }: TabScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();
  const hasRecords = useRecordsStore(
    (state) => state.loadStatus === 'loaded' && state.records.size > 0,
  );
  const unreadableCount = useRecordsStore((state) => state.unreadableCount);
  const [filter, setFilter] = useState<StatusFilter>('all');
  // The query is null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const searchText = query?.trim() ?? '';
  const rows = useLibraryRows(filter, searchText);

  function showAllPlans(): void {
    setFilter('all');
    setQuery(null);
  }

  // An emptied Library hides its search and filter, which would then hide the next plan.
  if (!hasRecords && (filter !== 'all' || query !== null)) showAllPlans();

  return (
    <Screen>
      <LibraryHeader canSearch={hasRecords} query={query} onQueryChange={setQuery} />
      {hasRecords && (
        <ChipRow
          label={t('library.filter')}
          options={STATUS_FILTERS.map((value) => ({ value, label: t(`library.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      )}
      {unreadableCount > 0 && (
        <View style={styles.notice}>
          <Banner
            tone="warning"
            title={t('library.unreadable', { count: unreadableCount })}
            message={t('library.unreadableAdvice')}
          />
        </View>
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {hasRecords && rows.length > 0 ? (
          <LibraryGrid rows={rows} scrollResetKey={`${filter}:${searchText}`} />
        ) : (
          <View style={[styles.placeholder, { paddingBottom: tabBarInset }]}>
            <LibraryPlaceholder
              filter={filter}
              query={searchText}
              onShowAll={showAllPlans}
              onTakePhoto={() => navigation.navigate('Capture')}
            />
          </View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  content: { flex: 1, marginTop: spacing.sm },
  placeholder: { flex: 1 },
});
