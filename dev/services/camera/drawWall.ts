import {createRandom, type Random} from './random';

export const PHOTO_WIDTH_PX = 1280;
export const PHOTO_HEIGHT_PX = 960;

const COLONIES_PER_EDGE = 60;
const SPOTS_PER_COLONY = 70;
const STAIN_COUNT = 4;
const STAIN_VERTEX_COUNT = 120;
const GRAIN_COUNT = 6000;

interface Point {
  x: number;
  y: number;
}

interface Scene {
  context: CanvasRenderingContext2D;
  random: Random;
  /** Where the two walls and the ceiling meet. */
  corner: Point;
}

function tracePolygon(context: CanvasRenderingContext2D, points: readonly Point[]): void {
  context.beginPath();
  points.forEach(({x, y}) => context.lineTo(x, y));
  context.closePath();
}

function drawSurface(
  {context, corner}: Scene,
  outline: readonly Point[],
  hue: number,
  lightness: number,
): void {
  const gradient = context.createRadialGradient(corner.x, corner.y, 0, corner.x, corner.y, 750);
  gradient.addColorStop(0, `hsl(${hue} 13% ${lightness - 13}%)`);
  gradient.addColorStop(1, `hsl(${hue} 20% ${lightness}%)`);
  context.fillStyle = gradient;
  tracePolygon(context, [corner, ...outline]);
  context.fill();
}

function drawPlasterGrain({context, random}: Scene): void {
  for (const colour of ['rgb(255 255 255 / 7%)', 'rgb(60 50 30 / 4%)']) {
    context.fillStyle = colour;
    for (let index = 0; index < GRAIN_COUNT; index++) {
      const x = random.getUniform(0, PHOTO_WIDTH_PX);
      const y = random.getUniform(0, PHOTO_HEIGHT_PX);
      context.fillRect(x, y, random.getUniform(1, 3), random.getUniform(2, 6));
    }
  }
}

/** Draws a damp patch around the corner, with the tide mark that it leaves as it dries. */
function drawStain({context, random, corner}: Scene): void {
  const radius = random.getUniform(170, 430);
  const waves = [2, 3, 5, 8, 13, 23].map(frequency => ({
    frequency,
    phase: random.getUniform(0, 2 * Math.PI),
  }));
  const outline = Array.from({length: STAIN_VERTEX_COUNT}, (_, index) => {
    const angle = (index / STAIN_VERTEX_COUNT) * 2 * Math.PI;
    const scale = waves.reduce(
      (sum, {frequency, phase}) => sum + (0.24 * Math.sin(angle * frequency + phase)) / frequency,
      1,
    );
    // The ceiling is seen at a shallow angle, so the half above the corner is foreshortened.
    const verticalScale = angle > Math.PI ? 0.5 : 1.1;
    return {
      x: corner.x + Math.cos(angle) * radius * scale,
      y: corner.y + Math.sin(angle) * radius * scale * verticalScale,
    };
  });

  tracePolygon(context, outline);
  context.fillStyle = 'rgb(140 110 50 / 6%)';
  context.fill();
  context.strokeStyle = 'rgb(120 85 35 / 4%)';
  for (const lineWidth of [14, 7, 3]) {
    context.lineWidth = lineWidth;
    context.stroke();
  }
}

function drawColony({context, random}: Scene, {x, y}: Point, radius: number): void {
  const haloRadius = radius * 2.6;
  const halo = context.createRadialGradient(x, y, 0, x, y, haloRadius);
  halo.addColorStop(0, 'rgb(42 48 34 / 12%)');
  halo.addColorStop(1, 'rgb(42 48 34 / 0%)');
  context.fillStyle = halo;
  context.fillRect(x - haloRadius, y - haloRadius, haloRadius * 2, haloRadius * 2);

  context.fillStyle = `hsl(${random.getUniform(45, 110)} 16% 11%)`;
  for (let index = 0; index < SPOTS_PER_COLONY; index++) {
    const spotRadius = 0.7 + random.getUniform(0, 1) ** 5 * 3.2;
    context.globalAlpha = random.getUniform(0.1, 0.6);
    context.beginPath();
    context.arc(
      x + random.getNormal(radius),
      y + random.getNormal(radius),
      spotRadius,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
  context.globalAlpha = 1;
}

/** Mould follows the cold junction from the corner to `end`, and thins with distance. */
function drawMould(scene: Scene, end: Point): void {
  const {random, corner} = scene;
  const extent = random.getUniform(0.6, 1);
  for (let index = 0; index < COLONIES_PER_EDGE; index++) {
    const fraction = random.getUniform(0, 1) ** 1.6 * extent;
    const spread = random.getUniform(4, 100) * (1 - fraction);
    const centre = {
      x: corner.x + (end.x - corner.x) * fraction + random.getNormal(spread),
      y: corner.y + (end.y - corner.y) * fraction + random.getNormal(spread) + spread / 2,
    };
    drawColony(scene, centre, random.getUniform(7, 34));
  }
}

function drawLighting({context}: Scene, isTorchOn: boolean): void {
  const x = PHOTO_WIDTH_PX / 2;
  const y = PHOTO_HEIGHT_PX / 2;
  const gradient = context.createRadialGradient(x, y, 150, x, y, 850);
  gradient.addColorStop(0, isTorchOn ? 'rgb(255 252 240 / 22%)' : 'rgb(20 18 14 / 2%)');
  gradient.addColorStop(1, 'rgb(20 18 14 / 30%)');
  context.fillStyle = gradient;
  context.fillRect(0, 0, PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX);
}

/** Draws the damp, mould-stained top corner of a room. `seed` decides the layout and the colours. */
export function drawWall(
  context: CanvasRenderingContext2D,
  {seed, isTorchOn}: {seed: number; isTorchOn: boolean},
): void {
  const random = createRandom(seed);
  const corner = {x: random.getUniform(520, 760), y: random.getUniform(280, 400)};
  const leftEnd = {x: 0, y: random.getUniform(60, 200)};
  const rightEnd = {x: PHOTO_WIDTH_PX, y: random.getUniform(60, 200)};
  const bottomEnd = {x: corner.x + random.getNormal(14), y: PHOTO_HEIGHT_PX};
  const hue = random.getUniform(28, 48);
  const scene = {context, random, corner};

  context.fillStyle = 'rgb(90 85 75)';
  context.fillRect(0, 0, PHOTO_WIDTH_PX, PHOTO_HEIGHT_PX);
  drawSurface(scene, [leftEnd, {x: 0, y: 0}, {x: PHOTO_WIDTH_PX, y: 0}, rightEnd], hue, 93);
  drawSurface(scene, [leftEnd, {x: 0, y: PHOTO_HEIGHT_PX}, bottomEnd], hue, 86);
  drawSurface(scene, [rightEnd, {x: PHOTO_WIDTH_PX, y: PHOTO_HEIGHT_PX}, bottomEnd], hue, 78);
  drawPlasterGrain(scene);
  for (let index = 0; index < STAIN_COUNT; index++) {
    drawStain(scene);
  }
  [leftEnd, rightEnd, bottomEnd].forEach(end => drawMould(scene, end));
  drawLighting(scene, isTorchOn);
}
