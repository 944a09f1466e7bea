import type {DescribedField, DescribedItem, Photo} from '@dewmark/domain';
import {
  type Block,
  createSpacer,
  indentBlocks,
  joinColumns,
  keepTogether,
  mergeBlocks,
  type Shape,
  sumHeights,
} from '../pdf/blocks';
import {createText} from '../pdf/elements';
import {createSubheading, joinWithGap} from '../pdf/sections';
import {CONTENT_WIDTH, TEXT_STYLES} from '../pdf/theme';
import type {ReadPhoto} from '../source';
import {drawPhoto, FRAME_HEIGHT, FRAME_WIDTH} from './drawPhoto';

/** Shared equally by a report's photos, so that the file stays under 20 MB. */
const PHOTO_BYTE_BUDGET = 17_000_000;
const DETAILS_X = FRAME_WIDTH + 14;
const DETAILS_WIDTH = CONTENT_WIDTH - DETAILS_X;
const LABEL_WIDTH = 76;
const LABEL_STYLE = {...TEXT_STYLES.caption, lineHeight: 11.5};
const VALUE_STYLE = {...LABEL_STYLE, color: TEXT_STYLES.cell.color};

function createDetailRow({label, value}: DescribedField): Block[] {
  return joinColumns([
    createText(label, LABEL_STYLE, LABEL_WIDTH),
    indentBlocks(createText(value, VALUE_STYLE, DETAILS_WIDTH - LABEL_WIDTH), LABEL_WIDTH),
  ]);
}

function createDetails(item: DescribedItem, caption: string): Block[] {
  const blocks = [
    ...createSubheading(item.title ?? '', item.status, DETAILS_WIDTH),
    ...createText(item.parentTitle ?? '', TEXT_STYLES.cellTitle, DETAILS_WIDTH),
    ...createText(caption, TEXT_STYLES.cell, DETAILS_WIDTH),
    createSpacer(4),
    ...item.fields.filter(field => field.label !== 'Caption').flatMap(createDetailRow),
  ];
  return indentBlocks(blocks, DETAILS_X);
}

/** The details beside the frame form one block with it. Any further lines can break across pages. */
function createPhotoRow(frame: Shape, details: Block[]): Block[] {
  const besideCount =
    details.findLastIndex((_, index) => sumHeights(details.slice(0, index)) < FRAME_HEIGHT) + 1;
  const {height, shapes} = mergeBlocks(details.slice(0, besideCount));
  return keepTogether([
    {height: Math.max(height, FRAME_HEIGHT), shapes: [frame, ...shapes]},
    ...details.slice(besideCount),
  ]);
}

/** `items` describe `photos`. A photo is read only when its page is drawn. */
export function createPhotoSchedule(
  items: DescribedItem[],
  photos: Photo[],
  readPhoto: ReadPhoto,
): Block[] {
  const maxByteCount = PHOTO_BYTE_BUDGET / photos.length;
  const rows = photos.map(photo => {
    const item = items.find(({key}) => key === photo.id);
    const draw: Shape['draw'] = async pdf =>
      drawPhoto(pdf, await readPhoto(photo), photo.markup, maxByteCount);
    return createPhotoRow({x: 0, y: 0, draw}, item ? createDetails(item, photo.caption) : []);
  });
  return joinWithGap(rows, 14);
}
