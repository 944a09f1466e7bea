import type {Photo} from '@dewmark/domain';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import type {PhotoSize} from '../../../services/session';
import {useSession} from '../../../shared/hooks';
import {useSyncSummary} from '../../sync';

/** Reads a photo from the device, or downloads it. A failed download is retried on reconnection. */
export function usePhotoUri(caseId: string, photo: Photo, size: PhotoSize) {
  const session = useSession();
  const isOnline = useSyncSummary(summary => summary.isOnline);
  const {
    data: uri,
    error,
    refetch,
  } = useQuery({
    queryKey: ['photo', photo.id, size],
    queryFn: () => session.photos.getPhotoUri(caseId, photo, size),
    // A data URI holds the whole image, so it is released as soon as nothing shows it.
    gcTime: 0,
  });

  const retryIfFailed = useEffectEvent(() => {
    if (error) {
      void refetch();
    }
  });
  useEffect(() => {
    if (isOnline) {
      retryIfFailed();
    }
  }, [isOnline]);

  return {uri, error, isOnline, refetch};
}
