import {
  computeLayerResistance,
  convertToThermalLayer,
  EXTERNAL_SURFACE_RESISTANCE,
  formatNumber,
  INTERNAL_SURFACE_RESISTANCES,
  sortLayers,
  U_VALUE_NOTE,
  type FabricLayer,
} from '@dewmark/domain';
import type {ReactNode} from 'react';
import {Row, Stack} from '../../../../shared/components/layout';
import {AppText, Caption, IconCircle} from '../../../../shared/components/ui';
import {useItem} from '../../hooks/useDraft';
import {ResultSummary} from '../layout/ResultSummary';
import {CrossSection, LayerStack} from './CrossSection';
import {LayerSwatch} from './LayerFill';

const PREVIEW_SIZE = {width: 160, height: 36};

function findResistance(layer: FabricLayer): number | null {
  const thermalLayer = convertToThermalLayer(layer);
  return thermalLayer && computeLayerResistance(thermalLayer);
}

interface ResistanceRowProps {
  leading: ReactNode;
  name: string;
  resistance: number | null;
}

function ResistanceRow({leading, name, resistance}: ResistanceRowProps) {
  return (
    <Row accessible>
      {leading}
      <Stack flex={1}>
        <AppText>{name}</AppText>
      </Stack>
      <AppText variant="bodyMedium">
        {resistance === null ? '–' : formatNumber(resistance, 2)}
      </AppText>
    </Row>
  );
}

export function UValueSummary({elementId}: {elementId: string}) {
  const element = useItem('fabricElement', elementId);
  if (!element) {
    return null;
  }
  const value = element.uValue === null ? null : formatNumber(element.uValue, 2);
  return (
    <ResultSummary
      title="Heat loss"
      metrics={[{label: 'U-value', value, unit: 'W/m²K'}]}
      preview={value !== null && <LayerStack element={element} size={PREVIEW_SIZE} />}
    />
  );
}

export function UValueDetails({elementId}: {elementId: string}) {
  const element = useItem('fabricElement', elementId);
  if (!element) {
    return null;
  }
  return (
    <>
      <CrossSection element={element} />
      <Stack gap="sm">
        <AppText variant="label">Thermal resistance (m²K/W)</AppText>
        {sortLayers(element.layers).map((layer, index) => (
          <ResistanceRow
            key={layer.id}
            leading={<LayerSwatch layer={layer} />}
            name={layer.material.trim() || `Layer ${index + 1}`}
            resistance={findResistance(layer)}
          />
        ))}
        <ResistanceRow
          leading={<IconCircle icon="swap-horizontal" size={24} />}
          name="Inside and outside surfaces"
          resistance={INTERNAL_SURFACE_RESISTANCES[element.element] + EXTERNAL_SURFACE_RESISTANCE}
        />
      </Stack>
      <Caption>A lower U-value loses less heat. {U_VALUE_NOTE}</Caption>
    </>
  );
}
