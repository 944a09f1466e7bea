import type {ClockDefaults} from '../../organisation/types';
import type {CaseEventRecord} from '../events';
import type {Milestone} from '../milestone';
import type {CaseRecord, CaseStatus} from '../types';

export interface CaseHistory {
  caseRecord: Pick<CaseRecord, 'id' | 'reportedAt' | 'hazardTypes'>;
  /** In order of arrival at the server. */
  events: readonly CaseEventRecord[];
}

export interface CaseClockInput extends CaseHistory {
  clockDefaults: ClockDefaults;
  bankHolidays: readonly string[];
  now: string;
}

export interface CaseState {
  status: CaseStatus;
  /** True while an emergency clock is open. */
  emergency: boolean;
  milestones: Milestone[];
}
