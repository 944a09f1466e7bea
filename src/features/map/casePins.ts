import {getMilestoneState, type MilestoneState, type Position} from '@dewmark/domain';
import Supercluster from 'supercluster';
import type {CaseRow} from '../../services/session';
import {MAX_ZOOM, TILE_SIZE_DP, type MapBounds} from '../../shared/components/map';

/** Pins closer than this would overlap each other's touch targets. */
const CLUSTER_RADIUS_DP = 44;

/** Most urgent first. `notRequired` stands for a case with no running clock. */
export const PIN_STATES = [
  'overdue',
  'dueSoon',
  'pending',
  'notRequired',
] as const satisfies MilestoneState[];
export type PinState = (typeof PIN_STATES)[number];

export type PinnedCase = CaseRow & Position;

/** One case, or several that are too close to tell apart at the current zoom. */
export interface CasePin {
  id: string;
  position: Position;
  cases: PinnedCase[];
  /** The zoom at which `cases` separate. It exceeds `MAX_ZOOM` if they never do. */
  expansionZoom: number;
}

type PinIndex = Supercluster<PinnedCase>;

export function hasPin(caseRow: CaseRow): caseRow is PinnedCase {
  return caseRow.lat !== null && caseRow.lng !== null;
}

export function createPinIndex(cases: readonly PinnedCase[]): PinIndex {
  const index = new Supercluster<PinnedCase>({
    radius: CLUSTER_RADIUS_DP,
    extent: TILE_SIZE_DP,
    maxZoom: MAX_ZOOM,
  });
  return index.load(
    cases.map(pinnedCase => ({
      type: 'Feature',
      properties: pinnedCase,
      geometry: {type: 'Point', coordinates: [pinnedCase.lng, pinnedCase.lat]},
    })),
  );
}

export function listVisiblePins(
  index: PinIndex,
  {west, south, east, north}: MapBounds,
  zoom: number,
): CasePin[] {
  return index.getClusters([west, south, east, north], zoom).map(({geometry, properties}) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!('cluster' in properties)) {
      return {
        id: properties.id,
        position: {lat, lng},
        cases: [properties],
        expansionZoom: Infinity,
      };
    }
    const clusterId = properties.cluster_id;
    return {
      id: `cluster-${clusterId}`,
      position: {lat, lng},
      cases: index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties),
      expansionZoom: index.getClusterExpansionZoom(clusterId),
    };
  });
}

/** Returns the most urgent clock state among `cases`. */
export function getPinState(
  cases: readonly CaseRow[],
  now: string,
  bankHolidays: readonly string[],
): PinState {
  const states = new Set(
    cases.map(
      ({nextMilestone}) => nextMilestone && getMilestoneState(nextMilestone, now, bankHolidays),
    ),
  );
  return PIN_STATES.find(state => states.has(state)) ?? 'notRequired';
}
