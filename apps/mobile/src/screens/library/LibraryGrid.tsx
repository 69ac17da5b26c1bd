import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTabBarInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/layout';
import { DraftRow } from './DraftRow';
import { PlanTile } from './PlanTile';
import { SectionHeading } from './SectionHeading';
import type { LibraryRow } from './useLibraryRows';

type LibraryGridProps = {
  rows: LibraryRow[];
  /** The grid returns to its top when this changes. */
  scrollResetKey: string;
};

export function LibraryGrid({ rows, scrollResetKey }: LibraryGridProps): ReactNode {
  const tabBarInset = useTabBarInset();
  const listRef = useRef<FlashListRef<LibraryRow>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      // By default a row that is added at the top, such as the drafts, would land out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: tabBarInset }}
    />
  );
}

function renderRow({ item: row }: ListRenderItemInfo<LibraryRow>): ReactElement {
  switch (row.kind) {
    case 'drafts':
      return <DraftRow drafts={row.drafts} />;
    case 'heading':
      return <SectionHeading section={row.topic} recordCount={row.planCount} />;
    case 'plans':
      return (
        <View style={styles.row}>
          <View style={styles.cell}>
            <PlanTile plan={row.left} />
          </View>
          <View style={styles.cell}>{row.right && <PlanTile plan={row.right} />}</View>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  cell: { flex: 1 },
});
