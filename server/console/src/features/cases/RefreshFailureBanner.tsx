import {formatShortDateTime} from '@dewmark/domain';
import {IoCloudOffline} from 'react-icons/io5';
import {Banner} from '@/ui';

/** Warns that a polled query is showing old data, which would otherwise look current. */
export function RefreshFailureBanner({
  query,
}: {
  query: {isRefetchError: boolean; dataUpdatedAt: number};
}) {
  if (!query.isRefetchError) {
    return null;
  }
  return (
    <Banner tone="warning" icon={IoCloudOffline} title="This page is not updating">
      It was last updated {formatShortDateTime(new Date(query.dataUpdatedAt).toISOString())}. Check
      your connection. Dewmark will keep trying.
    </Banner>
  );
}
