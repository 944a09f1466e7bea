import {findPreviousReading, getReadingStatus} from '@dewmark/domain';
import {Button, Divider} from '../../../../shared/components/ui';
import {useAddReading} from '../../hooks/useAddReading';
import {useDraft, useItem} from '../../hooks/useDraft';
import {ItemPhotos} from '../fields/ItemPhotos';
import {LocationCard} from '../fields/LocationCard';
import {PreviousVisit} from '../fields/PreviousVisit';
import {InstrumentCard} from './InstrumentCard';
import {ReadingValueFields} from './ReadingValueFields';

export function ReadingForm({readingId}: {readingId: string}) {
  const reading = useItem('reading', readingId);
  const addMoistureReading = useAddReading('moistureReading');
  const previous = useDraft(
    ({previousRecord}) => previousRecord && reading && findPreviousReading(previousRecord, reading),
  );
  if (!reading) {
    return null;
  }
  const {roomId, location} = reading;
  return (
    <>
      <LocationCard kind="reading" itemId={readingId} roomId={roomId} location={location}>
        <ReadingValueFields reading={reading} previous={previous} />
        <Divider />
        <ItemPhotos kind="reading" itemId={readingId} label="Photo evidence" />
        {previous && (
          <PreviousVisit status={getReadingStatus(previous)} photoIds={previous.photoIds} />
        )}
        <Divider />
        <Button
          label="Add a moisture meter reading"
          icon="add"
          variant="link"
          onPress={() => addMoistureReading(roomId, location)}
        />
      </LocationCard>
      <InstrumentCard instrumentId="thermoHygrometer" />
    </>
  );
}
