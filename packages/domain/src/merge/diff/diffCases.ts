import {HAZARD_LABELS} from '../../cases/hazardTypes';
import {PIN_SOURCE_LABELS, VULNERABILITY_LABELS} from '../../cases/types';
import type {CaseRecord} from '../../cases/types';
import {describeChoices, describeText} from '../../survey/description/model';
import type {DescribedField, OptionalField} from '../../survey/description/model';
import {formatPosition, joinLabelParts} from '../../text';
import {formatDateTime} from '../../time';
import {diffFields} from './diffItems';
import type {FieldChange} from './diffItems';

export type MemberNames = readonly {id: string; displayName: string}[];

function describeInstant(label: string, instant: string | null): OptionalField {
  return describeText(label, instant && formatDateTime(instant), {rawValue: instant});
}

function describePin({lat, lng, pinSource}: CaseRecord): OptionalField {
  const position = lat === null || lng === null ? null : formatPosition({lat, lng});
  const text = joinLabelParts(position, pinSource && PIN_SOURCE_LABELS[pinSource]);
  return describeText('Map pin', text, {rawValue: [lat, lng, pinSource]});
}

function describeAssignee(assigneeId: string | null, members: MemberNames): OptionalField {
  const name = members.find(member => member.id === assigneeId)?.displayName ?? 'A team member';
  return describeText('Assigned to', assigneeId && name, {rawValue: assigneeId});
}

function describeCase(caseRecord: CaseRecord, members: MemberNames): DescribedField[] {
  return [
    describeText('UPRN', caseRecord.uprn),
    describeText('Address', caseRecord.address),
    describePin(caseRecord),
    describeChoices('Hazards', caseRecord.hazardTypes, HAZARD_LABELS),
    describeInstant('Reported', caseRecord.reportedAt),
    describeAssignee(caseRecord.assigneeId, members),
    describeText('External reference', caseRecord.externalRef),
    describeText('Reported problem', caseRecord.reportedProblem),
    describeText('Tenant name', caseRecord.tenantName),
    describeText('Tenant phone', caseRecord.tenantPhone),
    describeChoices('Vulnerabilities', caseRecord.vulnerabilities, VULNERABILITY_LABELS),
    describeInstant('Appointment', caseRecord.appointmentAt),
  ].filter(field => field !== null);
}

/** Lists the changed fields of a case. `members` supplies the assignees' names. */
export function diffCases(
  before: CaseRecord,
  after: CaseRecord,
  members: MemberNames = [],
): FieldChange[] {
  return diffFields('', describeCase(before, members), describeCase(after, members));
}
