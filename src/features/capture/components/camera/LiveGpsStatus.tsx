import {verifyGpsFix, type GpsFix} from '@dewmark/domain';
import {useCase, useNow} from '../../../../shared/hooks';
import {GpsStatusLine} from '../GpsStatus';

interface LiveGpsStatusProps {
  caseId: string;
  fix: GpsFix | null;
  isPermissionDenied: boolean;
}

/** The flag that a photo would get now, so that the surveyor can wait for a better fix. */
export function LiveGpsStatus({caseId, fix, isPermissionDenied}: LiveGpsStatusProps) {
  const {data: caseRecord} = useCase(caseId);
  const nowMs = Date.parse(useNow());
  if (!caseRecord) {
    return null;
  }
  const hasPermission = !isPermissionDenied;
  const gps = verifyGpsFix({fix, nowMs, caseRecord, hasPermission, isFromLibrary: false});
  return <GpsStatusLine gps={gps} />;
}
