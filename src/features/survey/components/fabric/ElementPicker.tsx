import {
  addLayer,
  createElementFromConstruction,
  createFabricElement,
  createLayer,
  ELEMENT_TYPE_LABELS,
  suggestConstructions,
  type ElementType,
  type FabricElement,
} from '@dewmark/domain';
import {useMemo, useState} from 'react';
import {buildOptions, ChoiceField} from '../../../../shared/components/form';
import {Badge, DividedList, IconCircle, ListRow} from '../../../../shared/components/ui';
import {useSession} from '../../../../shared/hooks';
import {insertItem} from '../../draft/surveyEdits';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';
import type {PickerProps} from '../layout/AddSheetButton';
import {LayerStack} from './CrossSection';
import {describeElement} from './elementRows';

const PREVIEW_SIZE = {width: 44, height: 44};

export function ElementPicker({onPicked}: PickerProps) {
  const {createId} = useSession();
  const {editDraft, openStep} = useDraftEditor();
  const context = useDraft(({record}) => record.context);
  const [type, setType] = useState<ElementType>('wall');
  const suggestions = useMemo(
    () =>
      suggestConstructions(type, context).map(construction => ({
        element: createElementFromConstruction(construction, createId),
        isTypical: construction.yearBands?.some(yearBand => yearBand === context.yearBand),
      })),
    [type, context, createId],
  );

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
          leading={<IconCircle icon="create-outline" tone="brand" size={PREVIEW_SIZE.width} />}
          onPress={addCustomElement}
        />
        {suggestions.map(({element, isTypical}) => (
          <ListRow
            key={element.name}
            title={element.name}
            subtitle={describeElement(element)}
            leading={<LayerStack element={element} size={PREVIEW_SIZE} />}
            trailing={isTypical && <Badge label="Typical" tone="brand" />}
            onPress={() => addElement(element)}
          />
        ))}
      </DividedList>
    </>
  );
}
