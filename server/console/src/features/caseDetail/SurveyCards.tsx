import {
  findLatestReview,
  formatActor,
  formatDateTime,
  getReviewState,
  joinLabelParts,
} from '@dewmark/domain';
import {IoLockClosed} from 'react-icons/io5';
import {Link} from 'react-router';
import {EVENT_ICONS} from '@/features/caseEvents';
import {ReviewBadge} from '@/features/cases';
import {Badge, Banner, Button, Caption, Card, CopyField, Grid, Row, Stack} from '@/ui';
import styles from './CaseDetail.module.css';
import {isSuperseded, listSealedSurveys, type SealedSurvey} from './sealedSurveys';
import {SurveyDownloads} from './SurveyDownloads';
import {useCaseContext} from './useCaseContext';

export function VersionsCard({selectedId}: {selectedId: string}) {
  const {caseRecord} = useCaseContext().input;
  return (
    <Card title="Versions">
      <Stack gap="sm">
        {listSealedSurveys(caseRecord).map(({entry: {surveyId, version, sealedAt}, survey}) => (
          <Link
            key={surveyId}
            className={styles.version}
            to={`?survey=${surveyId}`}
            aria-current={surveyId === selectedId}
            replace>
            <Row justify="space-between">
              Version {version}
              {isSuperseded(caseRecord, surveyId) && <Caption>Superseded</Caption>}
            </Row>
            <Caption>
              {joinLabelParts(formatDateTime(sealedAt), survey?.createdBy.displayName ?? null)}
            </Caption>
          </Link>
        ))}
      </Stack>
    </Card>
  );
}

export function ReviewCard({surveyId}: {surveyId: string}) {
  const {input, openEventForm} = useCaseContext();
  if (isSuperseded(input.caseRecord, surveyId)) {
    return <Banner tone="info">A later version corrects this one.</Banner>;
  }

  const review = findLatestReview(input.events, surveyId);
  const state = getReviewState(input.events, surveyId);
  return (
    <Card title="Review" actions={<ReviewBadge state={state} />}>
      <Stack gap="md">
        {review && (
          <div className={styles.note}>
            {review.comment}
            <Caption>
              {joinLabelParts(formatDateTime(review.occurredAt), formatActor(review.actor))}
            </Caption>
          </div>
        )}
        <Grid gap="md" minColumnWidthPx={120}>
          {state !== 'returned' && (
            <Button
              icon={EVENT_ICONS.surveyReturned}
              onClick={() => openEventForm({type: 'surveyReturned', targetId: surveyId})}>
              Return
            </Button>
          )}
          {state !== 'approved' && (
            <Button
              variant="primary"
              icon={EVENT_ICONS.surveyApproved}
              onClick={() => openEventForm({type: 'surveyApproved', targetId: surveyId})}>
              Approve
            </Button>
          )}
        </Grid>
      </Stack>
    </Card>
  );
}

export function SealCard({entry}: Pick<SealedSurvey, 'entry'>) {
  return (
    <Card
      title="Seal"
      description={`Number ${entry.chainIndex} in this property’s chain`}
      actions={
        <Badge tone="brand" icon={IoLockClosed}>
          Sealed
        </Badge>
      }>
      <Stack gap="md">
        <CopyField label="Seal hash" value={entry.sealHash} />
        <Row>
          <SurveyDownloads entry={entry} />
        </Row>
      </Stack>
    </Card>
  );
}
