import {findRoomName, getRoomName, joinLabelParts} from '@dewmark/domain';
import {useState, type ReactNode} from 'react';
import {SelectField} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {Card, IconButton} from '../../../../shared/components/ui';
import {removeItem} from '../../draft/surveyEdits';
import type {ReadingKind} from '../../draft/surveyItems';
import {useDraft, useUpdateItem} from '../../hooks/useDraft';
import {useOpenReading} from '../../hooks/useSelection';
import {DeleteButton} from './DeleteButton';
import {LocationField, type LocatedItem} from './LocationField';

const KIND_LABELS = {
  observation: 'Observation',
  reading: 'Reading',
  moistureReading: 'Moisture reading',
};

function RoomField({kind, itemId, roomId}: LocatedItem & {kind: ReadingKind}) {
  const updateReading = useUpdateItem(kind, itemId);
  const openReading = useOpenReading();
  const options = useDraft(({record}) =>
    record.rooms.map(room => ({value: room.id, label: getRoomName(room)})),
  );

  function moveReading(nextRoomId: string) {
    updateReading({roomId: nextRoomId});
    openReading(nextRoomId, itemId);
  }

  return <SelectField label="Room" options={options} value={roomId} onChange={moveReading} />;
}

/** The card of an observation or a reading. It asks for the location if the item has none. */
export function LocationCard({children, ...item}: LocatedItem & {children: ReactNode}) {
  const {kind, itemId, roomId} = item;
  const location = item.location.trim();
  const roomName = useDraft(({record}) => findRoomName(record.rooms, roomId));
  const [wasLocationEmpty] = useState(location === '');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card
      title={location || KIND_LABELS[kind]}
      subtitle={joinLabelParts(location && KIND_LABELS[kind], roomName)}
      accessory={
        <Row gap="none">
          <IconButton
            icon={isEditing ? 'checkmark' : 'create-outline'}
            label={isEditing ? 'Finish changing the location' : 'Change the location'}
            color="secondaryText"
            onPress={() => setIsEditing(!isEditing)}
          />
          <DeleteButton itemName={KIND_LABELS[kind]} edit={removeItem(kind, itemId)} />
        </Row>
      }>
      {isEditing && kind !== 'observation' && <RoomField {...item} kind={kind} />}
      {(isEditing || wasLocationEmpty) && <LocationField {...item} />}
      {children}
    </Card>
  );
}
