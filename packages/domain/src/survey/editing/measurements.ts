import type {PropertyCheck, PropertyCheckId} from '../context';
import type {
  AirQualityMeasurement,
  AsbestosMaterial,
  Pollutant,
  RadonMeasurement,
} from '../measurements';
import type {Instrument, InstrumentId} from '../reading';
import type {SurveyRecord} from '../types';

export function createPropertyCheck({id}: {id: PropertyCheckId}): PropertyCheck {
  return {id, result: null, note: '', photoIds: []};
}

export function createInstrument({id}: {id: InstrumentId}): Instrument {
  return {id, name: '', calibrationDate: null};
}

export function createRadonMeasurement({id}: {id: string}): RadonMeasurement {
  return {
    id,
    detector: 'passive',
    detectorReference: '',
    startDate: null,
    endDate: null,
    annualAverageBqPerM3: null,
  };
}

export function createAirQualityMeasurement({
  id,
  pollutant,
}: {
  id: string;
  pollutant: Pollutant;
}): AirQualityMeasurement {
  return {id, location: '', pollutant, concentration: null, durationMinutes: null};
}

export function createAsbestosMaterial({id}: {id: string}): AsbestosMaterial {
  return {
    id,
    location: '',
    identification: 'presumed',
    productType: null,
    damage: null,
    surfaceTreatment: null,
    asbestosType: null,
    photoIds: [],
  };
}

/** Sets a room's temperature, or removes it when `airTempC` is null. Keeps the order of the rooms. */
export function setRoomTemperature(
  survey: SurveyRecord,
  roomId: string,
  airTempC: number | null,
): SurveyRecord {
  const replacement = airTempC === null ? [] : [{roomId, airTempC}];
  const roomTemperatures = survey.rooms.flatMap(room =>
    room.id === roomId
      ? replacement
      : survey.roomTemperatures.filter(temperature => temperature.roomId === room.id),
  );
  return {...survey, roomTemperatures};
}
