import {
  findOpenEmergency,
  formatCount,
  formatHazardTypes,
  formatShortDateTime,
  joinLabelParts,
  type Milestone,
  splitAddress,
} from '@dewmark/domain';
import {useState} from 'react';
import {IoFlash} from 'react-icons/io5';
import {api, type Schemas} from '@/api';
import {getAssigneeName, POLLING_OPTIONS} from '@/features/cases';
import {useSession} from '@/session';
import {Banner, Button, LinkButton, Row} from '@/ui';

const MAX_NAMED_ADDRESS_COUNT = 3;

interface Emergency {
  caseRow: Schemas['CaseRow'];
  milestone: Milestone;
}

function useOpenEmergencies(): Emergency[] {
  // The newest emergencies have the latest deadlines, so this order puts them on the first page.
  const {data} = api.useQuery(
    'get',
    '/overview/cases',
    {params: {query: {view: 'emergency', direction: 'descending'}}},
    POLLING_OPTIONS,
  );
  return (data?.items ?? []).flatMap(caseRow => {
    const milestone = findOpenEmergency(caseRow.milestones);
    return milestone ? {caseRow, milestone} : [];
  });
}

/** Stores milestone ids, not case ids, so that a second emergency on one case is announced too. */
function useDismissedMilestoneIds() {
  const storageKey = `dismissedEmergencies:${useSession().user.id}`;
  const [dismissedIds, setDismissedIds] = useState(
    () => localStorage.getItem(storageKey)?.split(' ') ?? [],
  );

  function saveDismissedIds(milestoneIds: string[]) {
    setDismissedIds(milestoneIds);
    localStorage.setItem(storageKey, milestoneIds.join(' '));
  }
  return {dismissedIds, saveDismissedIds};
}

function describeEmergency({caseRow, milestone}: Emergency, organisation: Schemas['Organisation']) {
  return {
    title: `New emergency at ${splitAddress(caseRow.address).firstLine}`,
    detail: joinLabelParts(
      formatHazardTypes(caseRow.hazardTypes),
      `Make safe by ${formatShortDateTime(milestone.dueAt)}`,
      getAssigneeName(organisation, caseRow.assigneeId) ?? 'Unassigned',
    ),
    path: `/cases/${caseRow.id}`,
  };
}

function describeEmergencies(emergencies: Emergency[]) {
  const addresses = emergencies
    .slice(0, MAX_NAMED_ADDRESS_COUNT)
    .map(({caseRow}) => splitAddress(caseRow.address).firstLine);
  const otherCount = emergencies.length - addresses.length;
  return {
    title: `${emergencies.length} new emergencies`,
    detail: joinLabelParts(...addresses, otherCount > 0 ? formatCount(otherCount, 'other') : null),
    path: '/cases?view=emergency',
  };
}

/** Announces each open emergency until the user dismisses it in this browser. */
export function EmergencyBanner() {
  const {organisation} = useSession();
  const emergencies = useOpenEmergencies();
  const {dismissedIds, saveDismissedIds} = useDismissedMilestoneIds();
  const newEmergencies = emergencies.filter(({milestone}) => !dismissedIds.includes(milestone.id));
  const [newest] = newEmergencies;
  if (!newest) {
    return null;
  }

  const {title, detail, path} =
    newEmergencies.length === 1
      ? describeEmergency(newest, organisation)
      : describeEmergencies(newEmergencies);
  return (
    <Banner
      tone="danger"
      icon={IoFlash}
      title={title}
      action={
        <Row>
          <Button
            size="small"
            onClick={() => saveDismissedIds(emergencies.map(({milestone}) => milestone.id))}>
            Mark as seen
          </Button>
          <LinkButton variant="danger" size="small" to={path}>
            View
          </LinkButton>
        </Row>
      }>
      {detail}
    </Banner>
  );
}
