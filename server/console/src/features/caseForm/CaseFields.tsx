import {formatCount, parseUprn, VULNERABILITY_LABELS} from '@dewmark/domain';
import type {Schemas} from '@/api';
import {DateTimeField, HazardField, listAssigneeOptions} from '@/features/cases';
import {useSession} from '@/session';
import {
  bindField,
  Card,
  CheckboxField,
  ChoiceGroup,
  createOptions,
  Grid,
  SelectField,
  Stack,
  TextAreaField,
  TextField,
} from '@/ui';
import type {CaseFieldsProps} from './caseFormValues';
import {OpenCaseWarning} from './OpenCaseWarning';
import {RegisterSearch} from './RegisterSearch';

export function PropertyFields({form, isUprnLocked}: CaseFieldsProps & {isUprnLocked: boolean}) {
  const parsedUprn = parseUprn(form.watch('uprn'));

  function fillProperty({address, uprn}: Schemas['Property']) {
    const options = {shouldDirty: true, shouldValidate: true};
    form.setValue('address', address, options);
    form.setValue('uprn', uprn, options);
    form.setFocus('address');
  }

  return (
    <Card title="Property">
      <Stack>
        {!isUprnLocked && <RegisterSearch onSelect={fillProperty} />}
        <Grid>
          <TextField label="Address" {...bindField(form, 'address')} />
          <TextField
            label="UPRN"
            inputMode="numeric"
            readOnly={isUprnLocked}
            hint={isUprnLocked && 'This is fixed, because a survey has been sealed.'}
            {...bindField(form, 'uprn')}
          />
        </Grid>
        {parsedUprn.isValid && (
          <OpenCaseWarning uprn={parsedUprn.uprn} caseId={form.getValues('id')} />
        )}
      </Stack>
    </Card>
  );
}

export function ReportFields({form, isNew}: CaseFieldsProps & {isNew: boolean}) {
  const {emergencyHours} = useSession().organisation.clockDefaults;
  return (
    <Card title="Report" description="Deadlines count from when you first knew of the problem">
      <Stack>
        <HazardField
          label="Hazards"
          initialTypes={form.getValues('hazardTypes')}
          {...bindField(form, 'hazardTypes')}
        />
        <Grid>
          <DateTimeField
            label="Reported"
            currentValue={form.watch('reportedAt')}
            {...bindField(form, 'reportedAt')}
          />
          <TextField label="Your reference (optional)" {...bindField(form, 'externalRef')} />
        </Grid>
        <TextAreaField
          label="Reported problem (optional)"
          {...bindField(form, 'reportedProblem')}
        />
        {isNew && (
          <CheckboxField
            label="Emergency"
            hint={`An immediate and serious risk. The home must be made safe within ${formatCount(emergencyHours, 'hour')} of the report.`}
            {...bindField(form, 'emergency')}
          />
        )}
      </Stack>
    </Card>
  );
}

export function HouseholdFields({form}: CaseFieldsProps) {
  return (
    <Card title="Household" description="Optional">
      <Stack>
        <Grid>
          <TextField label="Tenant’s name" {...bindField(form, 'tenantName')} />
          <TextField label="Tenant’s phone" type="tel" {...bindField(form, 'tenantPhone')} />
        </Grid>
        <ChoiceGroup
          label="Vulnerabilities"
          type="checkbox"
          options={createOptions(VULNERABILITY_LABELS)}
          {...bindField(form, 'vulnerabilities')}
        />
      </Stack>
    </Card>
  );
}

export function VisitFields({form}: CaseFieldsProps) {
  const {organisation} = useSession();
  const assigneeOptions = listAssigneeOptions(
    organisation,
    form.formState.defaultValues?.assigneeId,
  );
  return (
    <Card title="Visit" description="Optional">
      <Grid>
        <SelectField
          label="Assigned to"
          options={[{value: '', label: 'Unassigned'}, ...assigneeOptions]}
          {...bindField(form, 'assigneeId')}
        />
        <DateTimeField
          label="Appointment"
          currentValue={form.watch('appointmentAt')}
          {...bindField(form, 'appointmentAt')}
        />
      </Grid>
    </Card>
  );
}
