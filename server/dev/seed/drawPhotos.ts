import type {MarkupShape} from '@dewmark/domain';
import sharp from 'sharp';

const WIDTH_PX = 1024;
const HEIGHT_PX = 768;
const SPOT_COLOURS = ['#1f231c', '#2e3327', '#454733', '#17191a'];

/** An area of mould: its centre, its spread in pixels and its number of spots. */
type Patch = [x: number, y: number, spreadX: number, spreadY: number, spotCount: number];

interface Scene {
  background: string;
  patches: Patch[];
  foreground: string;
}

const SCENES = {
  ceilingCorner: {
    background: `
      <path d="M0 0h1024v90L590 235 0 70z" fill="#efede6"/>
      <path d="M0 70l590 165v533H0z" fill="#ddd5c3"/>
      <path d="M590 235L1024 90v678H590z" fill="#c7bfac"/>`,
    patches: [
      [590, 250, 70, 55, 900],
      [590, 420, 26, 120, 600],
      [440, 205, 80, 24, 350],
      [720, 200, 60, 24, 280],
    ],
    foreground: '',
  },
  windowWall: {
    background: '<rect width="1024" height="768" fill="#d5dad6"/>',
    patches: [
      [350, 500, 70, 50, 750],
      [620, 505, 170, 30, 700],
      [345, 260, 22, 130, 450],
    ],
    foreground: `
      <rect x="380" width="644" height="440" fill="#f3f4f1"/>
      <path d="M420 0h270v400H420zM730 0h294v400H730z" fill="#b9cbd6" stroke="#555b58" stroke-width="4"/>
      <path d="M422 290h266v108H422zM732 270h292v128H732z" fill="#e2eaee" filter="url(#haze)"/>
      <rect x="350" y="440" width="674" height="26" fill="#fbfbf8"/>
      <rect x="356" y="466" width="668" height="10" opacity=".22"/>`,
  },
  skirting: {
    background: `
      <rect width="1024" height="768" fill="#e4dbc8"/>
      <path d="M-20 420q110-120 230-70t220-50 250 30 364 60v260H-20z" fill="#b59a68" fill-opacity=".4"
        stroke="#8f7141" stroke-opacity=".55" stroke-width="9" filter="url(#soft)"/>`,
    patches: [
      [300, 560, 130, 50, 900],
      [660, 580, 150, 32, 600],
      [400, 450, 50, 40, 160],
    ],
    foreground: `
      <path d="M0 610l1024 22v80L0 684z" fill="#f1efe8"/>
      <path d="M0 622l1024 22" stroke="#c9c6bb" stroke-width="4"/>
      <path d="M0 684l1024 28v56H0z" fill="#6d6259"/>`,
  },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

/** Park–Miller generator, so that the pictures are the same on every run. */
function createRandom(): () => number {
  let state = 20_251_027;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function drawStain([x, y, spreadX, spreadY]: Patch): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${spreadX * 1.3}" ry="${spreadY * 1.3}"/>`;
}

function drawSpots([x, y, spreadX, spreadY, spotCount]: Patch, random: () => number): string {
  const sampleOffset = (spread: number) => (random() + random() + random() - 1.5) * 2 * spread;
  return Array.from({length: spotCount}, (_, index) => {
    const colour = SPOT_COLOURS[index % SPOT_COLOURS.length];
    return `<circle cx="${x + sampleOffset(spreadX)}" cy="${y + sampleOffset(spreadY)}"
      r="${0.8 + random() ** 5 * 6}" fill="${colour}" fill-opacity="${0.2 + random() * 0.6}"/>`;
  }).join('');
}

function drawScene({background, patches, foreground}: Scene): Promise<Buffer> {
  const random = createRandom();
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
      <filter id="soft"><feGaussianBlur stdDeviation="5"/></filter>
      <filter id="haze" filterUnits="userSpaceOnUse"><feGaussianBlur stdDeviation="24"/></filter>
      <radialGradient id="vignette" r=".8">
        <stop offset=".4" stop-opacity="0"/><stop offset="1" stop-opacity=".3"/>
      </radialGradient>
      ${background}
      <g fill="#4c4a33" fill-opacity=".42" filter="url(#haze)">${patches.map(drawStain).join('')}</g>
      ${patches.map(patch => drawSpots(patch, random)).join('')}
      ${foreground}
      <rect width="100%" height="100%" fill="url(#vignette)"/>
    </svg>`;
  return sharp(Buffer.from(svg)).blur(0.7).jpeg({quality: 82}).toBuffer();
}

export async function drawPhotos(): Promise<Record<SceneName, Buffer>> {
  const [ceilingCorner, windowWall, skirting] = await Promise.all([
    drawScene(SCENES.ceilingCorner),
    drawScene(SCENES.windowWall),
    drawScene(SCENES.skirting),
  ]);
  return {ceilingCorner, windowWall, skirting};
}

/** Returns an ellipse around the first patch of the scene. */
export function buildMarkup(sceneName: SceneName): MarkupShape[] {
  return SCENES[sceneName].patches.slice(0, 1).map(([x, y, spreadX, spreadY]) => ({
    id: 'mould',
    type: 'ellipse',
    x1: (x - 2 * spreadX) / WIDTH_PX,
    y1: (y - 2 * spreadY) / HEIGHT_PX,
    x2: (x + 2 * spreadX) / WIDTH_PX,
    y2: (y + 2 * spreadY) / HEIGHT_PX,
  }));
}
