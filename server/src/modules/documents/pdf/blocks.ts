/** Content up to this height moves to the next page whole. */
const MAX_UNBROKEN_HEIGHT = 100;
/** The fewest lines of taller content on either side of a page break. */
const MIN_LINE_COUNT = 3;

/** `draw` paints at the origin, which the renderer has moved to `x` and `y` within the block. */
export interface Shape {
  x: number;
  y: number;
  draw: (pdf: PDFKit.PDFDocument) => unknown;
}

/** A horizontal strip that a page break never divides, such as one line of text. */
export interface Block {
  height: number;
  shapes: Shape[];
  isKeptWithNext?: boolean;
  /** Drawn first when this block starts a page. */
  repeatedHeader?: Block;
}

export function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

export function createSpacer(height: number): Block {
  return {height, shapes: []};
}

export function moveShapes(shapes: Shape[], x: number, y: number): Shape[] {
  return shapes.map(shape => ({...shape, x: shape.x + x, y: shape.y + y}));
}

export function indentBlocks(blocks: Block[], x: number): Block[] {
  return blocks.map(block => ({...block, shapes: moveShapes(block.shapes, x, 0)}));
}

/** Stacks `blocks` into one. Only for content that cannot exceed the height of a page. */
export function mergeBlocks(blocks: Block[]): Block {
  const merged = createSpacer(0);
  for (const {shapes, height} of blocks) {
    merged.shapes.push(...moveShapes(shapes, 0, merged.height));
    merged.height += height;
  }
  return merged;
}

/** Joins the blocks at each index of `columns`, which are already indented, into one block. */
export function joinColumns(columns: Block[][]): Block[] {
  const lineCount = Math.max(...columns.map(column => column.length));
  return Array.from({length: lineCount}, (_, index) => {
    const cells = columns.flatMap(column => column[index] ?? []);
    return {
      height: Math.max(...cells.map(cell => cell.height)),
      shapes: cells.flatMap(cell => cell.shapes),
    };
  });
}

/** Keeps `blocks` on the page of the block that follows them. */
export function keepWithNext(blocks: Block[]): Block[] {
  return blocks.map(block => ({...block, isKeptWithNext: true}));
}

/** Forbids a page break within short content, and near either end of tall content. */
export function keepTogether(blocks: Block[]): Block[] {
  const isTall = sumHeights(blocks) > MAX_UNBROKEN_HEIGHT;
  return blocks.map((block, index) => {
    const followingCount = blocks.length - index - 1;
    const canBreak = isTall && Math.min(index + 1, followingCount) >= MIN_LINE_COUNT;
    return {...block, isKeptWithNext: block.isKeptWithNext || (followingCount > 0 && !canBreak)};
  });
}
