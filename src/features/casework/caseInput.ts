import type {CaseInput as DomainCaseInput} from '@dewmark/domain';
import type {CaseDetail, Organisation} from '../../services/session';

export type CaseInput = DomainCaseInput<CaseDetail, Organisation>;
