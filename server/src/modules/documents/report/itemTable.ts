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

/** Divided by the number of value columns, these bound each one. The titles take the rest. */
const MIN_TOTAL_WIDTH = 220;
const MAX_TOTAL_WIDTH = 500;
/** Fits the longest word of any status. */
const WRAPPED_BADGE_WIDTH = 62;

export type PhotoNumbers = ReadonlyMap<string, number>;

export interface TableOptions {
  titleLabel: string;
  statusLabel?: string;
  /** Fields that the report shows elsewhere. */
  omittedLabels?: string[];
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

function fitColumn(
  label: string,
  cellWidths: number[],
  minWidth: number,
  maxWidth: number,
): number {
  const wordWidths = label.split(' ').map(word => measureText(word, TEXT_STYLES.columnLabel));
  return Math.ceil(Math.min(Math.max(minWidth, ...wordWidths, ...cellWidths), maxWidth));
}

function createValueColumns(
  items: DescribedItem[],
  {statusLabel = 'Result', omittedLabels = []}: TableOptions,
): Column<DescribedItem>[] {
  const labels = listFieldLabels(items).filter(label => !omittedLabels.includes(label));
  const minWidth = MIN_TOTAL_WIDTH / (labels.length + 1);
  const maxWidth = MAX_TOTAL_WIDTH / (labels.length + 1);
  const fieldColumns = labels.map((label): Column<DescribedItem> => {
    const values = items.map(item => convertToPrintableText(getValue(item, label)));
    const cellWidths = values.map(value => measureText(value, TEXT_STYLES.cell));
    return {
      label,
      width: fitColumn(label, cellWidths, minWidth, maxWidth),
      createCell: (item, width) => createText(getValue(item, label), TEXT_STYLES.cell, width),
    };
  });
  const badgeWidths = items.flatMap(({status}) => (status ? measureBadge(status) : []));
  const statusColumn: Column<DescribedItem> = {
    label: statusLabel,
    width: fitColumn(statusLabel, badgeWidths, minWidth, Math.max(maxWidth, WRAPPED_BADGE_WIDTH)),
    createCell: ({status}, width) => (status ? createBadge(status, width) : []),
  };
  return badgeWidths.length > 0 ? [...fieldColumns, statusColumn] : fieldColumns;
}

function createNotes({fields}: DescribedItem): Block[] {
  return fields
    .filter(field => field.isLongText)
    .flatMap(({value, isGenerated}) => [
      createSpacer(2),
      ...createText(value, isGenerated ? TEXT_STYLES.caption : TEXT_STYLES.cell),
    ]);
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
  options: TableOptions,
  photoNumbers: PhotoNumbers = new Map(),
): Block[] {
  const {titleLabel, isGrouped = false} = options;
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
  const columns = [titleColumn, ...createValueColumns(items.filter(isRow), options)];
  const rows = items.flatMap((item, index) =>
    isRow(item)
      ? createRow(columns, item, createNotes(item))
      : createGroupRow(item, isRow(items[index + 1])),
  );
  return createTable(columns, rows);
}
