import {GPS_FAILURE_LABELS, type GpsFailureReason} from '@dewmark/domain';
import {useState} from 'react';
import {getUserMessage} from '../../../services/session';
import {AppText, Banner, Button, Card, ConfirmDialog} from '../../../shared/components/ui';
import {useServices} from '../../../shared/hooks';
import {useSetPin} from '../hooks/useSetPin';

function FixFailureBanner({reason}: {reason: GpsFailureReason}) {
  const {links} = useServices();
  if (reason === 'noPermission') {
    return (
      <Banner
        tone="warning"
        title="Location is off for Dewmark"
        action={{label: 'Open settings', onPress: links.openAppSettings}}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={GPS_FAILURE_LABELS[reason]}
      message="Try again outside or by a window."
    />
  );
}

export function SetPinCard({caseId}: {caseId: string}) {
  const {mutate: setPin, data: failureReason, error, isPending} = useSetPin(caseId);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmPin() {
    setIsConfirming(false);
    setPin();
  }

  return (
    <Card title="No map pin">
      <AppText color="secondaryText">
        Photos are only GPS verified once the property has a pin.
      </AppText>
      {failureReason && <FixFailureBanner reason={failureReason} />}
      {error && <Banner tone="danger" message={getUserMessage(error)} />}
      <Button
        label="Set pin to my location"
        icon="locate-outline"
        variant="secondary"
        isLoading={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Are you at the property?"
          message="Photos are checked against this pin. The audit and each photo record that it was set on site."
          confirmLabel="Set pin"
          onConfirm={confirmPin}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
