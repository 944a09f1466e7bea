import {Banner, Button} from '../../../../shared/components/ui';
import type {PhotoCapture} from '../../hooks/usePhotoCapture';
import {MediaMessage} from '../MediaMessage';

const WORDING = {
  denied: {
    title: 'Enable camera in settings',
    message: 'Dewmark needs the camera for photo evidence. Turn it on in settings, then come back.',
    actionLabel: 'Open settings',
  },
  failed: {
    title: 'The camera is not available',
    message: 'Another app may be using it. Close that app, then try again.',
    actionLabel: 'Try again',
  },
};

interface CameraUnavailableProps {
  reason: keyof typeof WORDING;
  capture: PhotoCapture;
  onResolve(): void;
}

export function CameraUnavailable({reason, capture, onResolve}: CameraUnavailableProps) {
  const {title, message, actionLabel} = WORDING[reason];
  return (
    <MediaMessage icon="camera-outline" title={title} message={message}>
      <Button label={actionLabel} onPress={onResolve} />
      <Button
        label="Choose from library"
        icon="images-outline"
        variant="secondary"
        onPress={capture.pickPhoto}
      />
      {capture.errorMessage ? <Banner tone="danger" message={capture.errorMessage} /> : null}
    </MediaMessage>
  );
}
