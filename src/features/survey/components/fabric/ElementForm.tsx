import {
  addLayer,
  createCavityLayer,
  createLayer,
  ELEMENT_TYPE_LABELS,
  getElementName,
  LIMITS,
  setElementType,
  sortLayers,
  type NewLayer,
} from '@dewmark/domain';
import {useState} from 'react';
import {buildOptions, ChoiceField, TextField} from '../../../../shared/components/form';
import {Row} from '../../../../shared/components/layout';
import {Card, Divider} from '../../../../shared/components/ui';
import {useSession} from '../../../../shared/hooks';
import {removeItem} from '../../draft/surveyEdits';
import {useItem, useUpdateItem} from '../../hooks/useDraft';
import {ActionChips} from '../fields/ActionChips';
import {DeleteButton} from '../fields/DeleteButton';
import {LayerForm} from './LayerForm';
import {MaterialSheet} from './MaterialSheet';

export function ElementForm({elementId}: {elementId: string}) {
  const {createId} = useSession();
  const element = useItem('fabricElement', elementId);
  const updateElement = useUpdateItem('fabricElement', elementId);
  const [isPickingMaterial, setIsPickingMaterial] = useState(false);
  if (!element) {
    return null;
  }
  const appendLayer = (layer: NewLayer) => updateElement(current => addLayer(current, layer));

  return (
    <>
      <Card>
        <Row gap="xs" align="flex-end">
          <TextField
            flex={1}
            label="Name"
            value={element.name}
            maxLength={LIMITS.nameLength}
            onChangeText={name => updateElement({name})}
          />
          <DeleteButton
            itemName={getElementName(element)}
            edit={removeItem('fabricElement', elementId)}
          />
        </Row>
        <ChoiceField
          label="Element"
          options={buildOptions(ELEMENT_TYPE_LABELS)}
          value={element.element}
          onChange={type => updateElement(current => setElementType(current, type))}
        />
      </Card>
      <Card title="Layers" subtitle="From outside to inside">
        {sortLayers(element.layers).map((layer, index, layers) => (
          <LayerForm
            key={layer.id}
            elementId={elementId}
            elementType={element.element}
            layer={layer}
            index={index}
            isLast={index === layers.length - 1}
          />
        ))}
        <Divider />
        <ActionChips
          label="Add a layer"
          actions={[
            {label: 'Material', icon: 'search-outline', onPress: () => setIsPickingMaterial(true)},
            {
              label: 'Cavity',
              icon: 'add',
              onPress: () =>
                appendLayer(createCavityLayer({id: createId(), element: element.element})),
            },
            {
              label: 'Custom',
              icon: 'add',
              onPress: () => appendLayer(createLayer({id: createId()})),
            },
          ]}
        />
      </Card>
      {isPickingMaterial && (
        <MaterialSheet
          onSelect={material => appendLayer(createLayer({id: createId(), material}))}
          onClose={() => setIsPickingMaterial(false)}
        />
      )}
    </>
  );
}
