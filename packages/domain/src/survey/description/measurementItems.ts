import {getKeys} from '../../getKeys';
import {formatCount, formatQuantity} from '../../text';
import {formatDate} from '../../time';
import {
  ASBESTOS_FACTORS,
  assessAirQuality,
  assessAsbestosMaterial,
  assessRadon,
  assessRoomTemperature,
} from '../guidance';
import type {AsbestosFactor} from '../guidance';
import {findRoomName, getLocationName} from '../itemNames';
import {
  ASBESTOS_IDENTIFICATION_LABELS,
  POLLUTANT_LABELS,
  POLLUTANT_UNITS,
  RADON_DETECTOR_LABELS,
} from '../measurements';
import type {SurveyRecord} from '../types';
import {
  createItem,
  describeChoice,
  describeGuidance,
  describeQuantity,
  describeResult,
  describeText,
} from './model';
import type {DescribedItem, OptionalField} from './model';

const MINUTES_PER_HOUR = 60;

function describeDuration(minuteCount: number | null): OptionalField {
  if (minuteCount === null) {
    return null;
  }
  const hourCount = minuteCount / MINUTES_PER_HOUR;
  return describeText(
    'Duration',
    Number.isInteger(hourCount)
      ? formatCount(hourCount, 'hour')
      : formatQuantity(minuteCount, 'min'),
  );
}

function describeAsbestosFactor(factor: AsbestosFactor, score: number | null): OptionalField {
  const {label, options} = ASBESTOS_FACTORS[factor];
  const option = options.find(candidate => candidate.score === score);
  return option
    ? describeText(label, `${option.label} (${score})`)
    : describeQuantity(label, score, '');
}

export function describeRadon({radonMeasurements}: SurveyRecord): DescribedItem[] {
  return radonMeasurements.map(({startDate, endDate, ...measurement}, index) => {
    const assessment = assessRadon(measurement.annualAverageBqPerM3);
    return createItem({
      key: measurement.id,
      noun: 'Measurement',
      title: `Radon measurement ${index + 1}`,
      status: assessment,
      headingFields: [describeResult(assessment)],
      fields: [
        describeQuantity('Annual average', measurement.annualAverageBqPerM3, 'Bq/m³'),
        describeChoice('Detector', measurement.detector, RADON_DETECTOR_LABELS),
        describeText('Detector reference', measurement.detectorReference),
        describeText('Start date', startDate && formatDate(startDate)),
        describeText('End date', endDate && formatDate(endDate)),
        describeGuidance(assessment),
      ],
    });
  });
}

export function describeAirQuality({airQualityMeasurements}: SurveyRecord): DescribedItem[] {
  return airQualityMeasurements.map((measurement, index) => {
    const {pollutant, concentration} = measurement;
    const assessment = assessAirQuality(measurement);
    return createItem({
      key: measurement.id,
      noun: 'Air quality measurement',
      title: getLocationName(measurement, 'Air quality measurement', index),
      status: assessment,
      headingFields: [describeText('Location', measurement.location), describeResult(assessment)],
      fields: [
        describeChoice('Pollutant', pollutant, POLLUTANT_LABELS),
        describeQuantity('Concentration', concentration, POLLUTANT_UNITS[pollutant]),
        describeDuration(measurement.durationMinutes),
        describeGuidance(assessment),
      ],
    });
  });
}

export function describeAsbestos({asbestosMaterials}: SurveyRecord): DescribedItem[] {
  return asbestosMaterials.map((material, index) => {
    const assessment = assessAsbestosMaterial(material);
    return createItem({
      key: material.id,
      noun: 'Asbestos material',
      title: getLocationName(material, 'Asbestos material', index),
      status: assessment,
      headingFields: [describeText('Location', material.location), describeResult(assessment)],
      fields: [
        describeChoice('Identification', material.identification, ASBESTOS_IDENTIFICATION_LABELS),
        ...getKeys(ASBESTOS_FACTORS).map(factor =>
          describeAsbestosFactor(factor, material[factor]),
        ),
        describeGuidance(assessment),
      ],
      photoIds: material.photoIds,
    });
  });
}

export function describeRoomTemperatures({rooms, roomTemperatures}: SurveyRecord): DescribedItem[] {
  return roomTemperatures.map(({roomId, airTempC}) => {
    const assessment = assessRoomTemperature(airTempC);
    return createItem({
      key: roomId,
      title: findRoomName(rooms, roomId),
      status: assessment,
      headingFields: [describeResult(assessment)],
      fields: [
        describeQuantity('Room temperature', airTempC, '°C', 1),
        describeGuidance(assessment),
      ],
    });
  });
}
