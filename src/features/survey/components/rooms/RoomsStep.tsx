import type {SurveyRecord} from '@dewmark/domain';
import type {Selection} from '../../draft/draftSlice';
import {findStoredItem} from '../../draft/surveyItems';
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

const CHILD_KINDS = ['observation', 'reading', 'moistureReading'] as const;
type ChildKind = (typeof CHILD_KINDS)[number];

function findChildKind(record: SurveyRecord, selection: Selection | null): ChildKind | undefined {
  return CHILD_KINDS.find(kind => findStoredItem(record, kind, selection?.childId));
}

function getRoomDetail({itemId: roomId, childId}: Selection, childKind?: ChildKind): StepDetail {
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
  const childKind = useDraft(({record}) => findChildKind(record, selection));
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
      resultFlex={0.62}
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
