import {formatShortDateTime, type CaseRecord} from '@dewmark/domain';
import {useNavigation} from '@react-navigation/native';
import {SelectField} from '../../../../shared/components/form';
import {Card, DetailRow, IconCircle, ListRow, useShowToast} from '../../../../shared/components/ui';
import {useGuardedSave, useSession} from '../../../../shared/hooks';
import {useAccount} from '../../../auth';
import {buildAssigneeOptions} from '../../assignees';

function AssigneeField({caseRecord}: {caseRecord: CaseRecord}) {
  const {cases} = useSession();
  const {members} = useAccount().organisation;
  const showToast = useShowToast();
  const {startSave, errorMessage} = useGuardedSave(
    (assigneeId: string | null) =>
      cases.editCase(caseRecord.id, record => ({...record, assigneeId})),
    {onSuccess: () => showToast({message: 'Assignment saved'})},
  );
  return (
    <SelectField
      label="Assigned to"
      options={buildAssigneeOptions(members, caseRecord.assigneeId)}
      value={caseRecord.assigneeId}
      error={errorMessage}
      onChange={startSave}
    />
  );
}

export function VisitCard({caseRecord}: {caseRecord: CaseRecord}) {
  const navigation = useNavigation();
  const {role} = useAccount().user;
  const {id, appointmentAt, externalRef} = caseRecord;
  return (
    <Card title="Visit">
      <ListRow
        title={appointmentAt ? formatShortDateTime(appointmentAt) : 'No appointment'}
        subtitle={appointmentAt ? 'Change the appointment' : 'Add a date and time'}
        leading={<IconCircle icon="calendar-outline" tone="brand" />}
        onPress={() => navigation.navigate('EditCase', {caseId: id})}
      />
      {role !== 'surveyor' && <AssigneeField caseRecord={caseRecord} />}
      {externalRef !== null && <DetailRow label="Reference" value={externalRef} />}
    </Card>
  );
}
