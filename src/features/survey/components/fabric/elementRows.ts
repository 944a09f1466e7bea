import {
  formatCount,
  formatUValue,
  getElementName,
  joinLabelParts,
  type FabricElement,
} from '@dewmark/domain';
import type {OpenDraft} from '../../draft/draftSlice';
import type {ItemSummary} from '../layout/ItemRow';

export function describeElement({layers, uValue}: FabricElement): string {
  return joinLabelParts(
    formatCount(layers.length, 'layer'),
    uValue === null ? null : formatUValue(uValue),
  );
}

export function selectElementRows({record}: OpenDraft): ItemSummary[] {
  return record.fabricElements.map(element => {
    const summary = {id: element.id, title: getElementName(element), status: null};
    return element.uValue === null && element.layers.length > 0
      ? {...summary, subtitle: 'Values needed', warningIcon: 'layers-outline'}
      : {...summary, subtitle: describeElement(element)};
  });
}
