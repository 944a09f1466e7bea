import {FlatList, StyleSheet} from 'react-native';
import type {CaseRow} from '../../../services/session';
import {EmptyState} from '../../../shared/components/ui';
import {useContentInsets} from '../../../shared/hooks';
import {SPACING} from '../../../theme';
import {hasPin} from '../casePins';
import {MapCaseCard} from './MapCaseCard';

interface MapCaseListProps {
  cases: readonly CaseRow[];
  onOpenCase(caseId: string): void;
}

/** Lists the cases with no pin first, because the map cannot show them. */
export function MapCaseList({cases, onOpenCase}: MapCaseListProps) {
  const paddingBottom = useContentInsets().bottom + SPACING.lg;
  return (
    <FlatList
      data={[...cases.filter(caseRow => !hasPin(caseRow)), ...cases.filter(hasPin)]}
      renderItem={({item}) => <MapCaseCard caseRow={item} onOpenCase={onOpenCase} />}
      ListEmptyComponent={
        <EmptyState
          icon="map-outline"
          title="No open cases"
          message="Cases appear here once you create one or are assigned one."
        />
      }
      contentContainerStyle={[styles.content, {paddingBottom}]}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: SPACING.md, padding: SPACING.lg},
});
