import {
  convertToLondonDate,
  formatLongDate,
  formatNumber,
  getKeys,
  MILESTONE_STATE_LABELS,
} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import type {ClockState} from '../../../../services/session';
import {CountTile, TabHeader} from '../../../../shared/components/layout';
import {Button} from '../../../../shared/components/ui';
import {SPACING, type ColorName} from '../../../../theme';
import {useSyncSummary} from '../../../sync';
import type {CaseListState} from '../../hooks/useCaseList';

const TILE_COLORS: Record<ClockState, ColorName> = {
  overdue: 'onHeaderDanger',
  dueSoon: 'onHeaderWarning',
  pending: 'onHeaderSuccess',
};

export function CaseListHeader({list}: {list: CaseListState}) {
  const navigation = useNavigation();
  // Before the first pull, "0 Overdue" could be untrue.
  const hasCompletedPull = useSyncSummary(summary => summary.hasCompletedPull);
  const {now, counts, filters, updateFilters} = list;
  return (
    <TabHeader
      title="Cases"
      subtitle={formatLongDate(convertToLondonDate(now))}
      paddingHorizontal={SPACING.lg}
      action={
        <Button
          label="New case"
          icon="add"
          variant="onDark"
          onPress={() => navigation.navigate('NewCase')}
        />
      }>
      {getKeys(TILE_COLORS).map(state => (
        <CountTile
          key={state}
          value={counts && hasCompletedPull ? formatNumber(counts[state]) : '–'}
          label={MILESTONE_STATE_LABELS[state]}
          color={TILE_COLORS[state]}
          isSelected={filters.clockState === state}
          onPress={() => updateFilters({clockState: filters.clockState === state ? null : state})}
        />
      ))}
    </TabHeader>
  );
}
