import {formatDateTime, formatHazardTypes} from '@dewmark/domain';
import {IoBriefcaseOutline} from 'react-icons/io5';
import {Link} from 'react-router';
import type {Schemas} from '@/api';
import {useCaseColumns} from '@/features/cases';
import {Caption, Card, type Column, EmptyState, Table} from '@/ui';

const CASE_COLUMN: Column<Schemas['CaseRow']> = {
  header: 'Case',
  renderCell: ({id, hazardTypes, reportedAt}) => (
    <>
      <Link to={`/cases/${id}`}>{formatHazardTypes(hazardTypes)}</Link>
      <Caption>Reported {formatDateTime(reportedAt)}</Caption>
    </>
  ),
};

export function PropertyCasesCard({cases}: {cases: Schemas['CaseRow'][]}) {
  const columns = useCaseColumns(['clock', 'assignee', 'survey']);
  return (
    <Card title="Cases" isFlush>
      {cases.length > 0 ? (
        <Table
          label="Cases"
          columns={[CASE_COLUMN, ...columns]}
          rows={cases}
          getRowId={row => row.id}
        />
      ) : (
        <EmptyState
          icon={IoBriefcaseOutline}
          title="No cases at this property"
          message="Choose New case when its tenant reports a problem."
        />
      )}
    </Card>
  );
}
