import {createCaseRecord} from '../../src';
import type {CaseRecord} from '../../src';

export function buildCase(fields: Partial<CaseRecord> = {}): CaseRecord {
  return createCaseRecord({
    id: 'case-1',
    uprn: '999000120945',
    address: '14 Alder Road',
    reportedAt: '2027-01-04T09:00:00.000Z',
    hazardTypes: ['damp', 'mould'],
    ...fields,
  });
}
