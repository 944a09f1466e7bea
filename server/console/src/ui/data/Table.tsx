import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {IoArrowDown, IoArrowUp, IoSwapVertical} from 'react-icons/io5';
import styles from './Table.module.css';

export interface Column<Row, SortKey extends string = never> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  /** Makes the column sortable. */
  sortKey?: SortKey;
  /** Keeps a short value, such as a date, on one line. */
  isSingleLine?: boolean;
  /** Aligns the cells to the end and hides the header visually. */
  isActions?: boolean;
}

export interface Sort<SortKey extends string> {
  key: SortKey;
  direction: 'ascending' | 'descending';
}

interface Sorting<SortKey extends string> {
  sort: Sort<SortKey>;
  onChange: (sort: Sort<SortKey>) => void;
}

interface Selection<Row> {
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
  getRowLabel: (row: Row) => string;
}

interface TableProps<Row, SortKey extends string> {
  label: string;
  /** The first column names the row. In a narrow container the others are stacked under it. */
  columns: readonly Column<Row, SortKey>[];
  rows: readonly Row[];
  getRowId: (row: Row) => string;
  /** The caller sorts `rows`. */
  sorting?: Sorting<SortKey>;
  selection?: Selection<Row>;
}

const SORT_ICONS = {ascending: IoArrowUp, descending: IoArrowDown, none: IoSwapVertical};

function HeaderCell<Row, SortKey extends string>({
  column: {header, sortKey, isActions},
  sorting,
}: {
  column: Column<Row, SortKey>;
  sorting?: Sorting<SortKey>;
}) {
  if (!sortKey || !sorting) {
    return (
      <th scope="col" className={styles.staticHeader}>
        <span className={clsx(isActions && 'visually-hidden')}>{header}</span>
      </th>
    );
  }
  const direction = sorting.sort.key === sortKey ? sorting.sort.direction : 'none';
  const nextDirection = direction === 'ascending' ? 'descending' : 'ascending';
  const Icon = SORT_ICONS[direction];
  return (
    <th scope="col" aria-sort={direction}>
      <button
        type="button"
        className={styles.sortButton}
        onClick={() => sorting.onChange({key: sortKey, direction: nextDirection})}>
        {header}
        <Icon />
      </button>
    </th>
  );
}

function SelectionCheckbox<Row>({
  label,
  rowIds,
  selection: {selectedIds, onChange},
}: {
  label: string;
  rowIds: string[];
  selection: Selection<Row>;
}) {
  const isChecked = rowIds.length > 0 && rowIds.every(id => selectedIds.includes(id));

  function toggleRows() {
    const otherIds = selectedIds.filter(id => !rowIds.includes(id));
    onChange(isChecked ? otherIds : [...otherIds, ...rowIds]);
  }

  return (
    <label className={styles.checkbox}>
      <input type="checkbox" aria-label={label} checked={isChecked} onChange={toggleRows} />
    </label>
  );
}

export function Table<Row, SortKey extends string = never>({
  label,
  columns,
  rows,
  getRowId,
  sorting,
  selection,
}: TableProps<Row, SortKey>) {
  return (
    <div className={styles.container}>
      <table className={styles.table} aria-label={label}>
        <thead>
          <tr>
            {selection && (
              <th scope="col" className={styles.selectionCell}>
                <SelectionCheckbox
                  label="Select all on this page"
                  rowIds={rows.map(getRowId)}
                  selection={selection}
                />
              </th>
            )}
            {columns.map(column => (
              <HeaderCell key={column.header} column={column} sorting={sorting} />
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(row => (
            <tr key={getRowId(row)}>
              {selection && (
                <td className={styles.selectionCell}>
                  <SelectionCheckbox
                    label={`Select ${selection.getRowLabel(row)}`}
                    rowIds={[getRowId(row)]}
                    selection={selection}
                  />
                </td>
              )}
              {columns.map(({header, isSingleLine, isActions, renderCell}, index) => (
                <td
                  key={header}
                  className={clsx(
                    index === 0 && styles.nameCell,
                    isSingleLine && styles.singleLineCell,
                    isActions && styles.actionsCell,
                  )}
                  data-label={index > 0 && !isActions ? header : undefined}>
                  <div>{renderCell(row)}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
