import {
  type ClockDefaults,
  SAFETY_WORK_TRIGGER_LABELS,
  type SafetyWorkTrigger,
  STATUTORY_CLOCK_DEFAULTS,
} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api} from '@/api';
import {useSession} from '@/session';
import {
  bindField,
  Button,
  Card,
  ChoiceGroup,
  createOptions,
  Form,
  Grid,
  Stack,
  TextField,
  useToast,
} from '@/ui';
import {SaveBar} from './SaveBar';
import {useStatutoryConfirmation} from './useStatutoryConfirmation';

const PERIOD_FIELDS = [
  {name: 'emergencyHours', label: 'Emergency action', unit: 'hours', start: 'report'},
  {name: 'investigateDays', label: 'Investigation', unit: 'working days', start: 'report'},
  {name: 'summaryDays', label: 'Written summary', unit: 'working days', start: 'investigation'},
  {name: 'safetyWorkDays', label: 'Safety work', unit: 'working days', start: 'investigation'},
] as const;

const TRIGGER_DESCRIPTIONS: Record<SafetyWorkTrigger, string> = {
  investigation: 'As Awaab’s Law counts it.',
  summary: 'Only for homes outside that law.',
};

const TRIGGER_OPTIONS = createOptions(SAFETY_WORK_TRIGGER_LABELS).map(option => ({
  ...option,
  description: TRIGGER_DESCRIPTIONS[option.value],
}));

export function ClocksTab() {
  const {organisation} = useSession();
  const showToast = useToast();
  const mutation = api.useMutation('put', '/settings/clock-defaults');
  const form = useForm<ClockDefaults>({defaultValues: organisation.clockDefaults});
  const {saveWithConfirmation, confirmationDialog} = useStatutoryConfirmation();

  function saveClockDefaults(clockDefaults: ClockDefaults) {
    return saveWithConfirmation(async isConfirmed => {
      await mutation.mutateAsync({body: {...clockDefaults, isConfirmed}});
      form.reset(clockDefaults);
      showToast('Clock defaults saved');
    });
  }

  return (
    <Form form={form} onSubmit={saveClockDefaults}>
      <Card
        title="Clock defaults"
        description="These apply to new cases. An existing case keeps the periods it was created with.">
        <Stack>
          <Grid minColumnWidthPx={320}>
            {PERIOD_FIELDS.map(({name, label, unit, start}) => (
              <TextField
                key={name}
                label={label}
                hint={`Awaab’s Law: ${STATUTORY_CLOCK_DEFAULTS[name]} ${unit} from the ${start}`}
                suffix={unit}
                inputMode="numeric"
                {...bindField(form, name, {valueAsNumber: true})}
              />
            ))}
          </Grid>
          <ChoiceGroup
            label="Count safety work from"
            type="radio"
            options={TRIGGER_OPTIONS}
            {...bindField(form, 'safetyWorkTrigger')}
          />
        </Stack>
      </Card>
      <SaveBar control={form.control}>
        <Button onClick={() => form.reset(STATUTORY_CLOCK_DEFAULTS, {keepDefaultValues: true})}>
          Use statutory periods
        </Button>
      </SaveBar>
      {confirmationDialog}
    </Form>
  );
}
