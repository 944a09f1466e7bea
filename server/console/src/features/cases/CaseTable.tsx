import {formatCount, splitAddress} from '@dewmark/domain';
import {useState} from 'react';
import {IoPersonAddOutline} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {Button, Row, type Sort, Table} from '@/ui';
import {AssignDialog} from './AssignDialog';
import {useCaseColumns} from './caseColumns';
import styles from './CaseTable.module.css';
import type {SortKey} from './useCaseFilter';

interface CaseTableProps {
  rows: Schemas['CaseRow'][];
  sort: Sort<SortKey>;
  onSortChange: (sort: Sort<SortKey>) => void;
}

export function CaseTable({rows, sort, onSortChange}: CaseTableProps) {
  const columns = useCaseColumns();
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [assignmentIds, setAssignmentIds] = useState<string[] | null>(null);
  // A case that a filter or a page change has hidden must not be assigned unseen.
  const selectedIds = checkedIds.filter(id => rows.some(row => row.id === id));
  const clearSelection = () => setCheckedIds([]);

  return (
    <>
      <Table
        label="Cases"
        columns={columns}
        rows={rows}
        getRowId={row => row.id}
        sorting={{sort, onChange: onSortChange}}
        selection={{
          selectedIds,
          onChange: setCheckedIds,
          getRowLabel: row => splitAddress(row.address).firstLine,
        }}
      />
      {selectedIds.length > 0 && (
        <div className={styles.selectionBar}>
          <strong role="status">{formatCount(selectedIds.length, 'case')} selected</strong>
          <Row>
            <Button variant="text" size="small" onClick={clearSelection}>
              Clear
            </Button>
            <Button
              variant="primary"
              size="small"
              icon={IoPersonAddOutline}
              onClick={() => setAssignmentIds(selectedIds)}>
              Assign
            </Button>
          </Row>
        </div>
      )}
      {assignmentIds && (
        <AssignDialog
          caseIds={assignmentIds}
          onAssigned={clearSelection}
          onClose={() => setAssignmentIds(null)}
        />
      )}
    </>
  );
}
