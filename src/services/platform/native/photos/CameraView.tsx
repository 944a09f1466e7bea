import {useImperativeHandle, useRef, useState} from 'react';
import {
  Camera,
  usePhotoOutput,
  type CameraRef,
  type PhotoOutputOptions,
} from 'react-native-vision-camera';
import type {CameraViewProps} from '../../photos';
import {JPEG_QUALITY, PHOTO_SIZE_PX} from './photoFormat';
import {moveToTemporaryPhoto} from './temporaryPhotos';

const PHOTO_OUTPUT_OPTIONS: Partial<PhotoOutputOptions> = {
  // The default on iOS is HEIC.
  containerFormat: 'jpeg',
  targetResolution: PHOTO_SIZE_PX,
  quality: JPEG_QUALITY,
};

export function CameraView({ref, isTorchOn, onReady, onError, style}: CameraViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  // Android rejects any torch mode, even "off", unless the camera is running and has a torch.
  const [canSetTorch, setCanSetTorch] = useState(false);
  const torchMode = isTorchOn ? 'on' : 'off';

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({flashMode: 'off'}, {});
        return moveToTemporaryPhoto(filePath, 'image/jpeg');
      },
    }),
    [photoOutput],
  );

  function handleStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setCanSetTorch(hasTorch);
    onReady({hasTorch});
  }

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[photoOutput]}
      isActive
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={handleStarted}
      onStopped={() => setCanSetTorch(false)}
      onError={onError}
    />
  );
}
