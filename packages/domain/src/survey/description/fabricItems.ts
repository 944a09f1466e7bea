import {formatNumber} from '../../text';
import {ELEMENT_TYPE_LABELS, sortLayers} from '../fabric';
import type {FabricElement, FabricLayer} from '../fabric';
import {getElementName} from '../itemNames';
import type {SurveyRecord} from '../types';
import {
  createItem,
  describeChoice,
  describeGenerated,
  describeQuantity,
  describeText,
} from './model';
import type {DescribedItem} from './model';

export function formatUValue(uValue: number): string {
  return `${formatNumber(uValue, 2)} W/m²K`;
}

function describeLayer(layer: FabricLayer, index: number, element: FabricElement): DescribedItem {
  return createItem({
    key: layer.id,
    noun: 'Layer',
    parentTitle: getElementName(element),
    title: layer.material.trim() || `Layer ${index + 1}`,
    headingFields: [
      describeText('Material', layer.material),
      describeQuantity('Position from outside', index + 1, ''),
    ],
    fields: [
      describeQuantity('Thickness', layer.thicknessMm, 'mm'),
      describeQuantity('Conductivity', layer.lambda, 'W/mK'),
      describeQuantity('Thermal resistance', layer.resistance, 'm²K/W'),
    ],
  });
}

function describeElement(element: FabricElement): DescribedItem {
  return createItem({
    key: element.id,
    noun: 'Element',
    title: getElementName(element),
    headingFields: [describeText('Name', element.name)],
    fields: [
      describeChoice('Element', element.element, ELEMENT_TYPE_LABELS),
      describeGenerated('U-value', element.uValue, formatUValue),
    ],
  });
}

/** Lists each element, followed by its layers from outside to inside. */
export function describeFabric({fabricElements}: SurveyRecord): DescribedItem[] {
  return fabricElements.flatMap(element => [
    describeElement(element),
    ...sortLayers(element.layers).map((layer, index) => describeLayer(layer, index, element)),
  ]);
}
