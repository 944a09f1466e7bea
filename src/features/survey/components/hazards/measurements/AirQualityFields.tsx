import {
  assessAirQuality,
  LIMITS,
  POLLUTANT_LABELS,
  POLLUTANT_UNITS,
  RANGES,
  type AirQualityMeasurement,
} from '@dewmark/domain';
import {FieldRow, NumberField, TextField} from '../../../../../shared/components/form';
import {useDraft, useUpdateItem} from '../../../hooks/useDraft';
import {describePreviousValue} from '../../fields/PreviousVisit';
import {AssessmentBanner} from '../../layout/AssessmentBanner';

export function AirQualityFields({item}: {item: AirQualityMeasurement}) {
  const updateItem = useUpdateItem('airQualityMeasurement', item.id);
  const previous = useDraft(({previousRecord}) =>
    previousRecord?.airQualityMeasurements.find(
      ({pollutant, location}) => pollutant === item.pollutant && location === item.location,
    ),
  );
  const unit = POLLUTANT_UNITS[item.pollutant];
  return (
    <>
      <TextField
        label="Location"
        value={item.location}
        maxLength={LIMITS.nameLength}
        onChangeText={location => updateItem({location})}
      />
      <FieldRow>
        <NumberField
          label={`Average ${POLLUTANT_LABELS[item.pollutant]}`}
          unit={unit}
          range={RANGES.pollutantConcentration}
          hint={describePreviousValue(previous?.concentration, unit)}
          value={item.concentration}
          onChange={concentration => updateItem({concentration})}
        />
        <NumberField
          label="Measured over"
          unit="min"
          range={RANGES.durationMinutes}
          value={item.durationMinutes}
          onChange={durationMinutes => updateItem({durationMinutes})}
        />
      </FieldRow>
      <AssessmentBanner assessment={assessAirQuality(item)} />
    </>
  );
}
