import type {GpsFix} from '@dewmark/domain';
import type {Permission} from './permissions';

export interface LocationService extends Permission {
  /** Calls `onFix` for each fix until the returned function is called. Needs the permission. */
  watchPosition(onFix: (fix: GpsFix) => void): () => void;
}
