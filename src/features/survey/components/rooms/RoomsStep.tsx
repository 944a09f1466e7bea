import type {Selection} from '../../draft/draftSlice';
import {findRoomChildKind, type RoomChildKind} from '../../draft/surveyItems';
import {useDraft} from '../../hooks/useDraft';
import {useSelection} from '../../hooks/useSelection';
import {StepIntro} from '../layout/StepIntro';
import {StepLayout, type StepDetail} from '../layout/StepLayout';
import {StepList} from '../layout/StepList';
import {getReadingDetail} from '../readings/getReadingDetail';
import {ObservationForm} from './ObservationForm';
import {RoomChildPage} from './RoomChildPage';
import {RoomForm} from './RoomForm';
import {RoomPicker} from './RoomPicker';
import {selectRoomRows} from './roomRows';
import {RoomSummary} from './RoomSummary';

function getRoomDetail(
  {itemId: roomId, childId}: Selection,
  childKind?: RoomChildKind,
): StepDetail {
  const resultDetails = <RoomSummary roomId={roomId} />;
  if (!childId || !childKind) {
    return {key: roomId, form: <RoomForm roomId={roomId} />, resultDetails};
  }
  const detail =
    childKind === 'observation'
      ? {
          key: childId,
          form: <ObservationForm roomId={roomId} observationId={childId} />,
          resultDetails,
        }
      : getReadingDetail(childKind, childId);
  return {...detail, form: <RoomChildPage roomId={roomId}>{detail.form}</RoomChildPage>};
}

export function RoomsStep() {
  const selection = useSelection('rooms');
  const hasRooms = useDraft(({record}) => record.rooms.length > 0);
  const childKind = useDraft(({record}) => findRoomChildKind(record, selection?.childId));
  if (!hasRooms) {
    return (
      <StepIntro
        icon="grid-outline"
        title="Which rooms does this home have?"
        message="Start from a layout or a single room. You can add, rename and delete rooms afterwards.">
        <RoomPicker />
      </StepIntro>
    );
  }
  return (
    <StepLayout
      list={
        <StepList
          step="rooms"
          selectRows={selectRoomRows}
          addLabel="Add room"
          Picker={RoomPicker}
        />
      }
      detail={selection && getRoomDetail(selection, childKind)}
    />
  );
}
