import {Card} from '../../../../shared/components/ui';
import {useDraft} from '../../hooks/useDraft';
import {summariseRoomReadings} from '../readings/readingRows';
import {AddReadingButtons} from './AddReadingButtons';
import {RoomChildList} from './RoomChildList';

export function RoomReadings({roomId}: {roomId: string}) {
  const readings = useDraft(({record}) => summariseRoomReadings(record, roomId));
  return (
    <Card title="Readings">
      <RoomChildList roomId={roomId} items={readings} />
      <AddReadingButtons roomId={roomId} />
    </Card>
  );
}
