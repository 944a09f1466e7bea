import {useCallback} from 'react';
import type {CapturedPhoto} from '../../../services/session';
import {useServices} from '../../../shared/hooks';

/** A failure is only reported, because the next launch deletes any file that remains. */
export function useDeleteTemporaryPhoto(): (photo: CapturedPhoto | null) => void {
  const {photoFiles, diagnostics} = useServices();
  return useCallback(
    photo => {
      if (photo) {
        photoFiles.deletePhoto(photo.file).catch(diagnostics.reportError);
      }
    },
    [photoFiles, diagnostics],
  );
}
