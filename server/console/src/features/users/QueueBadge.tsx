import {formatCount, joinWithAnd} from '@dewmark/domain';
import {IoCloudUpload} from 'react-icons/io5';
import type {Schemas} from '@/api';
import {Badge, Caption} from '@/ui';

type Devices = readonly Schemas['Device'][];

/** Returns text such as "1 record and 2 photos", or an empty string when nothing is queued. */
export function describeQueuedWork(devices: Devices): string {
  const recordCount = devices.reduce((sum, device) => sum + device.queuedRecordCount, 0);
  const photoCount = devices.reduce((sum, device) => sum + device.queuedPhotoCount, 0);
  return joinWithAnd([
    ...(recordCount > 0 ? [formatCount(recordCount, 'record')] : []),
    ...(photoCount > 0 ? [formatCount(photoCount, 'photo')] : []),
  ]);
}

export function QueueBadge({devices}: {devices: Devices}) {
  const queuedWork = describeQueuedWork(devices);
  if (!queuedWork) {
    return <Caption>None</Caption>;
  }
  return (
    <Badge tone="info" icon={IoCloudUpload}>
      {queuedWork}
    </Badge>
  );
}
