import {findPreviousObservation, getSeverityStatus, SEVERITY_LEVELS} from '@dewmark/domain';
import {NoteField, SwitchField} from '../../../../shared/components/form';
import {Divider} from '../../../../shared/components/ui';
import {useDraft, useItem, useUpdateItem} from '../../hooks/useDraft';
import {ItemPhotos} from '../fields/ItemPhotos';
import {LocationCard} from '../fields/LocationCard';
import {describePreviousText, PreviousVisit} from '../fields/PreviousVisit';
import {ScoreField} from '../fields/ScoreField';
import {AddReadingButtons} from './AddReadingButtons';
import {AreaFields} from './AreaFields';

const SEVERITY_OPTIONS = SEVERITY_LEVELS.map((level, score) => ({...level, score}));

export function ObservationForm({roomId, observationId}: {roomId: string; observationId: string}) {
  const observation = useItem('observation', observationId);
  const updateObservation = useUpdateItem('observation', observationId);
  const location = observation?.location ?? '';
  const previous = useDraft(
    ({previousRecord}) =>
      previousRecord && findPreviousObservation(previousRecord, {roomId, location}),
  );
  if (!observation) {
    return null;
  }
  const previousStatus = previous && getSeverityStatus(previous.severity);
  return (
    <LocationCard kind="observation" itemId={observationId} roomId={roomId} location={location}>
      <ScoreField
        label="Severity"
        hint={describePreviousText(previousStatus?.label)}
        options={SEVERITY_OPTIONS}
        value={observation.severity}
        onChange={severity => updateObservation({severity})}
      />
      <SwitchField
        label="Mould present"
        hint={describePreviousText(previous && (previous.mould ? 'Yes' : 'No'))}
        value={observation.mould}
        onChange={mould => updateObservation({mould})}
      />
      <AreaFields observation={observation} previousAreaM2={previous?.areaM2} />
      <ItemPhotos kind="observation" itemId={observationId} />
      {previous && (
        <PreviousVisit status={previousStatus} note={previous.note} photoIds={previous.photoIds} />
      )}
      <NoteField
        label="Note"
        value={observation.note}
        onChangeText={note => updateObservation({note})}
      />
      <Divider />
      <AddReadingButtons roomId={roomId} location={location} />
    </LocationCard>
  );
}
