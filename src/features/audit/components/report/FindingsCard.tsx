import type {DescribedItem, SurveyRecord} from '@dewmark/domain';
import {StyleSheet, View} from 'react-native';
import {Row} from '../../../../shared/components/layout';
import {
  AppText,
  Caption,
  Card,
  DescribedFields,
  Divider,
  IconCircle,
} from '../../../../shared/components/ui';
import {TYPOGRAPHY} from '../../../../theme';

function listMetrics({rooms, readings, photos}: SurveyRecord) {
  const mouldyRooms = rooms.filter(room => room.observations.some(({mould}) => mould));
  const failedReadings = readings.filter(reading => reading.pass === false);
  const verifiedPhotos = photos.filter(photo => photo.gpsVerified);
  return [
    {label: 'Rooms with mould', count: mouldyRooms.length, total: rooms.length},
    {label: 'Readings that fail', count: failedReadings.length, total: readings.length},
    {label: 'Photos GPS verified', count: verifiedPhotos.length, total: photos.length},
  ].filter(({total}) => total > 0);
}

interface FindingsCardProps {
  title: string;
  record: SurveyRecord;
  conclusion: DescribedItem | undefined;
}

export function FindingsCard({title, record, conclusion}: FindingsCardProps) {
  const outcome = conclusion?.status;
  return (
    <Card title={title}>
      {outcome ? (
        <Row gap="md">
          <IconCircle
            icon={outcome.tone === 'success' ? 'checkmark-circle' : 'warning'}
            tone={outcome.tone}
            size={44}
          />
          <AppText variant="title" style={styles.outcome}>
            {outcome.label}
          </AppText>
        </Row>
      ) : (
        <AppText color="secondaryText">
          The surveyor did not record an outcome in this survey.
        </AppText>
      )}
      <DescribedFields fields={conclusion?.fields ?? []} columnCount={1} />
      <Divider />
      <Row gap="lg" align="flex-start">
        {listMetrics(record).map(({label, count, total}) => (
          <View accessible key={label} style={styles.metric}>
            <AppText color="secondaryText" style={styles.metricValue}>
              <AppText variant="metric">{count}</AppText> of {total}
            </AppText>
            <Caption>{label}</Caption>
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: {flexShrink: 1},
  metric: {flex: 1},
  metricValue: {lineHeight: TYPOGRAPHY.metric.lineHeight},
});
