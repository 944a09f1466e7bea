import {useEffect, useRef, useState} from 'react';
import type {CameraHandle} from '../../../services/platform';
import {getUserMessage, type CapturedPhoto} from '../../../services/session';
import {useServices} from '../../../shared/hooks';
import {useDeleteTemporaryPhoto} from './useDeleteTemporaryPhoto';
import {useReadCaptureMetadata} from './useReadCaptureMetadata';

const CAMERA_ERROR_MESSAGE = 'The photo was not taken. Check free space, then try again.';
const LIBRARY_ERROR_MESSAGE = 'That file could not be used. Choose a JPEG or PNG photo.';

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;

/** Takes a photo from capture to `onAdd`, which owns the temporary file once it has resolved. */
export function usePhotoCapture(caseId: string, onAdd: (photo: CapturedPhoto) => unknown) {
  const {photoLibrary} = useServices();
  const readCaptureMetadata = useReadCaptureMetadata(caseId);
  const deleteTemporaryPhoto = useDeleteTemporaryPhoto();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` has rendered.
  const isStepRunning = useRef(false);

  // The photo whose file this hook must delete. It is null during `onAdd`, which can unmount the hook.
  const ownedPhoto = useRef<CapturedPhoto | null>(null);
  useEffect(() => () => deleteTemporaryPhoto(ownedPhoto.current), [deleteTemporaryPhoto]);

  async function runStep(step: () => Promise<void>, failureMessage?: string) {
    if (isStepRunning.current) {
      return;
    }
    isStepRunning.current = true;
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await step();
    } catch (error) {
      setErrorMessage(failureMessage ?? getUserMessage(error));
    } finally {
      isStepRunning.current = false;
      setIsBusy(false);
    }
  }

  function replacePhoto(nextPhoto: CapturedPhoto | null) {
    deleteTemporaryPhoto(ownedPhoto.current);
    ownedPhoto.current = nextPhoto;
    setPhoto(nextPhoto);
  }

  async function capturePhoto(camera: CameraHandle) {
    const [metadata, file] = await Promise.all([
      readCaptureMetadata('camera'),
      camera.capturePhoto(),
    ]);
    replacePhoto({file, ...metadata});
  }

  async function pickPhoto() {
    const file = await photoLibrary.pickPhoto();
    if (file) {
      replacePhoto({file, ...(await readCaptureMetadata('library'))});
    }
  }

  async function savePhoto(reviewedPhoto: CapturedPhoto) {
    ownedPhoto.current = null;
    try {
      await onAdd(reviewedPhoto);
    } catch (error) {
      ownedPhoto.current = reviewedPhoto;
      throw error;
    }
    setPhoto(null);
    setIsCameraOpen(false);
  }

  async function cancelCapture() {
    replacePhoto(null);
    setIsCameraOpen(false);
  }

  return {
    isOpen: isCameraOpen || photo !== null,
    /** The photo under review, which is not saved yet. */
    photo,
    errorMessage,
    isBusy,
    openCamera: () => runStep(async () => setIsCameraOpen(true)),
    capturePhoto: (camera: CameraHandle) =>
      runStep(() => capturePhoto(camera), CAMERA_ERROR_MESSAGE),
    pickPhoto: () => runStep(pickPhoto, LIBRARY_ERROR_MESSAGE),
    discardPhoto: () => runStep(async () => replacePhoto(null)),
    savePhoto: (reviewedPhoto: CapturedPhoto) => runStep(() => savePhoto(reviewedPhoto)),
    cancelCapture: () => runStep(cancelCapture),
  };
}
