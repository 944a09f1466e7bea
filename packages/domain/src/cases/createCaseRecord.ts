import {DEFAULT_HAZARD_TYPES} from './hazardTypes';
import type {CaseRecord} from './types';

/** Gives each optional field that is missing or undefined its default. */
export function createCaseRecord(
  fields: Pick<CaseRecord, 'id' | 'uprn' | 'address' | 'reportedAt'> & Partial<CaseRecord>,
): CaseRecord {
  return {
    id: fields.id,
    uprn: fields.uprn,
    address: fields.address,
    lat: fields.lat ?? null,
    lng: fields.lng ?? null,
    pinSource: fields.pinSource ?? null,
    hazardTypes: fields.hazardTypes ?? [...DEFAULT_HAZARD_TYPES],
    reportedAt: fields.reportedAt,
    assigneeId: fields.assigneeId ?? null,
    externalRef: fields.externalRef ?? null,
    reportedProblem: fields.reportedProblem ?? '',
    tenantName: fields.tenantName ?? '',
    tenantPhone: fields.tenantPhone ?? '',
    vulnerabilities: fields.vulnerabilities ?? [],
    appointmentAt: fields.appointmentAt ?? null,
  };
}
