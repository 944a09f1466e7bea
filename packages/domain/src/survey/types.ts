import type {Conclusion} from './conclusion';
import type {PropertyCheck, PropertyContext} from './context';
import type {FabricElement} from './fabric';
import type {HazardScore} from './hazardScore';
import type {
  AirQualityMeasurement,
  AsbestosMaterial,
  RadonMeasurement,
  RoomTemperature,
} from './measurements';
import type {Photo} from './photo';
import type {Instrument, MoistureReading, Reading} from './reading';
import type {Room} from './room';

/** The server stores `draft` and `sealed`; the other states describe a device's queued seal. */
export const SURVEY_STATUS_LABELS = {
  draft: 'Draft',
  finalised: 'Queued to seal',
  sealing: 'Sealing',
  sealed: 'Sealed',
  sealFailed: 'Seal failed',
} as const;
export type SurveyStatus = keyof typeof SURVEY_STATUS_LABELS;

/** The document that a surveyor edits. The server adds author, version and seal fields. */
export interface SurveyRecord {
  id: string;
  caseId: string;
  /** The sealed survey that this one corrects. Set together with `correctionReason`. */
  parentId: string | null;
  correctionReason: string | null;
  /** The sealed survey whose context, rooms and fabric a revisit started from. */
  previousSurveyId: string | null;
  startedAt: string;
  finalisedAt: string | null;
  context: PropertyContext;
  propertyChecks: PropertyCheck[];
  rooms: Room[];
  readings: Reading[];
  moistureReadings: MoistureReading[];
  instruments: Instrument[];
  fabricElements: FabricElement[];
  hazardScores: HazardScore[];
  radonMeasurements: RadonMeasurement[];
  airQualityMeasurements: AirQualityMeasurement[];
  asbestosMaterials: AsbestosMaterial[];
  roomTemperatures: RoomTemperature[];
  conclusion: Conclusion;
  photos: Photo[];
}

export const SURVEY_STEP_LABELS = {
  property: 'Property',
  rooms: 'Rooms',
  readings: 'Readings',
  fabric: 'Fabric',
  hazards: 'Hazards',
  review: 'Review',
} as const;
export type SurveyStep = keyof typeof SURVEY_STEP_LABELS;
