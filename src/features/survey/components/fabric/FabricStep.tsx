import {useDraft} from '../../hooks/useDraft';
import {useSelection} from '../../hooks/useSelection';
import {StepIntro} from '../layout/StepIntro';
import {StepLayout} from '../layout/StepLayout';
import {StepList} from '../layout/StepList';
import {ElementForm} from './ElementForm';
import {ElementPicker} from './ElementPicker';
import {selectElementRows} from './elementRows';
import {UValueDetails, UValueSummary} from './UValueResult';

export function FabricStep() {
  const selection = useSelection('fabric');
  const hasElements = useDraft(({record}) => record.fabricElements.length > 0);
  if (!hasElements) {
    return (
      <StepIntro
        icon="layers-outline"
        title="How is this home built?"
        message="Optional. Choose the closest construction and adjust its layers to get a U-value.">
        <ElementPicker />
      </StepIntro>
    );
  }
  return (
    <StepLayout
      list={
        <StepList
          step="fabric"
          selectRows={selectElementRows}
          addLabel="Add wall, roof or floor"
          Picker={ElementPicker}
        />
      }
      detail={
        selection && {
          key: selection.itemId,
          form: <ElementForm elementId={selection.itemId} />,
          resultSummary: <UValueSummary elementId={selection.itemId} />,
          resultDetails: <UValueDetails elementId={selection.itemId} />,
          resultFlex: 0.8,
        }
      }
    />
  );
}
