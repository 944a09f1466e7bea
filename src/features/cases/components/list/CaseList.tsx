import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CaseRow} from '../../../../services/session';
import {Stack} from '../../../../shared/components/layout';
import {Divider, LimitedTextScale} from '../../../../shared/components/ui';
import {
  useContentInsets,
  useIsShortWindow,
  useLayoutSize,
  useSession,
} from '../../../../shared/hooks';
import {SPACING} from '../../../../theme';
import {SyncWarnings} from '../../../sync';
import type {CaseListState} from '../../hooks/useCaseList';
import {CaseCard} from './CaseCard';
import {CaseFilters} from './CaseFilters';
import {EmptyCaseList} from './EmptyCaseList';

/** FlashList has no column gap, so each cell is padded by half of it. */
const CELL_PADDING = SPACING.md / 2;

interface CaseListProps {
  list: CaseListState;
  selectedCaseId: string | undefined;
  onOpenCase(caseId: string): void;
}

export function CaseList({list, selectedCaseId, onOpenCase}: CaseListProps) {
  const session = useSession();
  const layoutSize = useLayoutSize();
  const areFiltersPinned = !useIsShortWindow() && layoutSize !== 'compact';
  const columnCount = layoutSize === 'medium' ? 2 : 1;
  const paddingTop = areFiltersPinned ? SPACING.xs : SPACING.lg;
  const paddingBottom = useContentInsets().bottom + SPACING.lg;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<CaseRow>>(null);

  // The count tiles are outside the list, so they can change the filters while it is scrolled.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [list.filters]);

  async function refreshCases() {
    setIsRefreshing(true);
    await session.sync.syncNow();
    setIsRefreshing(false);
  }

  return (
    <>
      {areFiltersPinned && (
        <>
          <Stack style={styles.pinnedFilters}>
            <LimitedTextScale>
              <CaseFilters list={list} />
            </LimitedTextScale>
          </Stack>
          <Divider />
        </>
      )}
      <FlashList
        ref={listRef}
        data={list.rows}
        keyExtractor={caseRow => caseRow.id}
        numColumns={columnCount}
        renderItem={({item}) => (
          <View style={[styles.cell, styles.rowCell]}>
            <CaseCard
              caseRow={item}
              now={list.now}
              isSelected={item.id === selectedCaseId}
              onOpenCase={onOpenCase}
            />
          </View>
        )}
        ListHeaderComponent={
          <Stack style={styles.cell}>
            <SyncWarnings />
            {!areFiltersPinned && <CaseFilters list={list} />}
          </Stack>
        }
        ListEmptyComponent={
          <View style={[styles.cell, styles.emptyCell]}>
            <EmptyCaseList list={list} />
          </View>
        }
        refreshing={isRefreshing}
        onRefresh={refreshCases}
        onEndReached={list.loadNextPage}
        // A new emergency is inserted first, and must not be placed above the visible rows.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{...styles.content, paddingTop, paddingBottom}}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pinnedFilters: {padding: SPACING.lg, paddingBottom: SPACING.md},
  content: {paddingHorizontal: SPACING.lg - CELL_PADDING},
  cell: {paddingHorizontal: CELL_PADDING},
  rowCell: {flexGrow: 1, paddingTop: SPACING.md},
  emptyCell: {minHeight: 340, paddingTop: SPACING.md},
});
