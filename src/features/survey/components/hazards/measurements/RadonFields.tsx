import {
  assessRadon,
  LIMITS,
  RADON_DETECTOR_LABELS,
  RANGES,
  type RadonMeasurement,
} from '@dewmark/domain';
import {
  buildOptions,
  ChoiceField,
  FieldRow,
  NumberField,
  TextField,
} from '../../../../../shared/components/form';
import {useDraft, useUpdateItem} from '../../../hooks/useDraft';
import {DateRangeFields} from '../../fields/DateRangeFields';
import {describePreviousValue} from '../../fields/PreviousVisit';
import {AssessmentBanner} from '../../layout/AssessmentBanner';

export function RadonFields({item}: {item: RadonMeasurement}) {
  const updateItem = useUpdateItem('radonMeasurement', item.id);
  const previous = useDraft(({previousRecord}) => previousRecord?.radonMeasurements.at(-1));
  return (
    <>
      <ChoiceField
        label="Detector"
        options={buildOptions(RADON_DETECTOR_LABELS)}
        value={item.detector}
        onChange={detector => updateItem({detector})}
      />
      <DateRangeFields
        startLabel="Start date"
        endLabel="End date"
        startDate={item.startDate}
        endDate={item.endDate}
        onChange={updateItem}
      />
      <FieldRow>
        <TextField
          label="Detector reference"
          value={item.detectorReference}
          maxLength={LIMITS.nameLength}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={detectorReference => updateItem({detectorReference})}
        />
        <NumberField
          label="Annual average"
          unit="Bq/m³"
          range={RANGES.radonBqPerM3}
          hint={describePreviousValue(previous?.annualAverageBqPerM3, 'Bq/m³')}
          value={item.annualAverageBqPerM3}
          onChange={annualAverageBqPerM3 => updateItem({annualAverageBqPerM3})}
        />
      </FieldRow>
      <AssessmentBanner assessment={assessRadon(item.annualAverageBqPerM3)} />
    </>
  );
}
