import {convertToLondonDate, formatDate, formatQuantity, type ResultStatus} from '@dewmark/domain';
import {StyleSheet} from 'react-native';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Badge, Icon} from '../../../../shared/components/ui';
import {createThemedStyles, RADIUS, SPACING} from '../../../../theme';
import {PhotoStrip} from '../../../capture';
import {findPhotos} from '../../draft/surveyItems';
import {useDraft} from '../../hooks/useDraft';

/** Returns the hint that puts the last visit's answer under a field, if there was one. */
export function describePreviousText(text: string | null | undefined): string | undefined {
  return text ? `Last visit: ${text}` : undefined;
}

export function describePreviousValue(
  value: number | null | undefined,
  unit: string,
): string | undefined {
  return describePreviousText(typeof value === 'number' ? formatQuantity(value, unit) : null);
}

interface PreviousVisitProps {
  status: ResultStatus | null;
  note?: string;
  photoIds: readonly string[];
}

/** The result and photos that the last visit recorded at the same location. */
export function PreviousVisit({status, note, photoIds}: PreviousVisitProps) {
  const styles = useStyles();
  const previousRecord = useDraft(draft => draft.previousRecord);
  if (!previousRecord) {
    return null;
  }
  const photos = findPhotos(previousRecord, photoIds);
  // A corrected survey starts on the day of its correction, but its photos keep the visit's date.
  const visitDate = convertToLondonDate(
    previousRecord.photos[0]?.takenAt ?? previousRecord.startedAt,
  );
  return (
    <Stack role="group" aria-label="Last visit" gap="sm" style={styles.panel}>
      <Row>
        <Icon name="time-outline" size={18} color="secondaryText" />
        <AppText variant="captionStrong" color="secondaryText" style={styles.title}>
          Last visit · {formatDate(visitDate)}
        </AppText>
        {status && <Badge label={status.label} tone={status.tone} />}
      </Row>
      {note ? <AppText>{note}</AppText> : null}
      {photos.length > 0 && <PhotoStrip caseId={previousRecord.caseId} photos={photos} />}
    </Stack>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    panel: {padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.background},
    title: {flexGrow: 1, flexShrink: 1},
  }),
);
