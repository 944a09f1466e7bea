import {useCallback, useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {CameraHandle} from '../../../../services/platform';
import {useServices} from '../../../../shared/hooks';
import {usePermission} from '../../hooks/usePermission';
import type {PhotoCapture} from '../../hooks/usePhotoCapture';
import {CameraControls} from './CameraControls';
import {CameraUnavailable} from './CameraUnavailable';
import {CaptureLayout} from './CaptureLayout';

interface CameraStepProps {
  capture: PhotoCapture;
  isTorchOn: boolean;
  onTorchChange(isTorchOn: boolean): void;
  warnings: ReactNode;
  status: ReactNode;
}

export function CameraStep({capture, isTorchOn, onTorchChange, warnings, status}: CameraStepProps) {
  const {camera, diagnostics, links} = useServices();
  const permission = usePermission('camera');
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [hasTorch, setHasTorch] = useState(false);

  const handleReady = useCallback((capabilities: {hasTorch: boolean}) => {
    setHasTorch(capabilities.hasTorch);
    setCameraState('ready');
  }, []);

  const handleError = useCallback(
    (error: Error) => {
      diagnostics.reportError(error);
      setCameraState('failed');
    },
    [diagnostics],
  );

  if (permission === 'denied') {
    return (
      <CameraUnavailable reason="denied" capture={capture} onResolve={links.openAppSettings} />
    );
  }
  if (cameraState === 'failed') {
    return (
      <CameraUnavailable
        reason="failed"
        capture={capture}
        onResolve={() => setCameraState('starting')}
      />
    );
  }
  return (
    <CaptureLayout
      media={
        permission === 'granted' && (
          <camera.CameraView
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={handleReady}
            onError={handleError}
            style={StyleSheet.absoluteFill}
          />
        )
      }
      warnings={warnings}
      errorMessage={capture.errorMessage}>
      {status}
      <CameraControls
        canCapture={cameraState === 'ready' && !capture.isBusy}
        hasTorch={hasTorch}
        isTorchOn={isTorchOn}
        onCapture={() => cameraRef.current && capture.capturePhoto(cameraRef.current)}
        onOpenLibrary={capture.pickPhoto}
        onTorchChange={onTorchChange}
      />
    </CaptureLayout>
  );
}
