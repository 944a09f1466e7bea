import {createCanvas, type SKRSContext2D} from '@napi-rs/canvas';
import RBush from 'rbush';
import type {LabelCandidate, LabelStyle} from './labelCandidates';
import {COLORS} from './style';
import type {Box, Point} from './tileGrid';

export interface Label extends LabelCandidate, Box {
  width: number;
  height: number;
}

const PADDING_DP = 3;
const HALO_WIDTH_DP = 2.5;
const SHIELD_RADIUS_DP = 3;
const SHIELD_BORDER_WIDTH_DP = 0.6;
const DOT_RADIUS_DP = 1.8;
const MIN_REPEAT_DISTANCE_DP = 220;
/** Inter's capital height as a fraction of the font size. */
const CAP_HEIGHT_RATIO = 0.73;

function formatFont({fontSize, fontFamily}: LabelStyle): string {
  return `${fontSize}px "${fontFamily}"`;
}

function expandBox({minX, minY, maxX, maxY}: Box, margin: number): Box {
  return {minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin};
}

function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

function measureLabel(context: SKRSContext2D, candidate: LabelCandidate): Label {
  const {x, y, text, style, angle, dotOffset = 0} = candidate;
  context.font = formatFont(style);
  const width = context.measureText(text).width + 2 * PADDING_DP;
  const height = style.fontSize + PADDING_DP;
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const halfWidth = (width * cos + height * sin) / 2;
  const halfHeight = (width * sin + height * cos) / 2;
  const box = {
    minX: x - halfWidth,
    minY: y + Math.min(-halfHeight, dotOffset - DOT_RADIUS_DP),
    maxX: x + halfWidth,
    maxY: y + Math.max(halfHeight, dotOffset + DOT_RADIUS_DP),
  };
  return {...candidate, ...box, width, height};
}

/**
 * Selects the candidates that fit inside `extent` without colliding. A whole zoom level is laid
 * out at once, so a label that crosses a tile edge is drawn identically on both tiles.
 */
export function layOutLabels(candidates: LabelCandidate[], extent: Box): RBush<Label> {
  const context = createCanvas(1, 1).getContext('2d');
  const labelIndex = new RBush<Label>();
  for (const candidate of candidates) {
    const label = measureLabel(context, candidate);
    const isRepeated = labelIndex
      .search(expandBox(label, MIN_REPEAT_DISTANCE_DP))
      .some(({text}) => text === label.text);
    const isColliding = labelIndex.collides(expandBox(label, label.style.minGap));
    if (containsBox(extent, label) && !isRepeated && !isColliding) {
      labelIndex.insert(label);
    }
  }
  return labelIndex;
}

function drawShield(context: SKRSContext2D, {width, height}: Label): void {
  context.beginPath();
  context.roundRect(-width / 2, -height / 2, width, height, SHIELD_RADIUS_DP);
  context.fillStyle = COLORS.shield;
  context.fill();
  context.strokeStyle = COLORS.shieldBorder;
  context.lineWidth = SHIELD_BORDER_WIDTH_DP;
  context.stroke();
}

export function drawLabel(context: SKRSContext2D, label: Label, tileOrigin: Point): void {
  const baseline = (label.style.fontSize * CAP_HEIGHT_RATIO) / 2;
  context.save();
  context.translate(label.x - tileOrigin.x, label.y - tileOrigin.y);
  context.rotate(label.angle);
  context.font = formatFont(label.style);
  context.textAlign = 'center';
  if (label.style.hasShield) {
    drawShield(context, label);
  } else {
    context.strokeStyle = COLORS.labelHalo;
    context.lineWidth = HALO_WIDTH_DP;
    context.strokeText(label.text, 0, baseline);
  }
  context.fillStyle = label.style.color;
  context.fillText(label.text, 0, baseline);
  if (label.dotOffset !== undefined) {
    context.beginPath();
    context.arc(0, label.dotOffset, DOT_RADIUS_DP, 0, 2 * Math.PI);
    context.fill();
  }
  context.restore();
}
