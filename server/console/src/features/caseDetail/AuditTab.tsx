import {
  type ActivityEntry,
  buildTimeline,
  formatActor,
  formatDateTime,
  formatShortHash,
  formatSurveyCounts,
  joinLabelParts,
  type VersionEntry,
} from '@dewmark/domain';
import type {ReactNode} from 'react';
import type {IconType} from 'react-icons';
import {IoCreateOutline, IoLockClosed} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {EVENT_ICONS} from '@/features/caseEvents';
import {SidebarLayout} from '@/features/cases';
import {PhotoGrid, VerificationCard} from '@/features/surveys';
import {Badge, Button, Caption, Card, ChangeList, LinkButton, Row, Stack, type Tone} from '@/ui';
import caseStyles from './CaseDetail.module.css';
import styles from './Timeline.module.css';
import {useCaseContext} from './useCaseContext';

interface TimelineRowProps {
  icon: IconType;
  tone: Tone;
  title: ReactNode;
  byline: string;
  action: ReactNode;
  children: ReactNode;
}

function TimelineRow({icon: Icon, tone, title, byline, action, children}: TimelineRowProps) {
  return (
    <li className={styles.entry}>
      <span className={styles.marker} data-tone={tone}>
        <Icon size={18} />
      </span>
      <Stack gap="sm">
        <div className={styles.heading}>
          <div>
            <Row>{title}</Row>
            <Caption>{byline}</Caption>
          </div>
          {action}
        </div>
        {children}
      </Stack>
    </li>
  );
}

function VersionRow({at, survey, changes}: VersionEntry<Schemas['Survey']>) {
  const {id, version, createdBy, correctionReason, sealHash} = survey;
  return (
    <TimelineRow
      icon={IoLockClosed}
      tone="brand"
      title={<strong>Survey version {version} sealed</strong>}
      byline={joinLabelParts(
        formatDateTime(at),
        formatActor(createdBy),
        sealHash && formatShortHash(sealHash),
      )}
      action={
        <LinkButton
          variant="text"
          size="small"
          to={`../surveys?survey=${id}`}
          aria-label={`View version ${version}`}>
          View
        </LinkButton>
      }>
      <p>{correctionReason ?? formatSurveyCounts(survey)}</p>
      {changes && changes.length > 0 && <ChangeList changes={changes} />}
    </TimelineRow>
  );
}

function ActivityRow({
  id,
  title,
  byline,
  detail,
  flags = [],
  changes = [],
  photo,
  voidNote,
}: ActivityEntry) {
  const {input, openEventForm} = useCaseContext();
  const event = input.events.find(candidate => candidate.id === id);
  const voidButton = (
    <Button
      variant="text"
      size="small"
      aria-label={`Void ${title}`}
      onClick={() => openEventForm({type: 'eventVoided', targetId: id})}>
      Void
    </Button>
  );
  return (
    <TimelineRow
      icon={event ? EVENT_ICONS[event.type] : IoCreateOutline}
      tone="neutral"
      title={
        <>
          <strong>{voidNote ? <del>{title}</del> : title}</strong>
          {flags.map(({label, tone}) => (
            <Badge key={label} tone={tone}>
              {label}
            </Badge>
          ))}
        </>
      }
      byline={byline}
      action={event && !voidNote && voidButton}>
      {detail && <p className={caseStyles.note}>{detail}</p>}
      {changes.length > 0 && <ChangeList changes={changes} />}
      {photo && <PhotoGrid photos={[{title, photo}]} />}
      {event?.type === 'summarySent' && event.issuedText && (
        <details className={styles.issuedText}>
          <summary>Text issued to the tenant</summary>
          <p>{event.issuedText}</p>
        </details>
      )}
      {voidNote && <Caption>{voidNote}</Caption>}
    </TimelineRow>
  );
}

export function AuditTab() {
  const {caseRecord} = useCaseContext().input;
  return (
    <SidebarLayout sidebar={<VerificationCard uprn={caseRecord.uprn} />} isSidebarFirst>
      <Card
        title="Audit trail"
        description="Newest first. A mistaken entry can be voided, but never removed.">
        <ol className={styles.timeline}>
          {buildTimeline(caseRecord).map(entry =>
            entry.kind === 'version' ? (
              <VersionRow key={entry.id} {...entry} />
            ) : (
              <ActivityRow key={entry.id} {...entry} />
            ),
          )}
        </ol>
      </Card>
    </SidebarLayout>
  );
}
