import {findRoomName, type MoistureReading, type Reading} from '@dewmark/domain';
import type {ReactNode} from 'react';
import {Card} from '../../../../shared/components/ui';
import {removeItem} from '../../draft/surveyEdits';
import {useDraft} from '../../hooks/useDraft';
import {DeleteButton} from '../fields/DeleteButton';
import {LocationField} from '../fields/LocationField';

const KIND_LABELS = {reading: 'Reading', moistureReading: 'Moisture reading'};

interface ReadingCardProps {
  kind: keyof typeof KIND_LABELS;
  reading: Reading | MoistureReading;
  children: ReactNode;
}

/** The heading and location that both kinds of reading start with. */
export function ReadingCard({kind, reading: {id, roomId, location}, children}: ReadingCardProps) {
  const roomName = useDraft(({record}) => findRoomName(record.rooms, roomId));
  return (
    <Card
      title={KIND_LABELS[kind]}
      subtitle={roomName}
      accessory={<DeleteButton itemName={KIND_LABELS[kind]} edit={removeItem(kind, id)} />}>
      <LocationField kind={kind} itemId={id} roomId={roomId} value={location} />
      {children}
    </Card>
  );
}
