import {type ChainVerification, describeVerification} from '@dewmark/domain';
import {IoShieldCheckmark, IoShieldCheckmarkOutline} from 'react-icons/io5';
import {api, getErrorMessage} from '@/api';
import {Banner, Button, Card, Stack} from '@/ui';

function VerificationResult({verification}: {verification: ChainVerification}) {
  const {title, breakDetail, passedChecks, skippedChecks} = describeVerification(verification);
  if (breakDetail) {
    return (
      <Banner tone="danger" title={title}>
        {breakDetail} Tell whoever runs your Dewmark server.
      </Banner>
    );
  }
  return (
    <Banner tone="success" icon={IoShieldCheckmark} title={title}>
      {[...passedChecks, ...skippedChecks].map(check => (
        <p key={check}>{check}</p>
      ))}
    </Banner>
  );
}

export function VerificationCard({uprn}: {uprn: string}) {
  // A mutation runs only on request and is not cached. Verification reads every photo.
  const mutation = api.useMutation('get', '/properties/{uprn}/verification');
  return (
    <Card
      title="Evidence chain"
      description="Checks that no sealed survey or photo of this property has changed or been removed.">
      <Stack gap="md">
        {mutation.data && <VerificationResult verification={mutation.data} />}
        {mutation.error && (
          <Banner tone="danger" title="The chain could not be checked">
            {getErrorMessage(mutation.error)}
          </Banner>
        )}
        <Button
          icon={IoShieldCheckmarkOutline}
          isLoading={mutation.isPending}
          onClick={() => mutation.mutate({params: {path: {uprn}}})}>
          Verify chain
        </Button>
      </Stack>
    </Card>
  );
}
