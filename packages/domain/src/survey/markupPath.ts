import type {MarkupShape} from './photo';

interface Point {
  x: number;
  y: number;
}

const ARROWHEAD_ANGLE = Math.PI / 6;
/** A fraction of the image's shorter side. */
const ARROWHEAD_LENGTH = 0.06;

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
export function createShapePath(
  shape: MarkupShape,
  {width, height}: {width: number; height: number},
): string {
  const from = {x: shape.x1 * width, y: shape.y1 * height};
  const to = {x: shape.x2 * width, y: shape.y2 * height};
  return shape.type === 'arrow'
    ? createArrowPath(from, to, ARROWHEAD_LENGTH * Math.min(width, height))
    : createEllipsePath(from, to);
}
