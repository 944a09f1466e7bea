import {findDateRangeProblem} from '@dewmark/domain';
import {useState} from 'react';
import {DateField, FieldRow, MIN_DATE_FIELD_WIDTH} from '../../../../shared/components/form';

interface DateRange {
  startDate: string | null;
  endDate: string | null;
}

interface DateRangeFieldsProps extends DateRange {
  startLabel: string;
  endLabel: string;
  /** Receives a null `endDate` while the chosen one is before `startDate`. */
  onChange(range: DateRange): void;
}

export function DateRangeFields({
  startLabel,
  endLabel,
  onChange,
  ...storedRange
}: DateRangeFieldsProps) {
  const [invalidEndDate, setInvalidEndDate] = useState<string | null>(null);
  const {startDate} = storedRange;
  const endDate = storedRange.endDate ?? invalidEndDate;

  function changeRange(nextStartDate: string | null, nextEndDate: string | null) {
    const isValid = findDateRangeProblem(nextStartDate, nextEndDate) === null;
    setInvalidEndDate(isValid ? null : nextEndDate);
    onChange({startDate: nextStartDate, endDate: isValid ? nextEndDate : null});
  }

  return (
    <FieldRow minFieldWidth={MIN_DATE_FIELD_WIDTH}>
      <DateField
        label={startLabel}
        value={startDate}
        onChange={date => changeRange(date, endDate)}
        onClear={() => changeRange(null, endDate)}
      />
      <DateField
        label={endLabel}
        error={findDateRangeProblem(startDate, endDate)}
        value={endDate}
        onChange={date => changeRange(startDate, date)}
        onClear={() => changeRange(startDate, null)}
      />
    </FieldRow>
  );
}
