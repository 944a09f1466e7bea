import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import type {PermissionStatus} from '../../../services/platform';
import {useOnForeground, useServices} from '../../../shared/hooks';

/** Prompts if the user has not been asked yet, and checks again on return from Settings. */
export function usePermission(name: 'camera' | 'location'): PermissionStatus {
  const permission = useServices()[name];
  const {data, isError, refetch} = useQuery({
    queryKey: ['permission', name],
    queryFn: async () => {
      const status = await permission.getPermission();
      return status === 'undetermined' ? permission.requestPermission() : status;
    },
    staleTime: 0,
    gcTime: 0,
  });
  // The system prompt also causes a foreground event, which must not start a second request.
  useOnForeground(
    useCallback(() => {
      void refetch({cancelRefetch: false});
    }, [refetch]),
  );
  return isError ? 'denied' : (data ?? 'undetermined');
}
