export {OfflineBar} from './components/OfflineBar';
export {SyncStatusBadge} from './components/SyncStatusBadge';
export {SyncWarnings} from './components/SyncWarnings';
export {useSyncTabBadge} from './hooks/useSyncTabBadge';
export {SyncScreen} from './screens/SyncScreen';
export {syncSlice, useSyncSummary} from './syncSlice';
export {describeQueue} from './syncStatus';
