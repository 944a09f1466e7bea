import type {MarkupShape, Photo} from '@dewmark/domain';
import {clamp, type Point, type Size} from './geometry';

export type PhotoAnnotation = Pick<Photo, 'caption' | 'markup'>;

type ShapeCoordinates = Pick<MarkupShape, 'x1' | 'y1' | 'x2' | 'y2'>;

const ARROWHEAD_ANGLE = Math.PI / 6;
/** These three are fractions of the image. */
const ARROWHEAD_LENGTH = 0.06;
const MIN_DRAG_DISTANCE = 0.02;
const TAPPED_SHAPE_RADIUS = 0.12;

function clampFraction(value: number): number {
  return clamp(Number(value.toFixed(4)), 0, 1);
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

function createArrowPath(from: Point, to: Point, headLength: number): string {
  const angle = Math.atan2(from.y - to.y, from.x - to.x);
  const [left, right] = [angle - ARROWHEAD_ANGLE, angle + ARROWHEAD_ANGLE].map(
    side => `${to.x + headLength * Math.cos(side)} ${to.y + headLength * Math.sin(side)}`,
  );
  return `M${from.x} ${from.y} L${to.x} ${to.y} M${left} L${to.x} ${to.y} L${right}`;
}

function createEllipsePath(from: Point, to: Point): string {
  const centerY = (from.y + to.y) / 2;
  const halfArc = `A${Math.abs(to.x - from.x) / 2} ${Math.abs(to.y - from.y) / 2} 0 0 0`;
  return `M${from.x} ${centerY} ${halfArc} ${to.x} ${centerY} ${halfArc} ${from.x} ${centerY} Z`;
}

/** Returns the SVG path of `shape` on an image of `size`. */
export function createShapePath(shape: MarkupShape, {width, height}: Size): string {
  const from = {x: shape.x1 * width, y: shape.y1 * height};
  const to = {x: shape.x2 * width, y: shape.y2 * height};
  return shape.type === 'arrow'
    ? createArrowPath(from, to, ARROWHEAD_LENGTH * Math.min(width, height))
    : createEllipsePath(from, to);
}
