import type {MarkupShape, Photo} from '@dewmark/domain';
import {clampNumber, type Point} from '../../shared/utils/geometry';

export type PhotoAnnotation = Pick<Photo, 'caption' | 'markup'>;

type ShapeCoordinates = Pick<MarkupShape, 'x1' | 'y1' | 'x2' | 'y2'>;

/** Both are fractions of the image. */
const MIN_DRAG_DISTANCE = 0.02;
const TAPPED_SHAPE_RADIUS = 0.12;

function clampFraction(value: number): number {
  return clampNumber(Number(value.toFixed(4)), 0, 1);
}

export function createCoordinates(from: Point, to: Point): ShapeCoordinates {
  return {
    x1: clampFraction(from.x),
    y1: clampFraction(from.y),
    x2: clampFraction(to.x),
    y2: clampFraction(to.y),
  };
}

/** Gives a shape that was tapped rather than dragged a default size, aimed at the tapped point. */
export function expandTappedShape(shape: MarkupShape): MarkupShape {
  const {x1, y1, x2: x, y2: y} = shape;
  if (Math.hypot(x - x1, y - y1) >= MIN_DRAG_DISTANCE) {
    return shape;
  }
  // The offset points to the centre of the image, where there is always room for the shape.
  const offsetX = x < 0.5 ? TAPPED_SHAPE_RADIUS : -TAPPED_SHAPE_RADIUS;
  const offsetY = y < 0.5 ? TAPPED_SHAPE_RADIUS : -TAPPED_SHAPE_RADIUS;
  const from = {x: x + offsetX, y: y + offsetY};
  const to = shape.type === 'arrow' ? {x, y} : {x: x - offsetX, y: y - offsetY};
  return {...shape, ...createCoordinates(from, to)};
}
