export interface Material {
  name: string;
  category: 'Masonry' | 'Finishes' | 'Insulation' | 'Timber' | 'Roofing' | 'Other';
  /** Thermal conductivity in W/mK. */
  lambda: number;
  /** A common size, offered as the starting value. */
  thicknessMm: number;
}

function defineMaterial(
  category: Material['category'],
  name: string,
  lambda: number,
  thicknessMm: number,
): Material {
  return {name, category, lambda, thicknessMm};
}

/** docs/calculations.md gives the source of each conductivity. */
export const MATERIALS = {
  outerBrick: defineMaterial('Masonry', 'Brick, outer leaf', 0.77, 105),
  innerBrick: defineMaterial('Masonry', 'Brick, inner leaf', 0.56, 105),
  denseBlock: defineMaterial('Masonry', 'Dense concrete block', 1.33, 100),
  mediumBlock: defineMaterial('Masonry', 'Medium blockwork', 0.51, 100),
  lightBlock: defineMaterial('Masonry', 'Light blockwork', 0.38, 100),
  aeratedConcrete: defineMaterial('Masonry', 'Aerated concrete', 0.16, 100),
  reinforcedConcrete: defineMaterial('Masonry', 'Reinforced concrete', 2.3, 150),
  concrete1800: defineMaterial('Masonry', 'Concrete, 1,800 kg/m³', 1.15, 150),
  concrete2000: defineMaterial('Masonry', 'Concrete, 2,000 kg/m³', 1.35, 150),
  concrete2400: defineMaterial('Masonry', 'Concrete, 2,400 kg/m³', 2, 150),
  sandstone: defineMaterial('Masonry', 'Sandstone or limestone', 2.3, 500),
  granite: defineMaterial('Masonry', 'Granite', 3.5, 500),
  densePlaster: defineMaterial('Finishes', 'Dense plaster', 0.57, 13),
  lightweightPlaster: defineMaterial('Finishes', 'Lightweight plaster', 0.18, 13),
  limePlaster: defineMaterial('Finishes', 'Lime plaster', 0.8, 20),
  plasterboard: defineMaterial('Finishes', 'Plasterboard, standard', 0.21, 12.5),
  densePlasterboard: defineMaterial('Finishes', 'Plasterboard, high density', 0.25, 15),
  plasterDabs: defineMaterial('Finishes', 'Plaster dabs', 0.43, 15),
  render: defineMaterial('Finishes', 'External render', 1, 19),
  screed: defineMaterial('Finishes', 'Concrete screed', 1.15, 50),
  feltUnderlay: defineMaterial('Finishes', 'Felt underlay', 0.05, 8),
  mineralWool: defineMaterial('Insulation', 'Mineral wool', 0.04, 100),
  pirBoard: defineMaterial('Insulation', 'PIR board', 0.023, 50),
  epsBoard: defineMaterial('Insulation', 'EPS board', 0.038, 90),
  woodFibreBoard: defineMaterial('Insulation', 'Wood fibre board', 0.04, 60),
  softwood: defineMaterial('Timber', 'Softwood', 0.13, 20),
  hardwood: defineMaterial('Timber', 'Hardwood', 0.18, 20),
  osb: defineMaterial('Timber', 'OSB', 0.13, 9),
  plywood: defineMaterial('Timber', 'Plywood', 0.13, 18),
  chipboard: defineMaterial('Timber', 'Chipboard', 0.14, 18),
  asphalt: defineMaterial('Roofing', 'Asphalt', 0.7, 20),
  bitumenFelt: defineMaterial('Roofing', 'Bitumen felt', 0.23, 8),
  clayTile: defineMaterial('Roofing', 'Clay roof tile', 1, 12),
  glass: defineMaterial('Other', 'Glass', 1, 4),
  rigidPvc: defineMaterial('Other', 'Rigid PVC', 0.17, 6),
  steel: defineMaterial('Other', 'Steel', 50, 1),
};

/** Returns the materials whose name or category contains every word of `query`. */
export function searchMaterials(query: string): Material[] {
  const words = query.toLowerCase().split(/\s+/);
  return Object.values(MATERIALS).filter(({name, category}) =>
    words.every(word => `${name} ${category}`.toLowerCase().includes(word)),
  );
}
