import {
  convertToLondonDate,
  findNextMilestone,
  formatDate,
  formatHazardTypes,
  getMilestoneCaption,
  getMilestoneDetailBadge,
  getMilestoneListBadge,
  joinLabelParts,
  MILESTONE_LABELS,
  REVIEW_STATE_LABELS,
  splitAddress,
} from '@dewmark/domain';
import {IoLockClosed} from 'react-icons/io5';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {useSession} from '@/session';
import {Badge, Caption, type Column} from '@/ui';
import {getAssigneeName} from './AssignDialog';
import {CaseStatusBadge, ClockBadge} from './CaseBadges';
import {useCurrentTime} from './polling';
import type {SortKey} from './useCaseFilter';
import {useIsWideScreen} from './useIsWideScreen';

const COLUMN_NAMES = [
  'property',
  'hazards',
  'reported',
  'nextMilestone',
  'clock',
  'assignee',
  'survey',
] as const;
const WIDE_SCREEN_COLUMN_NAMES: ColumnName[] = ['hazards', 'reported'];

type ColumnName = (typeof COLUMN_NAMES)[number];
type CaseRow = Schemas['CaseRow'];

interface CaseLinkProps {
  caseId: string;
  address: string;
  uprn: string;
  externalRef?: string | null;
}

export function CaseLink({caseId, address, uprn, externalRef = null}: CaseLinkProps) {
  return (
    <>
      <Link to={`/cases/${caseId}`} title={address}>
        {splitAddress(address).firstLine}
      </Link>
      <Caption>{joinLabelParts(`UPRN ${uprn}`, externalRef)}</Caption>
    </>
  );
}

function renderNextMilestone({milestones}: CaseRow) {
  const milestone = findNextMilestone(milestones);
  if (!milestone) {
    return <Caption>No deadline</Caption>;
  }
  return (
    <>
      {MILESTONE_LABELS[milestone.kind]}
      <Caption>{getMilestoneCaption(milestone)}</Caption>
    </>
  );
}

function renderSurvey({sealedVersion, reviewState, hasDraft, status}: CaseRow) {
  if (reviewState === null) {
    const emptyLabel = status === 'open' ? 'Not started' : 'No survey';
    return <Badge>{hasDraft ? 'Draft' : emptyLabel}</Badge>;
  }
  return (
    <>
      <Badge tone="brand" icon={IoLockClosed}>
        Sealed v{sealedVersion}
      </Badge>
      <Caption>
        {joinLabelParts(REVIEW_STATE_LABELS[reviewState], hasDraft ? 'New draft' : null)}
      </Caption>
    </>
  );
}

/** Returns the named columns of a case table, without those for which the window is too narrow. */
export function useCaseColumns(names: readonly ColumnName[] = COLUMN_NAMES) {
  const {organisation} = useSession();
  const now = useCurrentTime();
  const isWideScreen = useIsWideScreen();
  const getBadge = isWideScreen ? getMilestoneListBadge : getMilestoneDetailBadge;

  function renderClock({milestones, status, emergency}: CaseRow) {
    const milestone = findNextMilestone(milestones);
    return milestone ? (
      <ClockBadge
        {...getBadge(milestone, now, organisation.bankHolidays)}
        isEmergency={emergency}
      />
    ) : (
      <CaseStatusBadge status={status} />
    );
  }

  const columns: Record<ColumnName, Column<CaseRow, SortKey>> = {
    property: {
      header: 'Property',
      sortKey: 'address',
      renderCell: row => <CaseLink caseId={row.id} {...row} />,
    },
    hazards: {header: 'Hazards', renderCell: row => formatHazardTypes(row.hazardTypes)},
    reported: {
      header: 'Reported',
      isSingleLine: true,
      sortKey: 'reportedAt',
      renderCell: row => formatDate(convertToLondonDate(row.reportedAt)),
    },
    nextMilestone: {header: 'Next milestone', sortKey: 'deadline', renderCell: renderNextMilestone},
    clock: {header: 'Clock', isSingleLine: true, renderCell: renderClock},
    assignee: {
      header: 'Assigned to',
      renderCell: row =>
        getAssigneeName(organisation, row.assigneeId) ?? <Caption>Unassigned</Caption>,
    },
    survey: {header: 'Survey', isSingleLine: true, renderCell: renderSurvey},
  };
  return names
    .filter(name => isWideScreen || !WIDE_SCREEN_COLUMN_NAMES.includes(name))
    .map(name => columns[name]);
}
