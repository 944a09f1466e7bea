import {CASE_STATUS_LABELS, HAZARD_LABELS} from '@dewmark/domain';
import {useSession} from '@/session';
import {createOptions, FilterPills, FilterSelect, Row, SearchField, Stack} from '@/ui';
import {type CaseFilter, type CaseFilterChanges, VIEW_LABELS} from './useCaseFilter';

interface CaseFiltersProps {
  filter: CaseFilter;
  onChange: (changes: CaseFilterChanges) => void;
}

export function CaseFilters({filter, onChange}: CaseFiltersProps) {
  // Disabled members are listed too, so that their cases can be found and reassigned.
  const memberOptions = useSession().organisation.members.map(({id, displayName, disabled}) => ({
    value: id,
    label: disabled ? `${displayName} (disabled)` : displayName,
  }));
  const selects = [
    {name: 'assigneeId', label: 'Assigned to', anyLabel: 'Anyone', options: memberOptions},
    {
      name: 'hazardType',
      label: 'Hazard',
      anyLabel: 'Any hazard',
      options: createOptions(HAZARD_LABELS),
    },
    {
      name: 'status',
      label: 'Status',
      anyLabel: 'Any status',
      options: createOptions(CASE_STATUS_LABELS),
    },
  ] as const;

  return (
    <Stack gap="md">
      <Row>
        <SearchField
          label="Search address, UPRN or reference"
          value={filter.search}
          onChange={search => onChange({search})}
        />
        {selects.map(({name, label, anyLabel, options}) => (
          <FilterSelect
            key={name}
            label={label}
            options={[{value: '', label: anyLabel}, ...options]}
            value={filter[name] ?? ''}
            onChange={value => onChange({[name]: value})}
          />
        ))}
      </Row>
      <FilterPills
        label="Show"
        options={createOptions(VIEW_LABELS)}
        value={filter.view}
        onChange={view => onChange({view})}
      />
    </Stack>
  );
}
