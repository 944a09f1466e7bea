import {
  createAirQualityMeasurement,
  createAsbestosMaterial,
  createRadonMeasurement,
  getKeys,
  POLLUTANT_LABELS,
  type HazardType,
} from '@dewmark/domain';
import {AirQualityFields} from './AirQualityFields';
import {AsbestosFields} from './AsbestosFields';
import {MeasurementsCard} from './MeasurementsCard';
import {RadonFields} from './RadonFields';
import {RoomTemperaturesCard} from './RoomTemperaturesCard';

const RADON_TEMPLATES = [{label: 'Radon test', createItem: createRadonMeasurement}];
const ASBESTOS_TEMPLATES = [{label: 'Suspect material', createItem: createAsbestosMaterial}];
const AIR_QUALITY_TEMPLATES = getKeys(POLLUTANT_LABELS).map(pollutant => ({
  label: POLLUTANT_LABELS[pollutant],
  createItem: ({id}: {id: string}) => createAirQualityMeasurement({id, pollutant}),
}));

/** The measurements that are particular to `hazard`, if it has any. */
export function HazardMeasurements({hazard}: {hazard: HazardType}) {
  switch (hazard) {
    case 'radon':
      return (
        <MeasurementsCard
          kind="radonMeasurement"
          title="Radon tests"
          itemNoun="Test"
          templates={RADON_TEMPLATES}
          Fields={RadonFields}
        />
      );
    case 'airQuality':
      return (
        <MeasurementsCard
          kind="airQualityMeasurement"
          title="Air quality measurements"
          itemNoun="Measurement"
          templates={AIR_QUALITY_TEMPLATES}
          Fields={AirQualityFields}
        />
      );
    case 'asbestos':
      return (
        <MeasurementsCard
          kind="asbestosMaterial"
          title="Material assessment"
          itemNoun="Material"
          templates={ASBESTOS_TEMPLATES}
          Fields={AsbestosFields}
        />
      );
    case 'excessCold':
      return <RoomTemperaturesCard />;
    default:
      return null;
  }
}
