import {
  createReading,
  RANGES,
  READING_INPUT_LABELS,
  type Reading,
  type ReadingInput,
} from '@dewmark/domain';
import {useState} from 'react';
import {FieldRow, NumberField} from '../../../../shared/components/form';
import {Caption} from '../../../../shared/components/ui';
import {useDraft, useUpdateItem} from '../../hooks/useDraft';
import {describePreviousValue} from '../fields/PreviousVisit';

/** Says which values of a new reading were copied from the ones before it. */
function describeCarriedValues(readings: readonly Reading[], reading: Reading): string | null {
  const earlierReadings = readings.slice(
    0,
    readings.findIndex(({id}) => id === reading.id),
  );
  const carried = createReading({readings: earlierReadings}, reading);
  const isCarried = (field: keyof ReadingInput) =>
    reading[field] !== null && reading[field] === carried[field];

  if (reading.surfaceTempC !== null || !isCarried('externalTempC')) {
    return null;
  }
  return isCarried('airTempC')
    ? 'Air values and external temperature carried over from your last reading.'
    : 'External temperature carried over from your last reading.';
}

interface ReadingValueFieldsProps {
  reading: Reading;
  previous?: Reading | null;
}

export function ReadingValueFields({reading, previous}: ReadingValueFieldsProps) {
  const updateReading = useUpdateItem('reading', reading.id);
  const readings = useDraft(({record}) => record.readings);
  // Fixed when the form opens, so that the photo buttons below do not move during typing.
  const [carriedValuesNote] = useState(() => describeCarriedValues(readings, reading));

  function bindField(field: keyof ReadingInput, unit: string) {
    return {
      label: READING_INPUT_LABELS[field],
      unit,
      range: RANGES[field],
      hint: describePreviousValue(previous?.[field], unit),
      value: reading[field],
      onChange: (value: number | null) => updateReading({[field]: value}),
    };
  }

  return (
    <>
      <FieldRow>
        <NumberField {...bindField('airTempC', '°C')} />
        <NumberField {...bindField('rhPct', '%')} />
      </FieldRow>
      <FieldRow>
        <NumberField {...bindField('surfaceTempC', '°C')} />
        <NumberField {...bindField('externalTempC', '°C')} />
      </FieldRow>
      {carriedValuesNote !== null && <Caption>{carriedValuesNote}</Caption>}
    </>
  );
}
