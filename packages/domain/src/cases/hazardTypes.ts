/** The 21 HHSRS hazards of SI 2026/571, with "damp and mould growth" split in two. */
export const HAZARD_LABELS = {
  damp: 'Damp',
  mould: 'Mould',
  excessCold: 'Excess cold',
  asbestos: 'Asbestos',
  airQuality: 'Air quality',
  radon: 'Radon',
  excessHeat: 'Excess heat',
  lead: 'Lead',
  crowding: 'Crowding and space',
  intruders: 'Entry by intruders',
  lighting: 'Lighting',
  noise: 'Noise',
  domesticHygiene: 'Domestic hygiene',
  waterSupply: 'Water supply',
  fallsOnLevel: 'Falls on the level',
  fallsOnStairs: 'Falls on stairs',
  fallsBetweenLevels: 'Falls between levels',
  electrical: 'Electrical',
  fire: 'Fire and explosions',
  hotSurfaces: 'Flames and hot surfaces',
  collisions: 'Collisions and entrapment',
  structuralCollapse: 'Structural collapse',
} as const;
export type HazardType = keyof typeof HAZARD_LABELS;

/** Pickers list these first and the remaining hazard types under "More". */
export const PRIMARY_HAZARD_TYPES: readonly HazardType[] = [
  'damp',
  'mould',
  'excessCold',
  'asbestos',
  'airQuality',
  'radon',
];

export const DEFAULT_HAZARD_TYPES: readonly HazardType[] = ['damp', 'mould'];

/** Returns, for example, "Damp, Mould". */
export function formatHazardTypes(hazardTypes: readonly HazardType[]): string {
  return hazardTypes.map(type => HAZARD_LABELS[type]).join(', ');
}
