import {Banner} from '../../../shared/components/ui';
import {useAccount} from '../../auth';
import {useCallPhone} from '../hooks/useCallPhone';

export function UnsentEmergencyBanner() {
  const {dutyPhone, contact} = useAccount().organisation;
  const callPhone = useCallPhone();
  const phone = dutyPhone || contact.phone;
  return (
    <Banner
      tone="danger"
      icon="cloud-offline"
      title="The office does not know about this emergency yet"
      message="This device will send it when it can sync. Phone the office now, so that they can act."
      action={phone ? {label: `Call ${phone}`, onPress: () => callPhone(phone)} : undefined}
    />
  );
}
