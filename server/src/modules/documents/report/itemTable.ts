import {
  type DescribedField,
  type DescribedItem,
  joinLabelParts,
  joinWithAnd,
} from '@dewmark/domain';
import {type Block, createSpacer, keepTogether, keepWithNext, mergeBlocks} from '../pdf/blocks';
import {createBadge, createRule, createText, measureBadge} from '../pdf/elements';
import {convertToPrintableText, measureText} from '../pdf/fonts';
import {type Column, createRow, createTable} from '../pdf/table';
import {COLORS, TEXT_STYLES} from '../pdf/theme';

/** Divided by the number of columns, this caps each one and so leaves room for the titles. */
const COLUMN_WIDTH_BUDGET = 520;
const MIN_COLUMN_WIDTH_CAP = 64;

export type PhotoNumbers = ReadonlyMap<string, number>;

export interface TableOptions {
  titleLabel: string;
  /** The label of the status column, which replaces any field with the same label. */
  statusLabel?: string;
  /** An item with no parent is a heading for the items that follow it. */
  isGrouped?: boolean;
}

/** Returns, for example, "Photos 2 and 3", or an empty string. */
export function formatPhotoReferences({photoIds}: DescribedItem, numbers: PhotoNumbers): string {
  const references = photoIds.flatMap(id => numbers.get(id) ?? []).map(String);
  if (references.length === 0) {
    return '';
  }
  return `${references.length === 1 ? 'Photo' : 'Photos'} ${joinWithAnd(references)}`;
}

function formatField({label, value}: DescribedField): string {
  return `${label}: ${value}`;
}

function getValue({fields}: DescribedItem, label: string): string {
  return fields.find(field => field.label === label)?.value ?? '–';
}

/** An item omits its empty fields, so the fullest item gives the order. */
function listFieldLabels(items: DescribedItem[]): string[] {
  const labelLists = items
    .map(item => item.fields.filter(field => !field.isLongText).map(field => field.label))
    .sort((first, second) => second.length - first.length);
  return [...new Set(labelLists.flat())];
}

function fitColumn(label: string, cellWidths: number[], maxWidth: number): number {
  const wordWidths = label.split(' ').map(word => measureText(word, TEXT_STYLES.columnLabel));
  return Math.ceil(Math.min(Math.max(...wordWidths, ...cellWidths), maxWidth));
}

function createValueColumns(items: DescribedItem[], statusLabel: string): Column<DescribedItem>[] {
  const labels = listFieldLabels(items).filter(label => label !== statusLabel);
  const maxWidth = Math.max(COLUMN_WIDTH_BUDGET / (labels.length + 1), MIN_COLUMN_WIDTH_CAP);
  const fieldColumns = labels.map((label): Column<DescribedItem> => {
    const values = items.map(item => convertToPrintableText(getValue(item, label)));
    const cellWidths = values.map(value => measureText(value, TEXT_STYLES.cell));
    return {
      label,
      width: fitColumn(label, cellWidths, maxWidth),
      createCell: (item, width) => createText(getValue(item, label), TEXT_STYLES.cell, width),
    };
  });
  const badgeWidths = items.flatMap(({status}) => (status ? measureBadge(status) : []));
  const statusColumn: Column<DescribedItem> = {
    label: statusLabel,
    width: fitColumn(statusLabel, badgeWidths, maxWidth),
    createCell: ({status}, width) => (status ? createBadge(status, width) : []),
  };
  return badgeWidths.length > 0 ? [...fieldColumns, statusColumn] : fieldColumns;
}

function createNotes({fields}: DescribedItem): Block[] {
  return fields
    .filter(field => field.isLongText)
    .flatMap(({value, isGenerated}) =>
      createText(value, isGenerated ? TEXT_STYLES.caption : TEXT_STYLES.cell),
    );
}

function createGroupRow({title, fields}: DescribedItem, hasChildren: boolean): Block[] {
  const blocks = [
    createSpacer(9),
    ...createText(title ?? '', {...TEXT_STYLES.subheading, color: COLORS.brand}),
    ...createText(joinLabelParts(...fields.map(formatField)), TEXT_STYLES.cell),
    mergeBlocks([createSpacer(5), createRule()]),
  ];
  return hasChildren ? keepWithNext(blocks) : keepTogether(blocks);
}

/** Gives each short field a column, and prints long fields below their row. */
export function createItemTable(
  items: DescribedItem[],
  {titleLabel, statusLabel = 'Result', isGrouped = false}: TableOptions,
  photoNumbers: PhotoNumbers = new Map(),
): Block[] {
  const isRow = (item?: DescribedItem) => !isGrouped || Boolean(item?.parentTitle);
  const titleColumn: Column<DescribedItem> = {
    label: titleLabel,
    width: null,
    createCell: (item, width) => [
      ...createText(item.title ?? '', TEXT_STYLES.cellTitle, width),
      ...createText(isGrouped ? '' : (item.parentTitle ?? ''), TEXT_STYLES.cell, width),
      ...createText(formatPhotoReferences(item, photoNumbers), TEXT_STYLES.caption, width),
    ],
  };
  const columns = [titleColumn, ...createValueColumns(items.filter(isRow), statusLabel)];
  const rows = items.flatMap((item, index) =>
    isRow(item)
      ? createRow(columns, item, createNotes(item))
      : createGroupRow(item, isRow(items[index + 1])),
  );
  return createTable(columns, rows);
}
