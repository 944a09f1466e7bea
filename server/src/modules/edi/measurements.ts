import {
  type AirQualityMeasurement,
  type MoistureReading,
  type Observation,
  POLLUTANT_LABELS,
  type Reading,
  type SurveyRecord,
  type SurveySectionId,
} from '@dewmark/domain';

/** Codes of data element 6313. */
const ATTRIBUTES = {
  temperature: 'TC',
  humidity: 'RA',
  moisture: 'MO',
  thickness: 'TH',
  other: 'ZZZ',
};

/** Codes of UN/ECE Recommendation 20. */
const UNITS = {
  celsius: 'CEL',
  percent: 'P1',
  dimensionless: 'C62',
  millimetre: 'MMT',
  squareMetre: 'MTK',
  wattPerMetreKelvin: 'D53',
  wattPerSquareMetreKelvin: 'D55',
  becquerelPerCubicMetre: 'A19',
  microgramPerCubicMetre: 'GQ',
  partPerMillion: '59',
};

export interface Measurement {
  label: string;
  value: number | null;
  unit: string;
  attribute: string;
}

/** What the message adds to the item of `describeSurvey` that has the same `key`. */
interface ItemDetails {
  key: string;
  /** Replaces the code of the item's section. */
  code?: string;
  roomId?: string;
  measurements: Measurement[];
}

function buildMeasurement(
  label: string,
  value: number | null,
  unit = UNITS.dimensionless,
  attribute = ATTRIBUTES.other,
): Measurement {
  return {label, value, unit, attribute};
}

function buildTemperature(label: string, value: number | null): Measurement {
  return buildMeasurement(label, value, UNITS.celsius, ATTRIBUTES.temperature);
}

function buildObservationDetails(roomId: string, {id, areaM2, severity}: Observation): ItemDetails {
  const measurements = [
    buildMeasurement('Affected area', areaM2, UNITS.squareMetre),
    buildMeasurement('Severity', severity),
  ];
  return {key: id, code: 'OBSERVATION', roomId, measurements};
}

function buildReadingDetails(reading: Reading): ItemDetails {
  const measurements = [
    buildTemperature('Air', reading.airTempC),
    buildMeasurement('Air', reading.rhPct, UNITS.percent, ATTRIBUTES.humidity),
    buildTemperature('Surface', reading.surfaceTempC),
    buildMeasurement('Surface', reading.surfaceRhPct, UNITS.percent, ATTRIBUTES.humidity),
    buildTemperature('External', reading.externalTempC),
    buildTemperature('Dew point', reading.dewPointC),
    buildMeasurement('fRsi', reading.fRsi),
    buildMeasurement('fRsi minimum', reading.fRsiMin),
  ];
  return {key: reading.id, roomId: reading.roomId, measurements};
}

function buildMoistureDetails({id, roomId, mode, value}: MoistureReading): ItemDetails {
  const measurement =
    mode === 'pin'
      ? buildMeasurement('Wood moisture equivalent', value, UNITS.percent, ATTRIBUTES.moisture)
      : buildMeasurement('Relative scale', value, UNITS.dimensionless, ATTRIBUTES.moisture);
  return {key: id, roomId, measurements: [measurement]};
}

function buildAirQualityDetails({
  id,
  pollutant,
  concentration,
}: AirQualityMeasurement): ItemDetails {
  const unit = pollutant === 'pm25' ? UNITS.microgramPerCubicMetre : UNITS.partPerMillion;
  return {
    key: id,
    measurements: [buildMeasurement(POLLUTANT_LABELS[pollutant], concentration, unit)],
  };
}

export function listItemDetails(
  survey: SurveyRecord,
): Partial<Record<SurveySectionId, ItemDetails[]>> {
  return {
    rooms: survey.rooms.flatMap(({id, observations}) => [
      {key: id, roomId: id, measurements: []},
      ...observations.map(observation => buildObservationDetails(id, observation)),
    ]),
    readings: survey.readings.map(buildReadingDetails),
    moistureReadings: survey.moistureReadings.map(buildMoistureDetails),
    fabric: survey.fabricElements.flatMap(({id, uValue, layers}) => [
      {
        key: id,
        measurements: [buildMeasurement('U-value', uValue, UNITS.wattPerSquareMetreKelvin)],
      },
      ...layers.map(layer => ({
        key: layer.id,
        code: 'LAYER',
        measurements: [
          buildMeasurement('Thickness', layer.thicknessMm, UNITS.millimetre, ATTRIBUTES.thickness),
          buildMeasurement('Conductivity', layer.lambda, UNITS.wattPerMetreKelvin),
        ],
      })),
    ]),
    // Rounded down, so that a score never appears to be in the next band.
    hazards: survey.hazardScores.map(({hazard, score}) => ({
      key: hazard,
      measurements: [buildMeasurement('Hazard score', score && Math.floor(score))],
    })),
    radon: survey.radonMeasurements.map(({id, annualAverageBqPerM3: value}) => ({
      key: id,
      measurements: [buildMeasurement('Annual average', value, UNITS.becquerelPerCubicMetre)],
    })),
    airQuality: survey.airQualityMeasurements.map(buildAirQualityDetails),
    roomTemperatures: survey.roomTemperatures.map(({roomId, airTempC}) => ({
      key: roomId,
      roomId,
      measurements: [buildTemperature('Air', airTempC)],
    })),
  };
}
