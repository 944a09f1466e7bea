import {formatQuantity, getRoomName, type Room, type SurveyRecord} from '@dewmark/domain';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Caption, DetailRow, Divider} from '../../../../shared/components/ui';
import {PhotoStrip} from '../../../capture';
import {findItem, findPhotos} from '../../draft/surveyItems';
import {useDraft} from '../../hooks/useDraft';
import {PreviousVisit} from '../fields/PreviousVisit';
import {MetricRow} from '../layout/ResultSummary';
import {getWorstSeverityStatus} from './roomRows';

function formatTotalArea({observations}: Room): string | null {
  const areasM2 = observations.flatMap(observation => observation.areaM2 ?? []);
  const totalM2 = areasM2.reduce((sum, areaM2) => sum + areaM2, 0);
  return areasM2.length === 0 ? null : formatQuantity(totalM2, 'm²');
}

function getRoomFindings(record: SurveyRecord | null, roomId: string) {
  const room = record && findItem(record, 'room', roomId);
  if (!room) {
    return null;
  }
  const readings = record.readings.filter(reading => reading.roomId === roomId);
  const failedCount = readings.filter(reading => reading.pass === false).length;
  const photoIds = [...room.observations, ...readings].flatMap(item => item.photoIds);
  return {
    caseId: record.caseId,
    name: getRoomName(room),
    status: getWorstSeverityStatus(room),
    totalArea: formatTotalArea(room),
    hasMould: room.observations.some(observation => observation.mould),
    failedReadings: readings.length === 0 ? 'None taken' : `${failedCount} of ${readings.length}`,
    photoIds,
    photos: findPhotos(record, photoIds),
  };
}

export function RoomSummary({roomId}: {roomId: string}) {
  const findings = useDraft(({record}) => getRoomFindings(record, roomId));
  const previous = useDraft(({previousRecord}) => getRoomFindings(previousRecord, roomId));
  if (!findings) {
    return null;
  }
  const {caseId, name, status, totalArea, hasMould, failedReadings, photos} = findings;
  return (
    <Stack>
      <Row wrap justify="space-between">
        <Stack flex={1}>
          <AppText role="heading" variant="heading">
            {name}
          </AppText>
        </Stack>
        {status && <Badge {...status} />}
      </Row>
      <MetricRow variant="metric" metrics={[{label: 'Total area affected', value: totalArea}]} />
      <Stack gap="none">
        <DetailRow label="Mould" value={hasMould ? 'Present' : 'None recorded'} />
        <DetailRow label="Failed readings" value={failedReadings} />
      </Stack>
      <Divider />
      {photos.length > 0 ? (
        <PhotoStrip caseId={caseId} photos={photos} />
      ) : (
        <Caption>Photos from this room’s observations and readings appear here.</Caption>
      )}
      {previous && (previous.status !== null || previous.photoIds.length > 0) && (
        <PreviousVisit
          status={previous.status}
          note={previous.totalArea ? `${previous.totalArea} affected` : undefined}
          photoIds={previous.photoIds}
        />
      )}
    </Stack>
  );
}
