import type {HazardType} from '../../cases/hazardTypes';
import type {Cause, Trade, WorkItem} from '../conclusion';
import type {PropertyCheckId} from '../context';
import type {ExtractorFanState, TrickleVentState} from '../room';

export type WorkSuggestion = Pick<WorkItem, 'kind' | 'description' | 'roomName' | 'trade'>;

function defineSafetyWork(trade: Trade | null, description: string): WorkSuggestion {
  return {kind: 'safety', description, roomName: '', trade};
}

function definePreventativeWork(trade: Trade | null, description: string): WorkSuggestion {
  return {kind: 'preventative', description, roomName: '', trade};
}

export const WORK_BY_CAUSE = {
  inadequateVentilation: definePreventativeWork('electrician', 'Repair or upgrade the ventilation'),
  inadequateHeating: definePreventativeWork('heatingEngineer', 'Repair or upgrade the heating'),
  poorInsulation: definePreventativeWork('insulationInstaller', 'Improve the insulation'),
  thermalBridge: definePreventativeWork('insulationInstaller', 'Insulate the cold bridge'),
  penetratingDamp: definePreventativeWork('bricklayer', 'Repair the pointing and render'),
  risingDamp: definePreventativeWork('dampSpecialist', 'Clear or repair the damp-proof course'),
  plumbingLeak: defineSafetyWork('plumber', 'Trace and repair the leak'),
  roofOrGutterDefect: definePreventativeWork('roofer', 'Repair the roof or gutters'),
  windowOrDoorDefect: definePreventativeWork('joiner', 'Repair and reseal the windows or doors'),
  otherDisrepair: definePreventativeWork('general', 'Repair the defect'),
} satisfies Record<Cause, WorkSuggestion>;

export const WORK_BY_DEFECTIVE_CHECK: Record<PropertyCheckId, WorkSuggestion> = {
  roof: WORK_BY_CAUSE.roofOrGutterDefect,
  gutters: WORK_BY_CAUSE.roofOrGutterDefect,
  pointing: WORK_BY_CAUSE.penetratingDamp,
  dampProofCourse: WORK_BY_CAUSE.risingDamp,
  heating: WORK_BY_CAUSE.inadequateHeating,
  ventilation: WORK_BY_CAUSE.inadequateVentilation,
};

export const WORK_BY_FINDING = {
  mould: defineSafetyWork('dampSpecialist', 'Remove the mould and treat the surfaces'),
  coldSurface: definePreventativeWork('insulationInstaller', 'Insulate the cold surface'),
  wetTimber: defineSafetyWork('joiner', 'Dry the timber and replace any that has decayed'),
  carbonMonoxide: defineSafetyWork(
    'heatingEngineer',
    'Make fuel-burning appliances and flues safe',
  ),
};

export const WORK_BY_HAZARD: Partial<Record<HazardType, WorkSuggestion>> = {
  damp: defineSafetyWork('dampSpecialist', 'Dry out the affected areas'),
  mould: WORK_BY_FINDING.mould,
  excessCold: defineSafetyWork(
    'heatingEngineer',
    'Restore the heating or supply temporary heaters',
  ),
  asbestos: defineSafetyWork('asbestosContractor', 'Seal or remove the asbestos material'),
  airQuality: defineSafetyWork(null, 'Find and remove the source of the pollutant'),
  radon: definePreventativeWork(null, 'Fit a radon sump or positive ventilation, then retest'),
  electrical: defineSafetyWork('electrician', 'Isolate and repair the electrical fault'),
  waterSupply: defineSafetyWork('plumber', 'Restore a safe water supply'),
  fallsOnStairs: defineSafetyWork('joiner', 'Repair the stairs and handrails'),
  fallsBetweenLevels: defineSafetyWork('joiner', 'Fit or repair window restrictors and guarding'),
  structuralCollapse: defineSafetyWork('general', 'Make the structure safe'),
};

const FAN_REPAIR = definePreventativeWork('electrician', 'Repair or replace the extractor fan');

export const WORK_BY_EXTRACTOR_FAN: Partial<Record<ExtractorFanState, WorkSuggestion>> = {
  weak: FAN_REPAIR,
  notWorking: FAN_REPAIR,
  notFitted: definePreventativeWork('electrician', 'Fit an extractor fan'),
};

export const WORK_BY_TRICKLE_VENT: Partial<Record<TrickleVentState, WorkSuggestion>> = {
  blocked: definePreventativeWork('joiner', 'Clear or replace the trickle vents'),
  notFitted: definePreventativeWork('joiner', 'Fit trickle vents'),
};
