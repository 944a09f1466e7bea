import type {ElementType, FabricElement, FabricLayer} from '../fabric';

/** Rsi in m²K/W, from BS EN ISO 6946, for horizontal, upward and downward heat flow. */
export const INTERNAL_SURFACE_RESISTANCES: Record<ElementType, number> = {
  wall: 0.13,
  roof: 0.1,
  floor: 0.17,
};
export const EXTERNAL_SURFACE_RESISTANCE = 0.04;

export const U_VALUE_NOTE = 'U-values exclude thermal bridging and ground effects.';

export type ThermalLayer = {thicknessMm: number; lambda: number} | {resistance: number};

function isPositive(value: number | null): value is number {
  return value !== null && Number.isFinite(value) && value > 0;
}

function requirePositive(name: string, value: number): number {
  if (!isPositive(value)) {
    throw new RangeError(`${name} must be greater than 0, received ${value}`);
  }
  return value;
}

/** Returns the thermal resistance in m²K/W. */
export function computeLayerResistance(layer: ThermalLayer): number {
  if ('resistance' in layer) {
    return requirePositive('resistance', layer.resistance);
  }
  const thicknessM = requirePositive('thicknessMm', layer.thicknessMm) / 1000;
  return thicknessM / requirePositive('lambda', layer.lambda);
}

/** Returns the U-value in W/m²K. */
export function computeUValue(element: ElementType, layers: readonly ThermalLayer[]): number {
  if (layers.length === 0) {
    throw new RangeError('layers must not be empty');
  }
  const layerResistance = layers.reduce((sum, layer) => sum + computeLayerResistance(layer), 0);
  return (
    1 / (INTERNAL_SURFACE_RESISTANCES[element] + layerResistance + EXTERNAL_SURFACE_RESISTANCE)
  );
}

/** Returns null while `layer` is incomplete. */
export function convertToThermalLayer(layer: FabricLayer): ThermalLayer | null {
  const {thicknessMm, lambda, resistance} = layer;
  if (isPositive(resistance)) {
    return {resistance};
  }
  return isPositive(thicknessMm) && isPositive(lambda) ? {thicknessMm, lambda} : null;
}

/** Returns null while there is no layer or any layer is incomplete. */
export function computeElementUValue({
  element,
  layers,
}: Pick<FabricElement, 'element' | 'layers'>): number | null {
  const thermalLayers = layers.flatMap(layer => convertToThermalLayer(layer) ?? []);
  const isComplete = layers.length > 0 && thermalLayers.length === layers.length;
  return isComplete ? computeUValue(element, thermalLayers) : null;
}
