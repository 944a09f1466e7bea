import {
  assessMoistureReading,
  formatQuantity,
  MOISTURE_MATERIAL_LABELS,
  MOISTURE_SCALES,
  type MoistureReading,
} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Caption} from '../../../../shared/components/ui';
import {useDraft, useItem} from '../../hooks/useDraft';
import {AssessmentBanner} from '../layout/AssessmentBanner';
import {ResultSummary} from '../layout/ResultSummary';
import {ValueBar} from '../layout/ValueBar';
import {formatMoistureValue} from './readingRows';

const PROFILE_FIELDS = ['roomId', 'location', 'mode'] as const;

/** Returns the readings on the same wall and scale as `reading`, highest first. */
function listProfile(readings: readonly MoistureReading[], reading?: MoistureReading) {
  return readings
    .filter(other => PROFILE_FIELDS.every(field => other[field] === reading?.[field]))
    .sort((first, second) => (second.heightMm ?? 0) - (first.heightMm ?? 0));
}

function ProfileRow({reading, isCurrent}: {reading: MoistureReading; isCurrent: boolean}) {
  const {heightMm, value, mode} = reading;
  const variant = isCurrent ? 'captionStrong' : 'caption';
  return (
    <Row accessible>
      <AppText variant={variant} style={styles.profileLabel}>
        {heightMm === null ? 'No height' : formatQuantity(heightMm, 'mm')}
      </AppText>
      <ValueBar fraction={(value ?? 0) / MOISTURE_SCALES[mode].range.max} />
      <AppText variant={variant} align="right" style={styles.profileLabel}>
        {formatMoistureValue(reading) ?? '–'}
      </AppText>
    </Row>
  );
}

export function MoistureSummary({readingId}: {readingId: string}) {
  const reading = useItem('moistureReading', readingId);
  if (!reading) {
    return null;
  }
  const label = MOISTURE_MATERIAL_LABELS[reading.material];
  return (
    <ResultSummary title="Moisture" metrics={[{label, value: formatMoistureValue(reading)}]} />
  );
}

export function MoistureDetails({readingId}: {readingId: string}) {
  const reading = useItem('moistureReading', readingId);
  const profile = useDraft(({record}) => listProfile(record.moistureReadings, reading));
  if (!reading) {
    return null;
  }
  return (
    <>
      <Stack gap="sm">
        <AppText variant="label">Profile by height at this location</AppText>
        {profile.map(other => (
          <ProfileRow key={other.id} reading={other} isCurrent={other.id === readingId} />
        ))}
      </Stack>
      <AssessmentBanner assessment={assessMoistureReading(reading)} />
      <Caption>
        Only a pin reading in timber is a true moisture content. Compare any other with a dry area
        of the same material.
      </Caption>
    </>
  );
}

const styles = StyleSheet.create({
  profileLabel: {minWidth: '24%'},
});
