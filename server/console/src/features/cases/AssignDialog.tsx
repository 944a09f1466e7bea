import {formatCount, ROLE_LABELS} from '@dewmark/domain';
import {useForm} from 'react-hook-form';
import {api, type Schemas} from '@/api';
import {useSession} from '@/session';
import {bindField, FormDialog, type Option, SelectField, useToast} from '@/ui';

type Organisation = Schemas['Organisation'];

const UNASSIGNED_OPTION = {value: 'unassigned', label: 'Nobody (unassign)'};

export function getAssigneeName({members}: Organisation, assigneeId: string | null) {
  return members.find(member => member.id === assigneeId)?.displayName;
}

export function listAssigneeOptions(
  {members}: Organisation,
  currentAssigneeId?: string | null,
): Option[] {
  return members
    .filter(member => !member.disabled || member.id === currentAssigneeId)
    .map(({id, displayName, role}) => ({
      value: id,
      label: role === 'surveyor' ? displayName : `${displayName} (${ROLE_LABELS[role]})`,
    }));
}

interface AssignDialogProps {
  caseIds: string[];
  onAssigned?: () => void;
  onClose: () => void;
}

export function AssignDialog({caseIds, onAssigned, onClose}: AssignDialogProps) {
  const {organisation} = useSession();
  const showToast = useToast();
  const mutation = api.useMutation('post', '/case-assignments');
  const form = useForm({defaultValues: {assigneeId: ''}});
  const caseCountText = formatCount(caseIds.length, 'case');

  async function assignCases(values: {assigneeId: string}) {
    const assigneeId = values.assigneeId === UNASSIGNED_OPTION.value ? null : values.assigneeId;
    await mutation.mutateAsync({body: {caseIds, assigneeId}});
    const name = getAssigneeName(organisation, assigneeId);
    showToast(name ? `${caseCountText} assigned to ${name}` : `${caseCountText} unassigned`);
    onAssigned?.();
    onClose();
  }

  return (
    <FormDialog
      title={`Assign ${caseCountText}`}
      submitLabel="Assign"
      form={form}
      onSubmit={assignCases}
      onClose={onClose}>
      <SelectField
        label="Assign to"
        hint="The change reaches each device at its next sync. Phone the surveyor about an emergency."
        options={[
          {value: '', label: 'Choose someone'},
          ...listAssigneeOptions(organisation),
          UNASSIGNED_OPTION,
        ]}
        {...bindField(form, 'assigneeId', {required: 'Choose who to assign'})}
      />
    </FormDialog>
  );
}
