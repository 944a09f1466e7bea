import type {Position} from '@dewmark/domain';

/** Among the seeded cases, so that photos are GPS verified with the default settings. */
export const DEFAULT_POSITION: Position = {lat: 53.4808, lng: -2.2426};
