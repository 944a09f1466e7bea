import {
  type Block,
  createSpacer,
  indentBlocks,
  joinColumns,
  keepTogether,
  keepWithNext,
  mergeBlocks,
} from './blocks';
import {createRule, createText} from './elements';
import {COLORS, CONTENT_WIDTH, TEXT_STYLES} from './theme';

export const COLUMN_GAP = 10;
const ROW_PADDING = 5;

export interface Column<Row> {
  label: string;
  /** Null for the one column that takes the remaining width. */
  width: number | null;
  createCell: (row: Row, width: number) => Block[];
}

function joinCells<Row>(
  columns: Column<Row>[],
  createCell: (column: Column<Row>, width: number) => Block[],
): Block[] {
  const fixedWidth = columns.reduce((sum, {width}) => sum + (width ? width + COLUMN_GAP : 0), 0);
  const cells: Block[][] = [];
  let x = 0;
  for (const column of columns) {
    const width = column.width ?? CONTENT_WIDTH - fixedWidth;
    cells.push(indentBlocks(createCell(column, width), x));
    x += width + COLUMN_GAP;
  }
  return joinColumns(cells);
}

/** `notes` span the table below the cells. */
export function createRow<Row>(columns: Column<Row>[], row: Row, notes: Block[] = []): Block[] {
  const padding = createSpacer(ROW_PADDING);
  const cells = joinCells(columns, (column, width) => column.createCell(row, width));
  return [
    ...keepWithNext([padding]),
    ...keepTogether([...cells, ...notes, mergeBlocks([padding, createRule()])]),
  ];
}

/** Puts the column labels above `rows`, and again on each page to which the rows continue. */
export function createTable<Row>(columns: Column<Row>[], rows: Block[]): Block[] {
  const header = mergeBlocks([
    ...joinCells(columns, ({label}, width) => createText(label, TEXT_STYLES.columnLabel, width)),
    createSpacer(ROW_PADDING),
    createRule(CONTENT_WIDTH, COLORS.secondaryText),
  ]);
  return [...keepWithNext([header]), ...rows.map(block => ({...block, repeatedHeader: header}))];
}
