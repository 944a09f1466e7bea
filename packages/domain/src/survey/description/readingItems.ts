import {formatDate} from '../../time';
import {
  MOISTURE_SCALES,
  assessMoistureReading,
  formatSurfaceRh,
  formatTemperature,
  formatTemperatureFactor,
  getReadingStatus,
} from '../guidance';
import type {ResultStatus} from '../guidance';
import {nameRoomItems} from '../itemNames';
import type {NamedRoomItem} from '../itemNames';
import {
  INSTRUMENT_LABELS,
  MOISTURE_MATERIAL_LABELS,
  MOISTURE_MODE_LABELS,
  READING_INPUT_LABELS,
} from '../reading';
import type {MoistureReading, Reading} from '../reading';
import type {SurveyRecord} from '../types';
import {
  createItem,
  describeChoice,
  describeGenerated,
  describeGuidance,
  describeQuantity,
  describeResult,
  describeText,
} from './model';
import type {DescribedItem} from './model';

function describeHeading(
  {item, roomName, locationName}: NamedRoomItem<Reading | MoistureReading>,
  status: ResultStatus | null,
) {
  return {
    key: item.id,
    parentTitle: roomName,
    title: locationName,
    status,
    headingFields: [
      describeText('Room', roomName, {rawValue: item.roomId}),
      describeText('Location', item.location),
      describeResult(status),
    ],
  };
}

function describeReading(namedReading: NamedRoomItem<Reading>): DescribedItem {
  const reading = namedReading.item;
  return createItem({
    ...describeHeading(namedReading, getReadingStatus(reading)),
    noun: 'Reading',
    fields: [
      describeQuantity(READING_INPUT_LABELS.airTempC, reading.airTempC, '°C', 1),
      describeQuantity(READING_INPUT_LABELS.rhPct, reading.rhPct, '%'),
      describeQuantity(READING_INPUT_LABELS.surfaceTempC, reading.surfaceTempC, '°C', 1),
      describeQuantity(READING_INPUT_LABELS.externalTempC, reading.externalTempC, '°C', 1),
      describeGenerated('Dew point', reading.dewPointC, formatTemperature),
      describeGenerated('Surface RH', reading.surfaceRhPct, formatSurfaceRh),
      describeGenerated('fRsi', reading.fRsi, formatTemperatureFactor),
      describeGenerated('Minimum fRsi', reading.fRsiMin, formatTemperatureFactor),
    ],
    photoIds: reading.photoIds,
  });
}

function describeMoistureReading(namedReading: NamedRoomItem<MoistureReading>): DescribedItem {
  const reading = namedReading.item;
  const assessment = assessMoistureReading(reading);
  return createItem({
    ...describeHeading(namedReading, assessment),
    noun: 'Moisture reading',
    fields: [
      describeQuantity('Moisture', reading.value, MOISTURE_SCALES[reading.mode].unit),
      describeChoice('Material', reading.material, MOISTURE_MATERIAL_LABELS),
      describeChoice('Meter mode', reading.mode, MOISTURE_MODE_LABELS),
      describeQuantity('Height above floor', reading.heightMm, 'mm'),
      describeGuidance(assessment),
    ],
  });
}

export function describeReadings({rooms, readings}: SurveyRecord): DescribedItem[] {
  return nameRoomItems(rooms, readings, 'Reading').map(describeReading);
}

export function describeMoistureReadings({rooms, moistureReadings}: SurveyRecord): DescribedItem[] {
  return nameRoomItems(rooms, moistureReadings, 'Moisture reading').map(describeMoistureReading);
}

export function describeInstruments({instruments}: SurveyRecord): DescribedItem[] {
  return instruments
    .map(({id, name, calibrationDate}) =>
      createItem({
        key: id,
        title: INSTRUMENT_LABELS[id],
        fields: [
          describeText('Instrument', name),
          describeText('Calibrated', calibrationDate && formatDate(calibrationDate)),
        ],
      }),
    )
    .filter(item => item.fields.length > 0);
}
