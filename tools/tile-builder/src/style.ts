import {fileURLToPath} from 'node:url';
import {GlobalFonts} from '@napi-rs/canvas';
import type {GeoJsonProperties} from 'geojson';

export const COLORS = {
  sea: '#c3dde8',
  coast: '#afd0df',
  river: '#b4d5e4',
  land: '#eef1e8',
  foreignLand: '#f4f4f1',
  urbanArea: '#e9eae1',
  builtUp: '#e3e1d9',
  park: '#dbe8d0',
  building: '#d6d3c9',
  railway: '#d2d4cc',
  cityText: '#374151',
  townText: '#5b6472',
  labelHalo: '#f4f6f0',
  shield: '#ffffff',
  shieldBorder: '#c5cad0',
};

export function registerFonts(): void {
  for (const family of ['Inter-Regular', 'Inter-Medium', 'Inter-SemiBold']) {
    const fontPath = fileURLToPath(
      new URL(`../../../src/assets/fonts/${family}.ttf`, import.meta.url),
    );
    if (!GlobalFonts.registerFromPath(fontPath, family)) {
      throw new Error(`Cannot load the font ${fontPath}`);
    }
  }
}

export interface RoadStyle {
  minZoom: number;
  minShieldZoom: number;
  /** Width in dp at zoom 10. */
  width: number;
  color: string;
  casingColor: string;
}

const STREET: RoadStyle = {
  minZoom: 12,
  minShieldZoom: 15,
  width: 0.8,
  color: '#ffffff',
  casingColor: '#d5d6cc',
};
const SECONDARY: RoadStyle = {...STREET, minZoom: 10, minShieldZoom: 12, width: 1.3};
const PRIMARY: RoadStyle = {...STREET, minZoom: 8, minShieldZoom: 10, width: 2.1};
const TRUNK: RoadStyle = {...STREET, minZoom: 7, minShieldZoom: 9, width: 2.6};
const MOTORWAY: RoadStyle = {
  minZoom: 6,
  minShieldZoom: 8,
  width: 2.8,
  color: '#f8e9c0',
  casingColor: '#dfcfa3',
};

/** In drawing order. */
export const ROAD_STYLES = [STREET, SECONDARY, PRIMARY, TRUNK, MOTORWAY];

const ROAD_STYLE_BY_CLASS = new Map([
  ['motorway', MOTORWAY],
  ['trunk', TRUNK],
  ['primary', PRIMARY],
  ['a_road', PRIMARY],
  ['secondary', SECONDARY],
  ['b_road', SECONDARY],
]);

export function getRoadStyle(properties: GeoJsonProperties | undefined): RoadStyle {
  const roadClass = String(properties?.highway ?? properties?.class);
  return ROAD_STYLE_BY_CLASS.get(roadClass.toLowerCase().replace(' ', '_')) ?? STREET;
}

const REFERENCE_ZOOM = 10;
const LINE_GROWTH_PER_ZOOM = 1.33;

/** Scales a line width in dp at zoom 10 to `zoom`. */
export function scaleLineWidth(width: number, zoom: number): number {
  return width * LINE_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM);
}
