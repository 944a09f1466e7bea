import {Controller} from 'react-hook-form';
import {DateTimeField, FormTextField} from '../../../../shared/components/form';
import {Card} from '../../../../shared/components/ui';
import {HazardField} from '../../../casework';
import type {CaseFormState} from '../../hooks/useCaseForm';

export function ReportSection({form: {control}}: {form: CaseFormState}) {
  return (
    <Card title="Report" subtitle="Deadlines count from the first report.">
      <Controller
        control={control}
        name="reportedAt"
        render={({field, fieldState}) => (
          <DateTimeField
            label="Reported date"
            timeLabel="Time"
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="hazardTypes"
        render={({field, fieldState}) => (
          <HazardField
            label="Hazards"
            values={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="reportedProblem"
        label="Reported problem (optional)"
        placeholder="What the tenant said, and where in the home"
        multiline
      />
    </Card>
  );
}
