export {accountSlice, useAccount} from './accountSlice';
export {LaunchScreen} from './screens/LaunchScreen';
export {SignInScreen} from './screens/SignInScreen';
export {StorageRecoveryScreen} from './screens/StorageRecoveryScreen';
export {DISABLED_ACCOUNT_TITLE} from './signInMessages';
