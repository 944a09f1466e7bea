import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {ANY_CASE_QUERY_KEY, useSession} from '../../../shared/hooks';

/** Reads a property's seals as this device first received them. */
export function useHeldEntries(uprn: string) {
  const session = useSession();
  return useQuery({
    queryKey: [...ANY_CASE_QUERY_KEY, 'heldEntries', uprn],
    queryFn: () => session.chain.listHeldEntries(uprn),
    subscribed: useIsFocused(),
  });
}
