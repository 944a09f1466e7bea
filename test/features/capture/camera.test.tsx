import {LOW_FREE_SPACE_BYTES} from '@dewmark/domain';
import {screen} from '@testing-library/react-native';
import {useEffect} from 'react';
import type {CameraViewProps} from '../../../src/services/platform';
import {
  capturePhoto,
  doubleTapButton,
  pressButton,
  returnToForeground,
} from '../../support/ui/interactions';
import {createPhotoFieldApp} from './renderPhotoField';

function FailingCameraView({onError}: CameraViewProps) {
  useEffect(() => onError(new Error('The camera is in use')), [onError]);
  return null;
}

test('records the time and fix at the shutter, not at "Use photo"', async () => {
  const {services, onAdd, renderPhotoField} = await createPhotoFieldApp();
  renderPhotoField();
  await capturePhoto();

  services.clock.setTime('2027-01-11T10:05:00.000Z');
  await pressButton('Use photo');

  expect(onAdd.mock.calls).toMatchObject([
    [{takenAt: '2027-01-11T10:00:00.000Z', gps: {gpsVerified: true}}],
  ]);
});

test.each([
  ['No GPS signal.', null],
  ['GPS accuracy was worse than 50 m.', {accuracyM: 51}],
  ['More than 250 m from the property.', {lat: 53.73}],
])('explains "GPS not verified" with "%s"', async (expectedReason, fix) => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  services.location.setFix(fix);
  renderPhotoField();

  await capturePhoto();

  expect(await screen.findByText(expectedReason)).toBeOnTheScreen();
});

test('shows a banner when the location permission is denied', async () => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  services.location.setPermission('denied');
  renderPhotoField();

  await pressButton('Take photo');

  expect(await screen.findByText('Location is off for Dewmark')).toBeOnTheScreen();
});

test('warns before capture when under 200 MB is free', async () => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  services.photoFiles.freeByteCount = LOW_FREE_SPACE_BYTES - 1;
  renderPhotoField();

  await pressButton('Take photo');

  expect(await screen.findByText('Storage is nearly full')).toBeOnTheScreen();
});

test('opens the camera when the user returns from Settings with the permission granted', async () => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  services.camera.setPermission('denied');
  renderPhotoField();
  await pressButton('Take photo');
  await screen.findByText('Enable camera in settings');

  services.camera.setPermission('granted');
  await returnToForeground();

  expect(await screen.findByRole('button', {name: 'Capture photo'})).toBeOnTheScreen();
});

test('restarts a camera that failed', async () => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  const {CameraView} = services.camera;
  services.camera.CameraView = FailingCameraView;
  renderPhotoField();
  await pressButton('Take photo');
  await screen.findByText('The camera is not available');

  services.camera.CameraView = CameraView;
  await pressButton('Try again');

  expect(screen.getByRole('button', {name: 'Capture photo'})).toBeEnabled();
});

test('explains a library file that is not JPEG or PNG', async () => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  services.photoLibrary.pickPhoto = () => Promise.reject(new Error('Unsupported content type'));
  renderPhotoField();

  await pressButton('Library');

  expect(screen.getByText(/Choose a JPEG or PNG photo/)).toBeOnTheScreen();
});

test.each(['Retake', 'Close camera'])('"%s" deletes the temporary file', async buttonName => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  renderPhotoField();
  await capturePhoto();
  await screen.findByText('Check the photo');

  await pressButton(buttonName);

  expect(services.photoFiles.files.size).toBe(0);
});

test('offers the same photo again after a failed save', async () => {
  const {services, onAdd, renderPhotoField} = await createPhotoFieldApp();
  onAdd.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  renderPhotoField();
  await capturePhoto();
  await pressButton('Use photo');
  await screen.findByText(/This could not be saved/);

  await pressButton('Use photo');

  const [uri] = services.photoFiles.files.keys();
  expect(onAdd.mock.calls.map(([photo]) => photo.file.uri)).toEqual([uri, uri]);
});

test('saves once on a double tap', async () => {
  const {onAdd, renderPhotoField} = await createPhotoFieldApp();
  renderPhotoField();
  await capturePhoto();

  await doubleTapButton('Use photo');

  expect(onAdd).toHaveBeenCalledTimes(1);
});
