import {
  addLayer,
  createElementFromConstruction,
  createFabricElement,
  createLayer,
  ELEMENT_TYPE_LABELS,
  formatQuantity,
  joinLabelParts,
  MATERIALS,
  suggestConstructions,
  type Construction,
  type ElementType,
  type FabricElement,
} from '@dewmark/domain';
import {useState} from 'react';
import {buildOptions, ChoiceField} from '../../../../shared/components/form';
import {Badge, DividedList, IconCircle, ListRow} from '../../../../shared/components/ui';
import {useSession} from '../../../../shared/hooks';
import {insertItem} from '../../draft/surveyEdits';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';
import type {PickerProps} from '../layout/AddSheetButton';

function describeLayers({layers}: Construction): string {
  return joinLabelParts(
    ...layers.map(([material, thicknessMm]) => {
      const name = material === 'cavity' ? 'Cavity' : MATERIALS[material].name;
      return `${name} ${formatQuantity(thicknessMm, 'mm')}`;
    }),
  );
}

export function ElementPicker({onPicked}: PickerProps) {
  const {createId} = useSession();
  const {editDraft, openStep} = useDraftEditor();
  const context = useDraft(({record}) => record.context);
  const [type, setType] = useState<ElementType>('wall');

  function addElement(element: FabricElement) {
    editDraft(insertItem('fabricElement', element));
    onPicked?.();
    openStep('fabric', {itemId: element.id});
  }

  function addCustomElement() {
    const element = createFabricElement({id: createId(), element: type});
    addElement(addLayer(element, createLayer({id: createId()})));
  }

  return (
    <>
      <ChoiceField
        label="Element"
        options={buildOptions(ELEMENT_TYPE_LABELS)}
        value={type}
        onChange={setType}
      />
      <DividedList>
        <ListRow
          title="Enter your own layers"
          subtitle="Start with a thickness and a conductivity"
          leading={<IconCircle icon="create-outline" tone="brand" />}
          onPress={addCustomElement}
        />
        {suggestConstructions(type, context).map(construction => (
          <ListRow
            key={construction.name}
            title={construction.name}
            subtitle={describeLayers(construction)}
            leading={<IconCircle icon="add" tone="brand" />}
            trailing={
              context.yearBand &&
              construction.yearBands?.includes(context.yearBand) && (
                <Badge label="Typical" tone="brand" />
              )
            }
            onPress={() => addElement(createElementFromConstruction(construction, createId))}
          />
        ))}
      </DividedList>
    </>
  );
}
