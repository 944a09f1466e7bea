import type {ApiClient} from '../api/types';
import type {AppServices} from '../platform';
import type {Store} from '../storage/store';

export interface SyncContext {
  store: Store;
  api: ApiClient;
  services: Pick<AppServices, 'clock' | 'connectivity' | 'diagnostics' | 'photoFiles'>;
}
