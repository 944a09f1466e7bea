import {createRoom} from '@dewmark/domain';
import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {buildPhoto, buildReading} from '../../support/builders';
import {enterText, pressButton} from '../../support/ui/interactions';
import {createWizardApp} from './renderWizard';

const ROOM_COUNT = 30;
const PHOTOS_PER_ROOM = 5;

/** Text from the step indicator, the list, the photos, the instrument and the action bar. */
const OTHER_PARTS_TEXTS = [
  'Property',
  'Room 2',
  '5 photos',
  'Add reading',
  'GPS',
  'Take photo',
  'Thermo-hygrometer',
  'Next: Fabric',
];

async function renderLargeSurvey(step: 'rooms' | 'readings') {
  const entries = Array.from({length: ROOM_COUNT}, (_, index) => {
    const room = createRoom({id: `room${index + 1}`, name: `Room ${index + 1}`});
    const photos = Array.from({length: PHOTOS_PER_ROOM}, () => buildPhoto());
    const reading = buildReading({roomId: room.id, photoIds: photos.map(photo => photo.id)});
    return {room, photos, reading};
  });
  const fields = {
    rooms: entries.map(entry => entry.room),
    readings: entries.map(entry => entry.reading),
    photos: entries.flatMap(entry => entry.photos),
  };
  const {session, renderWizard} = await createWizardApp({fields, step});
  const getPhotoUri = jest.spyOn(session.photos, 'getPhotoUri').mockResolvedValue('data:,');
  await renderWizard();
  await screen.findByText('GPS ±8 m');
  return {listRequestedSizes: () => getPhotoUri.mock.calls.map(([, , size]) => size)};
}

/** A component that renders gives each of its `Text` elements a new props object. */
async function partitionTexts(action: () => Promise<void>) {
  const listTextProps = () => screen.UNSAFE_getAllByType(Text).map(text => text.props);
  const previousProps = new Set(listTextProps());
  await action();
  await screen.findByText('Saved on this device');
  const listTexts = (isUnchanged: boolean) =>
    listTextProps()
      .filter(props => previousProps.has(props) === isUnchanged)
      .map(props => [props.children].flat().join(''));
  return {renderedTexts: listTexts(false), unchangedTexts: listTexts(true)};
}

test.each(['rooms', 'readings'] as const)(
  'loads 5 of 150 photos on the %s step, as thumbnails',
  async step => {
    const {listRequestedSizes} = await renderLargeSurvey(step);

    expect(listRequestedSizes()).toEqual(Array(5).fill('thumbnail'));
  },
);

test('loads the thumbnails of another room only when it is opened', async () => {
  const {listRequestedSizes} = await renderLargeSurvey('rooms');

  await pressButton(/^Room 7/);

  expect(listRequestedSizes()).toEqual(Array(10).fill('thumbnail'));
});

test('renders only the save status, the form and its result on a keystroke', async () => {
  await renderLargeSurvey('readings');

  const {renderedTexts, unchangedTexts} = await partitionTexts(() =>
    enterText('Surface temperature', '13'),
  );

  expect(renderedTexts).toEqual(expect.arrayContaining(['Surface temperature', 'Surface 13.0 °C']));
  expect(unchangedTexts).toEqual(expect.arrayContaining(OTHER_PARTS_TEXTS));
  expect(renderedTexts.filter(text => OTHER_PARTS_TEXTS.includes(text))).toEqual([]);
});
