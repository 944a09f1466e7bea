import {computeAreaM2, formatQuantity, isInRange, RANGES, type Observation} from '@dewmark/domain';
import {FieldRow, NumberField} from '../../../../shared/components/form';
import {useUpdateItem} from '../../hooks/useDraft';
import {describePreviousValue} from '../fields/PreviousVisit';

type Lengths = Pick<Observation, 'widthM' | 'heightM'>;

const AREA_LIMIT_MESSAGE = `Width × height is over ${formatQuantity(RANGES.areaM2.max, 'm²')}`;

function deriveArea({widthM, heightM}: Lengths): Lengths & Pick<Observation, 'areaM2'> {
  const areaM2 = computeAreaM2(widthM, heightM);
  const isValid = areaM2 !== null && isInRange(areaM2, RANGES.areaM2);
  return {widthM, heightM, areaM2: isValid ? areaM2 : null};
}

interface AreaFieldsProps {
  observation: Observation;
  previousAreaM2?: number | null;
}

/** The affected area, calculated from a width and a height or typed by itself. */
export function AreaFields({observation, previousAreaM2}: AreaFieldsProps) {
  const updateObservation = useUpdateItem('observation', observation.id);
  const {widthM, heightM, areaM2} = observation;
  const isProductTooLarge = widthM !== null && heightM !== null && areaM2 === null;

  function bindLength(name: keyof Lengths) {
    return {
      unit: 'm',
      range: RANGES.lengthM,
      value: observation[name],
      onChange: (lengthM: number | null) =>
        updateObservation(current => deriveArea({...current, [name]: lengthM})),
    };
  }

  return (
    <FieldRow>
      <NumberField label="Width" {...bindLength('widthM')} />
      <NumberField label="Height" {...bindLength('heightM')} />
      <NumberField
        label="Affected area"
        unit="m²"
        range={RANGES.areaM2}
        hint={describePreviousValue(previousAreaM2, 'm²')}
        error={isProductTooLarge ? AREA_LIMIT_MESSAGE : null}
        value={areaM2}
        onChange={value => updateObservation({areaM2: value, widthM: null, heightM: null})}
      />
    </FieldRow>
  );
}
