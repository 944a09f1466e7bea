import {useOutletContext} from 'react-router';
import type {EventRequest} from '@/features/caseEvents';
import type {CaseInput} from '@/features/cases';

export interface CaseContext {
  input: CaseInput;
  openEventForm: (request: EventRequest) => void;
}

/** Returns what `CasePage` provides to its tabs. */
export function useCaseContext(): CaseContext {
  return useOutletContext<CaseContext>();
}
