import {
  CASE_STATUS_LABELS,
  convertToLondonDate,
  findNextMilestone,
  formatHazardTypes,
  getKeys,
  isMilestoneOpen,
  type Milestone,
  MILESTONE_LABELS,
  MILESTONE_STATE_LABELS,
  type MilestoneKind,
  REVIEW_STATE_LABELS,
} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import type {BinaryContent} from '../../http/defineRoute';
import type {Principal} from '../auth/principal';
import {type CaseReader, createCaseReader} from '../cases/loadCases';
import {type TableColumn, writeTable} from '../exports/writeTable';
import {selectUserNames} from './queries';
import type {CaseExport, CaseFilter, CasePosition, CaseRow} from './schemas';
import {selectMatchingCases} from './searchQueries';
import {convertToCaseRow} from './service';

const BATCH_SIZE = 500;

/** A case with several cycles reports its oldest open milestone of `kind`, or else its latest. */
function findReportedMilestone({milestones}: CaseRow, kind: MilestoneKind): Milestone | undefined {
  const candidates = milestones.filter(milestone => milestone.kind === kind);
  return candidates.find(isMilestoneOpen) ?? candidates.at(-1);
}

function convertToDate(instant: string | null | undefined): Date | null {
  return instant ? new Date(instant) : null;
}

function getLabel<Key extends string>(
  labels: Record<Key, string>,
  key: Key | null | undefined,
): string | null {
  return key ? labels[key] : null;
}

function buildMilestoneColumns(kind: MilestoneKind): TableColumn<CaseRow>[] {
  const label = MILESTONE_LABELS[kind];
  const findMilestone = (row: CaseRow) => findReportedMilestone(row, kind);
  return [
    {header: `${label} due`, getValue: row => convertToDate(findMilestone(row)?.dueAt)},
    {header: `${label} done`, getValue: row => convertToDate(findMilestone(row)?.doneAt)},
    {
      header: `${label} result`,
      getValue: row => getLabel(MILESTONE_STATE_LABELS, findMilestone(row)?.state),
    },
  ];
}

/** Household details are left out, because an exported file is not encrypted. */
function buildColumns(userNames: Map<string | null, string>): TableColumn<CaseRow>[] {
  return [
    {header: 'Reference', getValue: row => row.externalRef},
    {header: 'UPRN', getValue: row => row.uprn},
    {header: 'Address', getValue: row => row.address},
    {header: 'Hazards', getValue: row => formatHazardTypes(row.hazardTypes)},
    {header: 'Reported', getValue: row => new Date(row.reportedAt)},
    {header: 'Status', getValue: row => CASE_STATUS_LABELS[row.status]},
    {header: 'Emergency', getValue: row => (row.emergency ? 'Yes' : 'No')},
    {header: 'Assigned to', getValue: row => userNames.get(row.assigneeId) ?? null},
    {
      header: 'Next milestone',
      getValue: row => getLabel(MILESTONE_LABELS, findNextMilestone(row.milestones)?.kind),
    },
    {
      header: 'Next deadline',
      getValue: row => convertToDate(findNextMilestone(row.milestones)?.dueAt),
    },
    {header: 'Sealed version', getValue: row => row.sealedVersion},
    {header: 'Survey review', getValue: row => getLabel(REVIEW_STATE_LABELS, row.reviewState)},
    {header: 'Outstanding work items', getValue: row => row.outstandingWorkCount},
    ...getKeys(MILESTONE_LABELS).flatMap(buildMilestoneColumns),
  ];
}

async function* readCaseRows(reader: CaseReader, filter: CaseFilter): AsyncGenerator<CaseRow> {
  let cursor: CasePosition | null = null;
  do {
    const rows = await selectMatchingCases(reader, {...filter, cursor, limit: BATCH_SIZE});
    yield* rows.map(row => convertToCaseRow(reader, row));
    cursor = rows[BATCH_SIZE - 1] ?? null;
  } while (cursor);
}

export async function exportCases(
  context: Context,
  principal: Principal,
  {format, ...filter}: CaseExport,
): Promise<BinaryContent> {
  const reader = await createCaseReader(context, principal);
  const users = await selectUserNames(context.database, principal.orgId);
  const columns = buildColumns(new Map(users.map(user => [user.id, user.displayName])));
  const content = await writeTable(format, columns, readCaseRows(reader, filter));
  return {...content, fileName: `cases-${convertToLondonDate(reader.now)}.${format}`};
}
