import {formatCount, formatUValue, getElementName, joinLabelParts} from '@dewmark/domain';
import type {OpenDraft} from '../../draft/draftSlice';
import type {ItemSummary} from '../layout/ItemRow';

export function selectElementRows({record}: OpenDraft): ItemSummary[] {
  return record.fabricElements.map(element => {
    const {id, layers, uValue} = element;
    const summary = {id, title: getElementName(element), status: null};
    if (uValue === null && layers.length > 0) {
      return {...summary, subtitle: 'Values needed', warningIcon: 'layers-outline'};
    }
    const uValueText = uValue === null ? null : formatUValue(uValue);
    return {...summary, subtitle: joinLabelParts(formatCount(layers.length, 'layer'), uValueText)};
  });
}
