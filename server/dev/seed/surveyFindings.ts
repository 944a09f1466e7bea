import type {
  Conclusion,
  FabricLayer,
  HazardScore,
  Observation,
  PropertyContext,
  ReadingInput,
  Room,
  WorkItem,
} from '@dewmark/domain';
import type {SceneName} from './drawPhotos';

export interface RoomFindings extends Pick<Room, 'name' | 'extractorFan' | 'trickleVent'> {
  scene: SceneName;
  observation: Pick<Observation, 'location' | 'areaM2' | 'severity' | 'mould' | 'note'>;
  reading: ReadingInput;
}

export interface SurveyFindings {
  context: Omit<PropertyContext, 'buildType' | 'hasVulnerableOccupant'>;
  rooms: RoomFindings[];
  wallLayers: Pick<FabricLayer, 'material' | 'thicknessMm' | 'lambda'>[];
  score: Pick<HazardScore, 'likelihoodClass' | 'outcomeSpread' | 'justification'>;
  conclusion: Omit<Conclusion, 'workItems'>;
  workItems: Pick<WorkItem, 'kind' | 'description' | 'roomName' | 'trade'>[];
}

export const CONDENSATION_FINDINGS: SurveyFindings = {
  context: {
    yearBand: 'from1920',
    wallType: 'solidBrick',
    heatingType: 'gasCentral',
    ventilation: 'intermittentExtract',
    occupantCount: 4,
    weather: 'recentRain',
  },
  rooms: [
    {
      name: 'Bedroom 2',
      extractorFan: null,
      trickleVent: 'notFitted',
      scene: 'ceilingCorner',
      observation: {
        location: 'North wall',
        areaM2: 1.8,
        severity: 3,
        mould: true,
        note: 'Black mould in the external corner, spreading along the ceiling line.',
      },
      reading: {airTempC: 18.4, rhPct: 72, surfaceTempC: 12.1, externalTempC: 4},
    },
    {
      name: 'Bathroom',
      extractorFan: 'notWorking',
      trickleVent: 'blocked',
      scene: 'windowWall',
      observation: {
        location: 'Window reveal',
        areaM2: 0.6,
        severity: 2,
        mould: true,
        note: 'Mould under the sill and up the reveal. The fan has power but does not turn.',
      },
      reading: {airTempC: 19.6, rhPct: 74, surfaceTempC: 14.3, externalTempC: 4},
    },
    {
      name: 'Living room',
      extractorFan: null,
      trickleVent: 'open',
      scene: 'skirting',
      observation: {
        location: 'Front wall',
        areaM2: 0.4,
        severity: 1,
        mould: true,
        note: 'Old staining and spotting above the skirting. Dry today.',
      },
      reading: {airTempC: 20.5, rhPct: 54, surfaceTempC: 17.2, externalTempC: 4},
    },
  ],
  wallLayers: [
    {material: 'Brick', thicknessMm: 220, lambda: 0.77},
    {material: 'Dense plaster', thicknessMm: 13, lambda: 0.57},
  ],
  score: {
    likelihoodClass: 15,
    outcomeSpread: [0, 1, 10, 89],
    justification: 'Established mould in a bedroom that is slept in every night.',
  },
  conclusion: {
    outcome: 'significantHazard',
    reasons:
      'Moisture is condensing on the uninsulated outside walls because the bathroom fan has failed. Mould is established in a bedroom.',
    causes: ['inadequateVentilation', 'poorInsulation'],
  },
  workItems: [
    {
      kind: 'safety',
      description: 'Remove the mould and treat the wall and ceiling',
      roomName: 'Bedroom 2',
      trade: 'dampSpecialist',
    },
    {
      kind: 'preventative',
      description: 'Replace the fan with a continuous humidistat fan',
      roomName: 'Bathroom',
      trade: 'electrician',
    },
  ],
};

export const PENETRATING_DAMP_FINDINGS: SurveyFindings = {
  context: {
    yearBand: 'before1920',
    wallType: 'stone',
    heatingType: 'storageHeaters',
    ventilation: 'windowsOnly',
    occupantCount: 2,
    weather: 'raining',
  },
  rooms: [
    {
      name: 'Kitchen',
      extractorFan: 'notFitted',
      trickleVent: 'open',
      scene: 'skirting',
      observation: {
        location: 'Rear wall',
        areaM2: 2.4,
        severity: 2,
        mould: true,
        note: 'Wet plaster with a tide mark, in line with a split downpipe outside.',
      },
      reading: {airTempC: 17.8, rhPct: 66, surfaceTempC: 12.6, externalTempC: 6},
    },
  ],
  wallLayers: [
    {material: 'Sandstone', thicknessMm: 450, lambda: 2.3},
    {material: 'Lime plaster', thicknessMm: 20, lambda: 0.8},
  ],
  score: {
    likelihoodClass: 13,
    outcomeSpread: [0, 1, 10, 89],
    justification: 'A persistently wet wall beside the food preparation area.',
  },
  conclusion: {
    outcome: 'significantHazard',
    reasons: 'Rainwater from a split downpipe is soaking through the kitchen wall.',
    causes: ['penetratingDamp', 'roofOrGutterDefect'],
  },
  workItems: [
    {
      kind: 'safety',
      description: 'Remove the mould and install a dehumidifier',
      roomName: 'Kitchen',
      trade: 'dampSpecialist',
    },
    {
      kind: 'preventative',
      description: 'Renew the rear downpipe and repoint behind it',
      roomName: '',
      trade: 'roofer',
    },
  ],
};
