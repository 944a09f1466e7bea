import {
  EXTRACTOR_FAN_LABELS,
  getRoomName,
  LIMITS,
  removeRoom,
  TRICKLE_VENT_LABELS,
} from '@dewmark/domain';
import {OptionalChoiceField, TextField} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {Card} from '../../../../shared/components/ui';
import {findItem} from '../../draft/surveyItems';
import {useDraft, useItem, useUpdateItem} from '../../hooks/useDraft';
import {DeleteButton} from '../fields/DeleteButton';
import {describePreviousText} from '../fields/PreviousVisit';
import {RoomObservations} from './RoomObservations';
import {RoomReadings} from './RoomReadings';

export function RoomForm({roomId}: {roomId: string}) {
  const room = useItem('room', roomId);
  const updateRoom = useUpdateItem('room', roomId);
  const previous = useDraft(
    ({previousRecord}) => previousRecord && findItem(previousRecord, 'room', roomId),
  );
  if (!room) {
    return null;
  }
  return (
    <>
      <Card>
        <Row gap="xs" align="flex-end">
          <TextField
            flex={1}
            label="Room name"
            value={room.name}
            maxLength={LIMITS.nameLength}
            onChangeText={name => updateRoom({name})}
          />
          <DeleteButton itemName={getRoomName(room)} edit={record => removeRoom(record, roomId)} />
        </Row>
      </Card>
      <RoomObservations room={room} />
      <RoomReadings roomId={roomId} />
      <Card title="Ventilation">
        <OptionalChoiceField
          label="Extractor fan"
          labels={EXTRACTOR_FAN_LABELS}
          hint={describePreviousText(
            previous?.extractorFan && EXTRACTOR_FAN_LABELS[previous.extractorFan],
          )}
          value={room.extractorFan}
          onChange={extractorFan => updateRoom({extractorFan})}
        />
        <OptionalChoiceField
          label="Trickle vent"
          labels={TRICKLE_VENT_LABELS}
          hint={describePreviousText(
            previous?.trickleVent && TRICKLE_VENT_LABELS[previous.trickleVent],
          )}
          value={room.trickleVent}
          onChange={trickleVent => updateRoom({trickleVent})}
        />
      </Card>
    </>
  );
}
