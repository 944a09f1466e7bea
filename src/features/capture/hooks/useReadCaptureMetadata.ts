import {verifyGpsFix} from '@dewmark/domain';
import {useQueryClient} from '@tanstack/react-query';
import type {CapturedPhoto} from '../../../services/session';
import {useServices, useSession} from '../../../shared/hooks';
import {GPS_FIX_QUERY} from './useGpsFix';

const NO_PIN = {lat: null, lng: null, pinSource: null};

/** Returns a function that records the time and the latest fix at the moment of its call. */
export function useReadCaptureMetadata(caseId: string) {
  const session = useSession();
  const {location} = useServices();
  const queryClient = useQueryClient();

  return async (source: 'camera' | 'library'): Promise<Omit<CapturedPhoto, 'file'>> => {
    const takenAt = session.getNow();
    const fix = queryClient.getQueryData(GPS_FIX_QUERY.queryKey) ?? null;
    const [caseDetail, permission] = await Promise.all([
      session.cases.getCase(caseId),
      location.getPermission(),
    ]);
    const gps = verifyGpsFix({
      fix,
      nowMs: Date.parse(takenAt),
      caseRecord: caseDetail ?? NO_PIN,
      hasPermission: permission === 'granted',
      isFromLibrary: source === 'library',
    });
    return {takenAt, gps};
  };
}
