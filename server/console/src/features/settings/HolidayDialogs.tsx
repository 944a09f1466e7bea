import {formatCount, formatLongDate} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api, type Schemas} from '@/api';
import {bindField, ConfirmDialog, FormDialog, TextField, useToast} from '@/ui';
import {useStatutoryConfirmation} from './useStatutoryConfirmation';

const RECALCULATION_NOTE =
  'Open milestones are recalculated. Those already met or missed keep their dates.';

function describeResult({changedCaseCount}: Schemas['HolidayChangeResult']): string {
  if (changedCaseCount === null) {
    return 'Bank holidays saved. Deadlines will update over the next few minutes.';
  }
  return changedCaseCount === 0
    ? 'Bank holidays saved. No deadline moved.'
    : `Bank holidays saved. Deadlines moved on ${formatCount(changedCaseCount, 'case')}.`;
}

export function AddHolidayDialog({onClose}: {onClose: () => void}) {
  const showToast = useToast();
  const mutation = api.useMutation('patch', '/settings/bank-holidays');
  const form = useForm({defaultValues: {addedDates: ['']}});
  const {saveWithConfirmation, confirmationDialog} = useStatutoryConfirmation();

  function addHoliday({addedDates}: {addedDates: string[]}) {
    return saveWithConfirmation(async isConfirmed => {
      showToast(describeResult(await mutation.mutateAsync({body: {addedDates, isConfirmed}})));
      onClose();
    });
  }

  return (
    <FormDialog
      title="Add a holiday"
      description={RECALCULATION_NOTE}
      submitLabel="Add holiday"
      form={form}
      onSubmit={addHoliday}
      onClose={onClose}>
      <TextField
        label="Date"
        type="date"
        {...bindField(form, 'addedDates.0', {required: 'Enter a date'})}
      />
      {confirmationDialog}
    </FormDialog>
  );
}

export function RemoveHolidayDialog({date, onClose}: {date: string; onClose: () => void}) {
  const showToast = useToast();
  const mutation = api.useMutation('patch', '/settings/bank-holidays');

  async function removeHoliday() {
    showToast(describeResult(await mutation.mutateAsync({body: {removedDates: [date]}})));
  }

  return (
    <ConfirmDialog
      title={`Remove ${formatLongDate(date)}?`}
      confirmLabel="Remove"
      isDestructive
      onConfirm={removeHoliday}
      onClose={onClose}>
      <p>It will count as a working day. {RECALCULATION_NOTE}</p>
    </ConfirmDialog>
  );
}

export function MissingHolidaysDialog({dates, onClose}: {dates: string[]; onClose: () => void}) {
  const showToast = useToast();
  const mutation = api.useMutation('patch', '/settings/bank-holidays');

  async function addHolidays() {
    showToast(describeResult(await mutation.mutateAsync({body: {addedDates: dates}})));
  }

  return (
    <ConfirmDialog
      title="Add the missing bank holidays?"
      confirmLabel="Add"
      onConfirm={addHolidays}
      onClose={onClose}>
      <ul>
        {dates.map(date => (
          <li key={date}>{formatLongDate(date)}</li>
        ))}
      </ul>
      <p>{RECALCULATION_NOTE}</p>
    </ConfirmDialog>
  );
}
