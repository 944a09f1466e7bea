import {buildCaseInput} from '@dewmark/domain';
import type {CaseDetail} from '../../../services/session';
import {useNow} from '../../../shared/hooks';
import {useAccount} from '../../auth';
import type {CaseInput} from '../caseInput';

/** For display only: its `now` can be half a minute old. */
export function useCaseInput(caseDetail: CaseDetail): CaseInput {
  return buildCaseInput(caseDetail, useAccount().organisation, useNow());
}
