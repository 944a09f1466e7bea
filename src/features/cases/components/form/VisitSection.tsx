import {Controller} from 'react-hook-form';
import {DateTimeField, SelectField} from '../../../../shared/components/form';
import {Card} from '../../../../shared/components/ui';
import {useAccount} from '../../../auth';
import {buildAssigneeOptions} from '../../assignees';
import type {CaseFormState} from '../../hooks/useCaseForm';

export function VisitSection({form: {control}}: {form: CaseFormState}) {
  const {user, organisation} = useAccount();
  return (
    <Card title="Visit" subtitle="Optional">
      <Controller
        control={control}
        name="appointmentAt"
        render={({field}) => (
          <DateTimeField
            label="Appointment"
            timeLabel="Start time"
            value={field.value}
            onChange={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      {user.role !== 'surveyor' && (
        <Controller
          control={control}
          name="assigneeId"
          render={({field}) => (
            <SelectField
              label="Assigned to"
              options={buildAssigneeOptions(organisation.members, field.value)}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
    </Card>
  );
}
