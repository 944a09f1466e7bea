import {formatDateTime, formatShortDateTime, VULNERABILITY_LABELS} from '@dewmark/domain';
import {useState} from 'react';
import {AssignDialog, getAssigneeName} from '@/features/cases';
import {Badge, Button, Card, DescriptionList, Row, Stack} from '@/ui';
import styles from './CaseDetail.module.css';
import {useCaseContext} from './useCaseContext';

export function VisitCard() {
  const {caseRecord, organisation} = useCaseContext().input;
  const {id, assigneeId, appointmentAt} = caseRecord;
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <Card
      title="Visit"
      actions={
        <Button
          variant={assigneeId ? 'text' : 'primary'}
          size="small"
          onClick={() => setIsAssigning(true)}>
          {assigneeId ? 'Reassign' : 'Assign'}
        </Button>
      }>
      <DescriptionList
        items={[
          {label: 'Assigned to', value: getAssigneeName(organisation, assigneeId) ?? 'Unassigned'},
          {
            label: 'Appointment',
            value: appointmentAt ? formatShortDateTime(appointmentAt) : 'None booked',
          },
        ]}
      />
      {isAssigning && <AssignDialog caseIds={[id]} onClose={() => setIsAssigning(false)} />}
    </Card>
  );
}

export function ReportCard() {
  const {reportedAt, reportedProblem} = useCaseContext().input.caseRecord;
  return (
    <Card title="Report" description={formatDateTime(reportedAt)}>
      <p className={styles.note}>{reportedProblem || 'The problem was not described.'}</p>
    </Card>
  );
}

export function HouseholdCard() {
  const {tenantName, tenantPhone, vulnerabilities} = useCaseContext().input.caseRecord;
  const phoneLink = tenantPhone && (
    <a href={`tel:${tenantPhone.replace(/[^\d+]/g, '')}`}>{tenantPhone}</a>
  );
  return (
    <Card title="Household">
      <Stack gap="md">
        <DescriptionList
          items={[
            {label: 'Tenant', value: tenantName || 'Not recorded'},
            {label: 'Phone', value: phoneLink || 'Not recorded'},
          ]}
        />
        {vulnerabilities.length > 0 && (
          <Row>
            {vulnerabilities.map(vulnerability => (
              <Badge key={vulnerability} tone="info">
                {VULNERABILITY_LABELS[vulnerability]}
              </Badge>
            ))}
          </Row>
        )}
      </Stack>
    </Card>
  );
}
