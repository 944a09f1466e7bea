import {screen, waitFor} from '@testing-library/react-native';
import {buildJpegBytes, buildPhoto} from '../../support/builders';
import {enterText, pressButton} from '../../support/ui/interactions';
import {createPhotoFieldApp} from './renderPhotoField';

test('shows the time, position, accuracy, distance from the pin and hash', async () => {
  const {renderPhotoField} = await createPhotoFieldApp();
  const photo = buildPhoto();
  renderPhotoField([photo]);

  await pressButton('Photo 1 · GPS verified');

  for (const text of ['11 Jan 2027, 10:00', '53.72130, -1.86310', '±8 m', '12 m', photo.sha256]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a list reads only thumbnails', async () => {
  const {session, renderPhotoField} = await createPhotoFieldApp();
  const getPhotoUri = jest.spyOn(session.photos, 'getPhotoUri');

  renderPhotoField([buildPhoto(), buildPhoto()]);
  await waitFor(() => expect(screen.getAllByText('Not on this device')).toHaveLength(2));

  expect(getPhotoUri.mock.calls.map(([, , size]) => size)).toEqual(['thumbnail', 'thumbnail']);
});

test('reports an original whose bytes do not match its hash', async () => {
  const {services, renderPhotoField} = await createPhotoFieldApp();
  const sendOtherPhoto = async () =>
    new Response(buildJpegBytes(), {headers: {'Content-Type': 'image/jpeg'}});
  services.transport.interceptNext('GET /photos', sendOtherPhoto);
  services.transport.interceptNext('GET /photos', sendOtherPhoto);
  renderPhotoField([buildPhoto()]);

  await pressButton(/^Photo 1/);

  expect(await screen.findByText('This photo does not match its hash')).toBeOnTheScreen();
});

test('asks before closing the markup editor with an unsaved caption', async () => {
  const {renderPhotoField} = await createPhotoFieldApp();
  renderPhotoField([buildPhoto()]);
  await pressButton(/^Photo 1/);
  await pressButton('Mark up');
  await enterText('Caption', 'Tide mark');

  await pressButton('Close markup');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
