import {computeCavityResistance, computeElementUValue} from '../calculations';
import {ELEMENT_TYPE_LABELS, sortLayers} from '../fabric';
import type {ElementType, FabricElement, FabricLayer} from '../fabric';
import type {Construction, ConstructionLayer} from '../presets/constructions';
import {MATERIALS} from '../presets/materials';
import type {Material} from '../presets/materials';
import {assignFields} from './immutable';

const DEFAULT_CAVITY_THICKNESS_MM = 50;

/** A layer that `addLayer` has not yet given a position. */
export type NewLayer = Omit<FabricLayer, 'order'>;

export function createFabricElement({
  id,
  element,
}: Pick<FabricElement, 'id' | 'element'>): FabricElement {
  return {id, element, name: ELEMENT_TYPE_LABELS[element], layers: [], uValue: null};
}

/** Without `material`, the surveyor enters the thickness and conductivity. */
export function createLayer({id, material}: {id: string; material?: Material}): NewLayer {
  const {name = '', thicknessMm = null, lambda = null} = material ?? {};
  return {id, material: name, thicknessMm, lambda, resistance: null};
}

export function createCavityLayer({
  id,
  element,
  thicknessMm = DEFAULT_CAVITY_THICKNESS_MM,
}: {
  id: string;
  element: ElementType;
  thicknessMm?: number;
}): NewLayer {
  const resistance = computeCavityResistance(element, thicknessMm);
  return {id, material: 'Unventilated cavity', thicknessMm, lambda: null, resistance};
}

export function isCavityLayer(layer: Pick<FabricLayer, 'resistance'>): boolean {
  return layer.resistance !== null;
}

function setLayers(element: FabricElement, layers: FabricLayer[]): FabricElement {
  return {...element, layers, uValue: computeElementUValue({...element, layers})};
}

/** Adds `layer` on the inside face. */
export function addLayer(element: FabricElement, layer: NewLayer): FabricElement {
  const order = Math.max(0, ...element.layers.map(existing => existing.order + 1));
  return setLayers(element, [...element.layers, {...layer, order}]);
}

/** Moves a layer one position outwards (−1) or inwards (1). At either face it stays. */
export function moveLayer(element: FabricElement, layerId: string, offset: 1 | -1): FabricElement {
  const layers = sortLayers(element.layers);
  const index = layers.findIndex(layer => layer.id === layerId);
  if (index === -1 || layers[index + offset] === undefined) {
    return element;
  }
  const movedLayers = layers.splice(index, 1);
  layers.splice(index + offset, 0, ...movedLayers);
  const renumberedLayers = layers.map((layer, order) => assignFields(layer, {order}));
  return setLayers(element, renumberedLayers);
}

/** A cavity's resistance follows its thickness, and keeps its last value while that is empty. */
export function setLayerThickness(
  layer: FabricLayer,
  element: ElementType,
  thicknessMm: number | null,
): FabricLayer {
  return isCavityLayer(layer) && thicknessMm !== null
    ? {...layer, thicknessMm, resistance: computeCavityResistance(element, thicknessMm)}
    : {...layer, thicknessMm};
}

/** Cavities are recomputed, since their resistance depends on the direction of heat flow. */
export function setElementType(element: FabricElement, type: ElementType): FabricElement {
  const hasDefaultName = element.name === ELEMENT_TYPE_LABELS[element.element];
  const name = hasDefaultName ? ELEMENT_TYPE_LABELS[type] : element.name;
  const layers = element.layers.map(layer => setLayerThickness(layer, type, layer.thicknessMm));
  return setLayers({...element, element: type, name}, layers);
}

function createConstructionLayer(
  id: string,
  element: ElementType,
  [materialKey, thicknessMm]: ConstructionLayer,
): NewLayer {
  return materialKey === 'cavity'
    ? createCavityLayer({id, element, thicknessMm})
    : createLayer({id, material: {...MATERIALS[materialKey], thicknessMm}});
}

export function createElementFromConstruction(
  {name, element, layers}: Construction,
  createId: () => string,
): FabricElement {
  const emptyElement = {...createFabricElement({id: createId(), element}), name};
  return layers
    .map(layer => createConstructionLayer(createId(), element, layer))
    .reduce(addLayer, emptyElement);
}
