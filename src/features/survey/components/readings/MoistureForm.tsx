import {
  findPreviousMoistureReading,
  isInRange,
  MOISTURE_MATERIAL_LABELS,
  MOISTURE_MODE_LABELS,
  MOISTURE_SCALES,
  RANGES,
  type MoistureMode,
} from '@dewmark/domain';
import {buildOptions, ChoiceField, FieldRow, NumberField} from '../../../../shared/components/form';
import {Button, Divider} from '../../../../shared/components/ui';
import {useAddReading} from '../../hooks/useAddReading';
import {useDraft, useItem, useUpdateItem} from '../../hooks/useDraft';
import {LocationCard} from '../fields/LocationCard';
import {describePreviousValue} from '../fields/PreviousVisit';
import {InstrumentCard} from './InstrumentCard';

export function MoistureForm({readingId}: {readingId: string}) {
  const reading = useItem('moistureReading', readingId);
  const updateReading = useUpdateItem('moistureReading', readingId);
  const addMoistureReading = useAddReading('moistureReading');
  const previous = useDraft(
    ({previousRecord}) =>
      previousRecord && reading && findPreviousMoistureReading(previousRecord, reading),
  );
  if (!reading) {
    return null;
  }
  const {roomId, location} = reading;
  const {range, unit} = MOISTURE_SCALES[reading.mode];

  function changeMode(mode: MoistureMode) {
    updateReading(({value}) => ({
      mode,
      value: value !== null && isInRange(value, MOISTURE_SCALES[mode].range) ? value : null,
    }));
  }

  return (
    <>
      <LocationCard kind="moistureReading" itemId={readingId} roomId={roomId} location={location}>
        <FieldRow>
          <NumberField
            label="Height above floor"
            unit="mm"
            range={RANGES.heightMm}
            value={reading.heightMm}
            onChange={heightMm => updateReading({heightMm})}
          />
          <NumberField
            label="Meter value"
            unit={unit}
            range={range}
            hint={describePreviousValue(previous?.value, unit)}
            value={reading.value}
            onChange={value => updateReading({value})}
          />
        </FieldRow>
        <ChoiceField
          label="Meter mode"
          options={buildOptions(MOISTURE_MODE_LABELS)}
          value={reading.mode}
          onChange={changeMode}
        />
        <ChoiceField
          label="Material"
          options={buildOptions(MOISTURE_MATERIAL_LABELS)}
          value={reading.material}
          onChange={material => updateReading({material})}
        />
        <Divider />
        <Button
          label="Add another height"
          icon="add"
          variant="link"
          onPress={() => addMoistureReading(roomId, location)}
        />
      </LocationCard>
      <InstrumentCard instrumentId="moistureMeter" />
    </>
  );
}
