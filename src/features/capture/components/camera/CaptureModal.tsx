import {useState} from 'react';
import {useGpsFix} from '../../hooks/useGpsFix';
import type {PhotoCapture} from '../../hooks/usePhotoCapture';
import {MediaModal} from '../MediaModal';
import {CameraStep} from './CameraStep';
import {CaptureWarnings} from './CaptureWarnings';
import {LiveGpsStatus} from './LiveGpsStatus';
import {ReviewStep} from './ReviewStep';

export function CaptureModal({caseId, capture}: {caseId: string; capture: PhotoCapture}) {
  // Both live here so that a retake keeps the fix and the torch setting.
  const location = useGpsFix();
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <MediaModal
      title={capture.photo ? 'Check the photo' : 'Camera'}
      closeLabel="Close camera"
      onClose={capture.cancelCapture}>
      {capture.photo ? (
        <ReviewStep photo={capture.photo} capture={capture} />
      ) : (
        <CameraStep
          capture={capture}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          warnings={<CaptureWarnings isLocationDenied={location.isPermissionDenied} />}
          status={<LiveGpsStatus caseId={caseId} {...location} />}
        />
      )}
    </MediaModal>
  );
}
