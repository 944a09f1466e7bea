import {describeVerification} from '@dewmark/domain';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {CaseDetail} from '../../../services/session';
import {useSession} from '../../../shared/hooks';

export type Verifier = 'device' | 'server';

export function useVerifyChain({uprn, chain: entries}: CaseDetail) {
  const {chain, getNow} = useSession();
  const mutation = useMutation({
    async mutationFn(verifier: Verifier) {
      const verification = await (verifier === 'device'
        ? chain.verifyOnDevice(uprn)
        : chain.verifyOnServer(uprn));
      return {
        ...describeVerification(verification),
        isIntact: verification.isIntact,
        verifier,
        verifiedAt: getNow(),
      };
    },
  });

  // A result must not outlive the chain that it describes. `entries` keeps its identity until then.
  const {reset} = mutation;
  useEffect(reset, [entries, reset]);

  return mutation;
}

export type VerificationOutcome = NonNullable<ReturnType<typeof useVerifyChain>['data']>;
