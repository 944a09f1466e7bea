import {findStoredItem} from '../../draft/surveyItems';
import {listItemIds} from '../../draft/steps';
import {useDraft} from '../../hooks/useDraft';
import {useSelection} from '../../hooks/useSelection';
import {StepIntro} from '../layout/StepIntro';
import {StepLayout} from '../layout/StepLayout';
import {StepList} from '../layout/StepList';
import {getReadingDetail} from './getReadingDetail';
import {ReadingRoomPicker} from './ReadingRoomPicker';
import {selectReadingRows} from './readingRows';

export function ReadingsStep() {
  const selection = useSelection('readings');
  const hasReadings = useDraft(draft => listItemIds(draft, 'readings').length > 0);
  const selectedKind = useDraft(({record}) =>
    findStoredItem(record, 'reading', selection?.itemId) ? 'reading' : 'moistureReading',
  );
  if (!hasReadings) {
    return (
      <StepIntro
        icon="thermometer-outline"
        title="Where is your first reading?"
        message="Choose the room, then enter the air and surface values to see the condensation risk.">
        <ReadingRoomPicker />
      </StepIntro>
    );
  }
  return (
    <StepLayout
      list={
        <StepList
          step="readings"
          selectRows={selectReadingRows}
          addLabel="Add reading"
          Picker={ReadingRoomPicker}
        />
      }
      detail={selection && getReadingDetail(selectedKind, selection.itemId)}
    />
  );
}
