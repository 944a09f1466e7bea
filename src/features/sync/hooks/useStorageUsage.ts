import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {ANY_CASE_QUERY_KEY, useServices, useSession} from '../../../shared/hooks';

export function useStorageUsage() {
  const session = useSession();
  const {photoFiles} = useServices();
  return useQuery({
    queryKey: [...ANY_CASE_QUERY_KEY, 'storageUsage'],
    queryFn: async () => ({
      ...(await session.photos.getStorageUsage()),
      freeByteCount: await photoFiles.getFreeByteCount(),
    }),
    // Downloads and other apps change these figures without changing a case.
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}
