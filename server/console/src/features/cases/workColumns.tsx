import {
  convertToLondonDate,
  formatShortDate,
  isWorkOutstanding,
  joinLabelParts,
  TRADE_LABELS,
  WORK_KIND_LABELS,
  WORK_STATUS_LABELS,
  type WorkItemProgress,
  type WorkStatus,
} from '@dewmark/domain';
import {IoAlertCircle} from 'react-icons/io5';
import {Badge, Caption, type Column, Row, type Tone} from '@/ui';
import {useCurrentTime} from './polling';

type Work = Omit<WorkItemProgress, 'completedDate' | 'photo'>;

const WORK_STATUS_TONES: Record<WorkStatus, Tone> = {
  notStarted: 'neutral',
  arranged: 'info',
  started: 'info',
  completed: 'success',
  notRequired: 'neutral',
};

function renderDescription({description, kind, roomName, trade}: Work) {
  return (
    <>
      {description}
      <Caption>
        {joinLabelParts(WORK_KIND_LABELS[kind], roomName, trade && TRADE_LABELS[trade])}
      </Caption>
    </>
  );
}

function renderOrder({contractor, orderReference}: Work) {
  return (
    <>
      {contractor || <Caption>Not named</Caption>}
      {orderReference && <Caption>Order {orderReference}</Caption>}
    </>
  );
}

function renderTarget({targetFinishDate}: Work) {
  return targetFinishDate ? formatShortDate(targetFinishDate) : <Caption>No date</Caption>;
}

export function useWorkColumns(): Column<Work>[] {
  const today = convertToLondonDate(useCurrentTime());

  function renderStatus(work: Work) {
    const isLate =
      isWorkOutstanding(work) && work.targetFinishDate !== null && work.targetFinishDate < today;
    return (
      <Row gap="xs">
        <Badge tone={WORK_STATUS_TONES[work.status]}>{WORK_STATUS_LABELS[work.status]}</Badge>
        {isLate && (
          <Badge tone="danger" icon={IoAlertCircle}>
            Past target
          </Badge>
        )}
      </Row>
    );
  }

  return [
    {header: 'Work', renderCell: renderDescription},
    {header: 'Contractor', renderCell: renderOrder},
    {header: 'Finish by', isSingleLine: true, renderCell: renderTarget},
    {header: 'Status', isSingleLine: true, renderCell: renderStatus},
  ];
}
