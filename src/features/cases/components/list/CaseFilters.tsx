import {CASE_STATUS_LABELS, HAZARD_LABELS} from '@dewmark/domain';
import {
  buildOptions,
  Chip,
  FilterPill,
  SearchField,
  type Option,
} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {useAccount} from '../../../auth';
import {buildMemberOptions} from '../../assignees';
import type {CaseListState} from '../../hooks/useCaseList';
import {UNASSIGNED_FILTER_VALUE, type ListFilters} from '../../listFilters';

const STATUS_OPTIONS: Option<ListFilters['status']>[] = [
  {value: 'active', label: 'Active', description: 'Every case that is not closed'},
  ...buildOptions(CASE_STATUS_LABELS),
  {value: null, label: 'Any status'},
];
const HAZARD_OPTIONS = [{value: null, label: 'All hazards'}, ...buildOptions(HAZARD_LABELS)];

export function CaseFilters({list: {filters, updateFilters}}: {list: CaseListState}) {
  const {user, organisation} = useAccount();
  return (
    <>
      <SearchField
        label="Search address or UPRN"
        value={filters.searchText}
        onChangeText={searchText => updateFilters({searchText})}
      />
      <Row wrap>
        <FilterPill
          title="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={status => updateFilters({status})}
        />
        <FilterPill
          title="Hazard"
          options={HAZARD_OPTIONS}
          value={filters.hazardType}
          onChange={hazardType => updateFilters({hazardType})}
        />
        <Chip
          isPill
          role="checkbox"
          label="Today"
          accessibilityLabel="Today’s appointments"
          isSelected={filters.hasAppointmentToday}
          onPress={() => updateFilters({hasAppointmentToday: !filters.hasAppointmentToday})}
        />
        {user.role !== 'surveyor' && (
          <FilterPill
            title="Assignee"
            options={[
              {value: null, label: 'Any assignee'},
              {value: UNASSIGNED_FILTER_VALUE, label: 'Unassigned'},
              ...buildMemberOptions(organisation.members),
            ]}
            value={filters.assigneeId}
            onChange={assigneeId => updateFilters({assigneeId})}
          />
        )}
      </Row>
    </>
  );
}
