import {
  createHazardScore,
  getKeys,
  HAZARD_LABELS,
  listSurveyHazards,
  PRIMARY_HAZARD_TYPES,
  type HazardType,
} from '@dewmark/domain';
import {insertItem} from '../../draft/surveyEdits';
import {useDraft, useDraftEditor} from '../../hooks/useDraft';
import {ActionChips} from '../fields/ActionChips';
import type {PickerProps} from '../layout/AddSheetButton';

const OTHER_HAZARD_TYPES = getKeys(HAZARD_LABELS).filter(
  hazard => !PRIMARY_HAZARD_TYPES.includes(hazard),
);

export function HazardPicker({onPicked}: PickerProps) {
  const {editDraft, openStep} = useDraftEditor();
  const surveyHazards = useDraft(draft => listSurveyHazards(draft.record, draft.caseHazardTypes));

  function addHazard(hazard: HazardType) {
    editDraft(insertItem('hazardScore', createHazardScore({id: hazard, hazard})));
    onPicked?.();
    openStep('hazards', {itemId: hazard});
  }

  function buildActions(hazards: readonly HazardType[]) {
    return hazards
      .filter(hazard => !surveyHazards.includes(hazard))
      .map(hazard => ({label: HAZARD_LABELS[hazard], onPress: () => addHazard(hazard)}));
  }

  return (
    <>
      <ActionChips label="Common" actions={buildActions(PRIMARY_HAZARD_TYPES)} />
      <ActionChips label="More" actions={buildActions(OTHER_HAZARD_TYPES)} />
    </>
  );
}
