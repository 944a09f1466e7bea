import {isCavityLayer, MATERIALS, type FabricLayer, type Material} from '@dewmark/domain';

export const HATCH_TILE_SIZE = 12;

interface LayerAppearance {
  fill: string;
  hatchColor: string;
  /** An SVG path that repeats in tiles of `HATCH_TILE_SIZE`. */
  hatchPath: string;
}

export type DrawnLayer = Pick<FabricLayer, 'material' | 'resistance'>;

/** The hatching of a construction drawing. These are material colours, the same in dark mode. */
const APPEARANCES: Record<Material['category'] | 'Cavity', LayerAppearance> = {
  Masonry: {fill: '#d39a7f', hatchColor: '#a9664a', hatchPath: 'M-3 3l6-6M0 12L12 0M9 15l6-6'},
  Finishes: {fill: '#e6dfd3', hatchColor: '#a39885', hatchPath: 'M2 3h1.5M8 9h1.5'},
  Insulation: {fill: '#f5e29c', hatchColor: '#c4a431', hatchPath: 'M0 9l6-6 6 6'},
  Timber: {fill: '#dfbd8a', hatchColor: '#b08749', hatchPath: 'M3 0v12M9 0q2 6 0 12'},
  Roofing: {fill: '#6d7580', hatchColor: '#4a515b', hatchPath: 'M0 6h12'},
  Other: {fill: '#b7c2cc', hatchColor: '#8794a1', hatchPath: 'M0 0l12 12M12 0L0 12'},
  Cavity: {fill: '#eaf4f9', hatchColor: '#b5d0de', hatchPath: 'M6 4v4'},
};

export function getLayerAppearance(layer: DrawnLayer): LayerAppearance {
  const material = Object.values(MATERIALS).find(({name}) => name === layer.material);
  return APPEARANCES[isCavityLayer(layer) ? 'Cavity' : (material?.category ?? 'Other')];
}
