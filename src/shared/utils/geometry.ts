/** Width and height in dp. */
export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** One movement of a drag or pinch. Points are offsets in dp from the centre of the view. */
export interface GestureStep {
  from: Point;
  to: Point;
  scale: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the largest size of `aspectRatio` (width ÷ height) that fits in `container`. */
export function fitSize(container: Size, aspectRatio: number): Size {
  const width = Math.min(container.width, container.height * aspectRatio);
  return {width, height: width / aspectRatio};
}
