import {useMutation} from '@tanstack/react-query';
import {useServices, useSession} from '../../../shared/hooks';
import {getCurrentFix} from '../getCurrentFix';

/** The mutation's data is the reason why no pin was set, or null after a success. */
export function useSetPin(caseId: string) {
  const services = useServices();
  const session = useSession();
  return useMutation({
    async mutationFn() {
      const result = await getCurrentFix(services);
      if ('failureReason' in result) {
        return result.failureReason;
      }
      const {lat, lng} = result.fix;
      await session.cases.editCase(caseId, record => ({...record, lat, lng, pinSource: 'onSite'}));
      return null;
    },
  });
}
