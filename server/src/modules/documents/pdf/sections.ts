import type {DescribedField, ResultStatus} from '@dewmark/domain';
import {
  type Block,
  createSpacer,
  indentBlocks,
  joinColumns,
  keepTogether,
  keepWithNext,
  mergeBlocks,
  moveShapes,
} from './blocks';
import {createBadge, createRectangle, createText, measureBadge} from './elements';
import {COLUMN_GAP} from './table';
import {CONTENT_WIDTH, TEXT_STYLES, TONE_COLORS} from './theme';

const GRID_COLUMN_COUNT = 4;
const GRID_COLUMN_PITCH = (CONTENT_WIDTH + COLUMN_GAP) / GRID_COLUMN_COUNT;
export const GRID_COLUMN_WIDTH = GRID_COLUMN_PITCH - COLUMN_GAP;
const PANEL_PADDING = 10;
const PANEL_RADIUS = 7;

export function createHeading(title: string, note: string | null = null): Block[] {
  return keepWithNext([
    createSpacer(20),
    ...createText(title, TEXT_STYLES.heading),
    ...createText(note ?? '', TEXT_STYLES.caption),
    createSpacer(6),
  ]);
}

/** Puts the badge of `status` at the right-hand end of `width`. */
export function createSubheading(
  title: string,
  status: ResultStatus | null = null,
  width = CONTENT_WIDTH,
): Block[] {
  const badgeX = width - (status ? measureBadge(status) : 0);
  return keepWithNext([
    ...joinColumns([
      createText(title, TEXT_STYLES.subheading, badgeX - COLUMN_GAP),
      status ? indentBlocks(createBadge(status), badgeX) : [],
    ]),
    createSpacer(4),
  ]);
}

export function createPanel(
  fill: string,
  width: number,
  createContent: (contentWidth: number) => Block[],
): Block {
  const content = mergeBlocks(createContent(width - 2 * PANEL_PADDING));
  const height = content.height + 2 * PANEL_PADDING;
  const shapes = moveShapes(content.shapes, PANEL_PADDING, PANEL_PADDING);
  return {height, shapes: [createRectangle(width, height, fill, PANEL_RADIUS), ...shapes]};
}

export function createBanner({label, tone}: ResultStatus, detail: string): Block {
  const {color, fill} = TONE_COLORS[tone];
  return createPanel(fill, CONTENT_WIDTH, width => [
    ...createText(label, {...TEXT_STYLES.heading, color}, width),
    ...createText(detail, {...TEXT_STYLES.cell, color}, width),
  ]);
}

/** Arranges `cells`, each `GRID_COLUMN_WIDTH` wide, in rows. */
export function createGrid(cells: Block[][]): Block[] {
  const rowCount = Math.ceil(cells.length / GRID_COLUMN_COUNT);
  const rows = Array.from({length: rowCount}, (_, rowIndex) =>
    cells
      .slice(rowIndex * GRID_COLUMN_COUNT, (rowIndex + 1) * GRID_COLUMN_COUNT)
      .map((cell, index) => indentBlocks(cell, index * GRID_COLUMN_PITCH)),
  );
  return joinWithGap(
    rows.map(row => keepTogether(joinColumns(row))),
    6,
  );
}

/** Stacks the groups that are not empty, `gap` points apart. */
export function joinWithGap(groups: Block[][], gap: number): Block[] {
  return groups
    .filter(group => group.length > 0)
    .flatMap((group, index) => (index === 0 ? group : [createSpacer(gap), ...group]));
}

function createField({label, value}: DescribedField, width: number): Block[] {
  return [
    ...keepWithNext(createText(label, TEXT_STYLES.caption, width)),
    ...createText(value, TEXT_STYLES.cell, width),
  ];
}

/** Shows the short fields in a grid, then each long one at full width. */
export function createFields(fields: DescribedField[]): Block[] {
  const shortFields = fields.filter(field => !field.isLongText);
  const longFields = fields.filter(field => field.isLongText);
  return joinWithGap(
    [
      createGrid(shortFields.map(field => createField(field, GRID_COLUMN_WIDTH))),
      ...longFields.map(field => createField(field, CONTENT_WIDTH)),
    ],
    6,
  );
}
