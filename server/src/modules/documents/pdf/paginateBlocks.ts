import {type Block, sumHeights} from './blocks';

/** Keeping a group that is taller than this fraction of a page whole would leave a large gap. */
const MAX_GROUP_FRACTION = 0.55;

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

/** Returns `group` under the header of its table, or otherwise without its leading spacers. */
function startPage(group: Block[]): Block[] {
  const header = group[0]?.repeatedHeader;
  if (header) {
    return [header, ...group];
  }
  const contentIndex = group.findIndex(block => block.shapes.length > 0);
  return contentIndex === -1 ? [] : group.slice(contentIndex);
}

/** Distributes `blocks` over pages that each hold `pageHeight` points. */
export function paginateBlocks(blocks: Block[], pageHeight: number): Block[][] {
  const groups = groupKeptBlocks(blocks).flatMap(group =>
    sumHeights(group) > pageHeight * MAX_GROUP_FRACTION ? group.map(block => [block]) : [group],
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
