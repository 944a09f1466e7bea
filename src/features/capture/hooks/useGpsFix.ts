import type {GpsFix} from '@dewmark/domain';
import {queryOptions, skipToken, useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../../shared/hooks';
import {usePermission} from './usePermission';

/** Shared by all watchers, so that the camera opens with the fix that the wizard already has. */
export const GPS_FIX_QUERY = queryOptions<GpsFix>({
  queryKey: ['gpsFix'],
  queryFn: skipToken,
  gcTime: 0,
});

/** Watches the device's position while the caller is mounted. */
export function useGpsFix(): {fix: GpsFix | null; isPermissionDenied: boolean} {
  const {location} = useServices();
  const queryClient = useQueryClient();
  const permission = usePermission('location');
  const {data: fix = null} = useQuery(GPS_FIX_QUERY);

  useEffect(() => {
    if (permission !== 'granted') {
      return;
    }
    return location.watchPosition(nextFix => {
      queryClient.setQueryData(GPS_FIX_QUERY.queryKey, nextFix);
    });
  }, [location, permission, queryClient]);

  return {fix, isPermissionDenied: permission === 'denied'};
}
