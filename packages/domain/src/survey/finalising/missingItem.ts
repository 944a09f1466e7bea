import type {SurveyStep} from '../types';

export interface MissingItem {
  step: SurveyStep;
  /**
   * What to open in `step`: the id of a property check, room, reading, moisture reading or fabric
   * element; in `hazards`, a hazard type or `CONCLUSION_ITEM_ID`. Null for the step as a whole.
   */
  itemId: string | null;
  message: string;
}

export const CONCLUSION_ITEM_ID = 'conclusion';
