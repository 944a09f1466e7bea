import type {SurveyStep} from '@dewmark/domain';
import type {ComponentType} from 'react';
import {useDraftState} from '../../hooks/useDraft';
import {FabricStep} from '../fabric/FabricStep';
import {HazardsStep} from '../hazards/HazardsStep';
import {PropertyStep} from '../property/PropertyStep';
import {ReadingsStep} from '../readings/ReadingsStep';
import {ReviewStep} from '../review/ReviewStep';
import {RoomsStep} from '../rooms/RoomsStep';

const STEP_COMPONENTS: Record<SurveyStep, ComponentType> = {
  property: PropertyStep,
  rooms: RoomsStep,
  readings: ReadingsStep,
  fabric: FabricStep,
  hazards: HazardsStep,
  review: ReviewStep,
};

export function CurrentStep() {
  const Step = STEP_COMPONENTS[useDraftState(({position}) => position.step)];
  return <Step />;
}
