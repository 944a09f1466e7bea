import type {SurveyRecord} from '../../src';
import {
  buildLayer,
  buildObservation,
  buildPhoto,
  buildReading,
  buildRoom,
  buildScore,
  buildSurvey,
  buildWall,
} from './builders';

/** A survey with an item of every kind and a value in every field that a surveyor can enter. */
export function buildFullSurvey(): SurveyRecord {
  const observation = buildObservation({
    areaM2: 1.2,
    widthM: 1.5,
    heightM: 0.8,
    severity: 2,
    mould: true,
    note: 'Behind the wardrobe',
    photoIds: ['photo-2'],
  });
  return buildSurvey({
    context: {
      buildType: 'flat',
      yearBand: 'from1946',
      wallType: 'cavityUnfilled',
      heatingType: 'gasCentral',
      ventilation: 'windowsOnly',
      occupantCount: 0,
      hasVulnerableOccupant: true,
      weather: 'frost',
    },
    propertyChecks: [{id: 'gutters', result: 'defective', note: 'Split', photoIds: ['photo-3']}],
    rooms: [buildRoom({extractorFan: 'weak', trickleVent: 'closed', observations: [observation]})],
    readings: [buildReading()],
    moistureReadings: [
      {
        id: 'moisture-1',
        roomId: 'room-1',
        location: 'Skirting',
        material: 'timber',
        mode: 'pin',
        heightMm: 100,
        value: 22,
      },
    ],
    instruments: [{id: 'moistureMeter', name: 'Meter 4', calibrationDate: '2026-09-01'}],
    fabricElements: [
      buildWall([
        buildLayer(),
        buildLayer({id: 'layer-2', order: 1, material: 'Cavity', lambda: null, resistance: 0.18}),
      ]),
    ],
    hazardScores: [buildScore({justification: 'A child sleeps here'})],
    radonMeasurements: [
      {
        id: 'radon-1',
        detector: 'passive',
        detectorReference: 'D-17',
        startDate: '2026-09-01',
        endDate: '2026-12-01',
        annualAverageBqPerM3: 230,
      },
    ],
    airQualityMeasurements: [
      {id: 'air-1', location: 'Hall', pollutant: 'co2', concentration: 900, durationMinutes: 120},
    ],
    asbestosMaterials: [
      {
        id: 'asbestos-1',
        location: 'Boiler cupboard',
        identification: 'presumed',
        productType: 2,
        damage: 0,
        surfaceTreatment: 1,
        asbestosType: 2,
        photoIds: ['photo-4'],
      },
    ],
    roomTemperatures: [{roomId: 'room-1', airTempC: 15}],
    conclusion: {
      outcome: 'significantHazard',
      reasons: 'Mould in a child’s bedroom',
      causes: ['thermalBridge'],
      workItems: [
        {
          id: 'work-1',
          kind: 'safety',
          description: 'Wash the wall',
          roomName: 'Bedroom 2',
          trade: 'dampSpecialist',
          targetStartDate: '2027-01-11',
          targetFinishDate: '2027-01-12',
        },
      ],
    },
    photos: [
      buildPhoto({
        caption: 'Cold corner',
        markup: [{id: 'shape-1', type: 'arrow', x1: 0.1, y1: 0.2, x2: 0.3, y2: 0.4}],
      }),
      ...['photo-2', 'photo-3', 'photo-4'].map(id => buildPhoto({id})),
    ],
  });
}
