import type {MilestoneKind} from '@dewmark/domain';
import type {JSONColumnType} from 'kysely';
import type {ChainCheck} from './schemas';

export interface OverviewTables {
  openCaseTotals: {
    orgId: string;
    nextDueAt: string;
    emergency: boolean;
    isUnassigned: boolean;
    caseCount: number;
  };
  milestoneTotals: {
    orgId: string;
    resultDate: string;
    kind: MilestoneKind;
    result: 'open' | 'met' | 'missed' | 'notRequired';
    milestoneCount: number;
  };
  chainChecks: Omit<ChainCheck, 'failures'> & {
    orgId: string;
    failures: JSONColumnType<ChainCheck['failures']>;
  };
}
