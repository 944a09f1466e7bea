import pLimit from 'p-limit';
import {Platform} from 'react-native';
import {
  checkMultiple,
  requestMultiple,
  type Permission as SystemPermission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {Permission} from '../permissions';

// Android cancels a permission request that starts while another prompt is open.
const runPermissionPrompt = pLimit(1);

/** Creates a permission that is granted when any of the platform's system permissions is. */
export function createPermission(
  systemPermissions: Record<'ios' | 'android', SystemPermission[]>,
): Permission {
  const permissions = Platform.OS === 'ios' ? systemPermissions.ios : systemPermissions.android;
  // An Android check gives "denied" both before the first prompt and after a refusal.
  let isRefused = false;

  return {
    async getPermission() {
      const statuses: SystemStatus[] = Object.values(await checkMultiple(permissions));
      if (statuses.includes('granted')) {
        return 'granted';
      }
      const isRequestable = statuses.includes('denied') && !isRefused;
      return isRequestable ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const statuses: SystemStatus[] = Object.values(
        await runPermissionPrompt(() => requestMultiple(permissions)),
      );
      isRefused = !statuses.includes('granted');
      return isRefused ? 'denied' : 'granted';
    },
  };
}
