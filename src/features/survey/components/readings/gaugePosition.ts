import type {CondensationGauge} from '@dewmark/domain';

const ZONE_COUNT = 3;
/** Keeps the marker of a very cold or very warm surface over the bar. */
const EDGE_MARGIN = 0.03;

/** Returns the marker's position from 0 to 1, on a linear scale where each zone is a third. */
export function getMarkerPosition({
  surfaceTempC,
  dewPointC,
  minSurfaceTempC,
}: Pick<CondensationGauge, 'surfaceTempC' | 'dewPointC' | 'minSurfaceTempC'>): number {
  const zoneSpanC = minSurfaceTempC - dewPointC;
  const position = (1 + (surfaceTempC - dewPointC) / zoneSpanC) / ZONE_COUNT;
  return Math.min(Math.max(position, EDGE_MARGIN), 1 - EDGE_MARGIN);
}
