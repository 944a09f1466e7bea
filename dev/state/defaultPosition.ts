import type {Position} from '@dewmark/domain';

/** On the seeded Alder Road estate, so that photos there are GPS verified by default. */
export const DEFAULT_POSITION: Position = {lat: 53.7364, lng: -1.8814};
