import {useWindowDimensions} from 'react-native';
import {clampNumber, type Size} from '../../../shared/utils/geometry';

/** Three tiles and their gaps fit across a card on a 390 dp phone. */
export const TILE_SIZE: Size = {width: 102, height: 84};
const MAX_TILE_SCALE = 2;

/** Tiles contain text, so they grow with the system's text size. */
export function useTileSize(): Size {
  const scale = clampNumber(useWindowDimensions().fontScale, 1, MAX_TILE_SCALE);
  return {width: TILE_SIZE.width * scale, height: TILE_SIZE.height * scale};
}
