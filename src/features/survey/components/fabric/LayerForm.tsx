import {
  isCavityLayer,
  LIMITS,
  formatQuantity,
  moveLayer,
  RANGES,
  setLayerThickness,
  type ElementType,
  type FabricLayer,
} from '@dewmark/domain';
import {memo} from 'react';
import {FieldRow, NumberField, TextBox} from '../../../../shared/components/form';
import {IconButton} from '../../../../shared/components/ui';
import {removeItem} from '../../draft/surveyEdits';
import {useUpdateItem} from '../../hooks/useDraft';
import {DeleteButton} from '../fields/DeleteButton';
import {FormSection} from '../layout/FormSection';
import {LayerSwatch} from './LayerFill';

interface LayerFormProps {
  elementId: string;
  elementType: ElementType;
  layer: FabricLayer;
  index: number;
  isLast: boolean;
}

export const LayerForm = memo(({elementId, elementType, layer, index, isLast}: LayerFormProps) => {
  const updateElement = useUpdateItem('fabricElement', elementId);
  const updateLayer = useUpdateItem('layer', layer.id);
  const title = `Layer ${index + 1}`;
  const thicknessField = (
    <NumberField
      label="Thickness"
      unit="mm"
      range={RANGES.thicknessMm}
      hint={
        layer.resistance === null
          ? undefined
          : `Counts as a fixed resistance of ${formatQuantity(layer.resistance, 'm²K/W')}`
      }
      value={layer.thicknessMm}
      onChange={value => updateLayer(current => setLayerThickness(current, elementType, value))}
    />
  );

  return (
    <FormSection
      title={title}
      leading={<LayerSwatch layer={layer} />}
      actions={
        <>
          <IconButton
            icon="arrow-up"
            label={`Move ${title} outwards`}
            color="secondaryText"
            isDisabled={index === 0}
            onPress={() => updateElement(element => moveLayer(element, layer.id, -1))}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${title} inwards`}
            color="secondaryText"
            isDisabled={isLast}
            onPress={() => updateElement(element => moveLayer(element, layer.id, 1))}
          />
          <DeleteButton itemName={title} edit={removeItem('layer', layer.id)} />
        </>
      }>
      <TextBox
        aria-label="Material name"
        placeholder="Material name (optional)"
        value={layer.material}
        maxLength={LIMITS.nameLength}
        onChangeText={material => updateLayer({material})}
      />
      {isCavityLayer(layer) ? (
        thicknessField
      ) : (
        <FieldRow>
          {thicknessField}
          <NumberField
            label="Conductivity (λ)"
            unit="W/mK"
            range={RANGES.lambda}
            value={layer.lambda}
            onChange={lambda => updateLayer({lambda})}
          />
        </FieldRow>
      )}
    </FormSection>
  );
});
