import {Banner} from '../../../shared/components/ui';
import {DISABLED_ACCOUNT_TITLE} from '../../auth';
import {useSyncSummary} from '../syncSlice';
import {describeClockOffset} from '../syncStatus';

/** Banners for a disabled account and a wrong device clock. Renders nothing otherwise. */
export function SyncWarnings() {
  const isDisabled = useSyncSummary(summary => summary.pausedReason === 'disabled');
  const clockOffsetText = useSyncSummary(summary =>
    describeClockOffset(summary.clockOffsetMs ?? 0),
  );
  return (
    <>
      {isDisabled && (
        <Banner
          tone="danger"
          title={DISABLED_ACCOUNT_TITLE}
          message="Your work stays on this device, and is sent when the account is enabled."
        />
      )}
      {clockOffsetText !== null && (
        <Banner
          tone="warning"
          icon="time"
          title={`This device’s clock is ${clockOffsetText}`}
          message="Time left and photo times will be wrong. Turn on automatic date and time in the device’s settings."
        />
      )}
    </>
  );
}
