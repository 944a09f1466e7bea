import {clampNumber, type GestureStep, type Point, type Size} from '../../shared/utils/geometry';

export const MAX_ZOOM_SCALE = 5;

/** `x` and `y` are the offset in dp of the image's centre from the container's centre. */
export interface Zoom extends Point {
  scale: number;
}

export const INITIAL_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

/** Scales the image and moves what was under `from` to `to`, without exposing a gap at an edge. */
export function applyZoomStep(
  zoom: Zoom,
  {from, to, scale: scaleFactor}: GestureStep,
  {image, container}: {image: Size; container: Size},
): Zoom {
  const scale = clampNumber(zoom.scale * scaleFactor, 1, MAX_ZOOM_SCALE);
  const appliedFactor = scale / zoom.scale;
  const maxX = Math.max(0, (image.width * scale - container.width) / 2);
  const maxY = Math.max(0, (image.height * scale - container.height) / 2);
  return {
    scale,
    x: clampNumber(to.x - (from.x - zoom.x) * appliedFactor, -maxX, maxX),
    y: clampNumber(to.y - (from.y - zoom.y) * appliedFactor, -maxY, maxY),
  };
}
