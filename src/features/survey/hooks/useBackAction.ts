import {useLayoutSize} from '../../../shared/hooks';
import {getAdjacentStep, isListStep, type ListStep} from '../draft/steps';
import {useDraftEditor, useDraftState} from './useDraft';
import {useStoredSelection} from './useSelection';

const LIST_LABELS: Record<ListStep, string> = {
  rooms: 'All rooms',
  readings: 'All readings',
  fabric: 'All elements',
  hazards: 'All hazards',
};

/** Back leads to the list that a form covers, or else to the previous step. Null on the first. */
export function useBackAction(): {label: string; goBack(): void} | null {
  const {openStep} = useDraftEditor();
  const isCompact = useLayoutSize() === 'compact';
  const step = useDraftState(({position}) => position.step);
  const listStep = isListStep(step) ? step : null;
  const selection = useStoredSelection(listStep);
  const previousStep = getAdjacentStep(step, -1);

  if (isCompact && listStep && selection) {
    return {label: LIST_LABELS[listStep], goBack: () => openStep(step, null)};
  }
  return previousStep ? {label: 'Back', goBack: () => openStep(previousStep)} : null;
}
