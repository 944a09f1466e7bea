import {getKeys} from '../../getKeys';
import type {AsbestosMaterial} from '../measurements';
import type {Assessment} from './assessment';

export type AsbestosFactor = 'productType' | 'damage' | 'surfaceTreatment' | 'asbestosType';

export interface AsbestosOption {
  score: number;
  label: string;
  description: string;
}

/** The four factors of the HSG264 material assessment. */
export const ASBESTOS_FACTORS: Record<
  AsbestosFactor,
  {label: string; options: readonly AsbestosOption[]}
> = {
  productType: {
    label: 'Product type',
    options: [
      {
        score: 1,
        label: 'Composite or cement',
        description: 'Floor tiles, textured coatings, sheet',
      },
      {score: 2, label: 'Board or textile', description: 'Insulating board, rope, gaskets, paper'},
      {score: 3, label: 'Lagging or spray', description: 'Thermal insulation, sprays, loose fill'},
    ],
  },
  damage: {
    label: 'Damage',
    options: [
      {score: 0, label: 'Good condition', description: 'No visible damage'},
      {score: 1, label: 'Low damage', description: 'A few scratches or broken edges'},
      {score: 2, label: 'Medium damage', description: 'Breakage or patches showing loose fibres'},
      {score: 3, label: 'High damage', description: 'Coming apart, with visible debris'},
    ],
  },
  surfaceTreatment: {
    label: 'Surface treatment',
    options: [
      {score: 0, label: 'Bound in a composite', description: 'Plastics, resins, vinyl tiles'},
      {score: 1, label: 'Enclosed or sealed', description: 'Boxed lagging, painted board, cement'},
      {score: 2, label: 'Unsealed board', description: 'Also encapsulated lagging and sprays'},
      {score: 3, label: 'Unsealed lagging', description: 'Also unsealed sprays'},
    ],
  },
  asbestosType: {
    label: 'Asbestos type',
    options: [
      {score: 1, label: 'Chrysotile', description: 'White asbestos'},
      {score: 2, label: 'Amosite or similar', description: 'Any amphibole except crocidolite'},
      {score: 3, label: 'Crocidolite', description: 'Blue asbestos, or the type is unknown'},
    ],
  },
};

const MAX_TOTAL = 12;

const FIBRE_RELEASE_BANDS = [
  {minTotal: 10, label: 'High', tone: 'danger'},
  {minTotal: 7, label: 'Medium', tone: 'warning'},
  {minTotal: 5, label: 'Low', tone: 'success'},
  {minTotal: 0, label: 'Very low', tone: 'success'},
] as const;

/** Returns null until all four factors are scored. */
export function assessAsbestosMaterial(
  material: Pick<AsbestosMaterial, AsbestosFactor>,
): (Assessment & {total: number}) | null {
  const factors = getKeys(ASBESTOS_FACTORS);
  const scores = factors.flatMap(factor => material[factor] ?? []);
  const total = scores.reduce((sum, score) => sum + score, 0);
  const band = FIBRE_RELEASE_BANDS.find(({minTotal}) => total >= minTotal);
  if (scores.length < factors.length || !band) {
    return null;
  }
  return {
    total,
    label: `${band.label} release potential`,
    tone: band.tone,
    detail: `Scores ${total} of ${MAX_TOTAL} for releasing fibres if it is disturbed.`,
  };
}
