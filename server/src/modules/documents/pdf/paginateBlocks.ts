import {type Block, sumHeights} from './blocks';

function groupKeptBlocks(blocks: Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group?.at(-1)?.isKeptWithNext) {
      group.push(block);
    } else {
      groups.push([block]);
    }
  }
  return groups;
}

/** Returns `group` without its leading spacers, under the header of its table if it has one. */
function startPage(group: Block[]): Block[] {
  const firstBlock = group.find(block => block.shapes.length > 0);
  if (!firstBlock) {
    return [];
  }
  const blocks = group.slice(group.indexOf(firstBlock));
  return firstBlock.repeatedHeader ? [firstBlock.repeatedHeader, ...blocks] : blocks;
}

/** Distributes `blocks` over pages that each hold `pageHeight` points. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Block[][] {
  // Keeping a taller group whole would leave a page more than half empty, or overflow the next.
  const groups = groupKeptBlocks(blocks).flatMap(group =>
    sumHeights(group) > pageHeight / 2 ? group.map(block => [block]) : [group],
  );
  const pages: Block[][] = [];
  let page: Block[] = [];
  for (const group of groups) {
    if (page.length > 0 && sumHeights(page) + sumHeights(group) <= pageHeight) {
      page.push(...group);
    } else {
      page = startPage(group);
      pages.push(page);
    }
  }
  return pages.filter(({length}) => length > 0);
}
