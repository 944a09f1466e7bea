import type {CaseStatus, HazardType} from '@dewmark/domain';
import type {CaseFilter, ClockState} from '../../services/session';

/** The `assigneeId` that matches cases with no assignee. */
export const UNASSIGNED_FILTER_VALUE = 'unassigned';

/** The state of the list's controls. Null filters nothing out. */
export interface ListFilters {
  searchText: string;
  status: CaseStatus | 'active' | null;
  hazardType: HazardType | null;
  assigneeId: string | null;
  clockState: ClockState | null;
  hasAppointmentToday: boolean;
}

export const DEFAULT_LIST_FILTERS: ListFilters = {
  searchText: '',
  status: 'active',
  hazardType: null,
  assigneeId: null,
  clockState: null,
  hasAppointmentToday: false,
};

export function convertToCaseFilter({assigneeId, ...filters}: ListFilters): CaseFilter {
  return {
    searchText: filters.searchText.trim(),
    status: filters.status ?? 'all',
    hazardType: filters.hazardType ?? undefined,
    assigneeId: assigneeId === UNASSIGNED_FILTER_VALUE ? null : (assigneeId ?? undefined),
    clockState: filters.clockState ?? undefined,
    hasAppointmentToday: filters.hasAppointmentToday,
  };
}
