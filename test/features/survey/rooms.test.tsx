import {createRoom} from '@dewmark/domain';
import {screen} from '@testing-library/react-native';
import {buildPhoto, buildReading} from '../../support/builders';
import {enterText, pressButton} from '../../support/ui/interactions';
import {renderDraft} from './renderWizard';

function buildRooms(names: string[]) {
  return names.map(name => createRoom({id: name, name}));
}

async function renderNewObservation() {
  const {getStoredRecord} = await renderDraft({step: 'rooms'});
  await pressButton('Ceiling');
  return {getObservation: async () => (await getStoredRecord()).rooms[0]?.observations[0]};
}

test('adds the rooms of a layout in one press', async () => {
  const {getStoredRecord} = await renderDraft({fields: {rooms: []}, step: 'rooms'});

  await pressButton('Studio');

  const {rooms} = await getStoredRecord();
  expect(rooms.map(room => room.name)).toEqual(['Main room', 'Kitchen', 'Bathroom']);
});

test('refuses a 61st room and names the limit', async () => {
  const rooms = buildRooms(Array.from({length: 60}, (_, index) => `Room ${index + 1}`));
  const {getStoredRecord} = await renderDraft({fields: {rooms}, step: 'rooms'});

  await pressButton('Add room');
  await pressButton('Kitchen');

  expect(screen.getByText(/^A survey can hold 60 rooms/)).toBeOnTheScreen();
  expect((await getStoredRecord()).rooms).toHaveLength(60);
});

describe('deleting a room', () => {
  async function deleteHall() {
    const photo = buildPhoto();
    const {getStoredRecord} = await renderDraft({
      step: 'rooms',
      fields: {
        rooms: buildRooms(['Hall', 'Kitchen']),
        readings: [buildReading({roomId: 'Hall', photoIds: [photo.id]})],
        photos: [photo],
      },
    });
    await pressButton('Delete Hall');
    return {photo, getStoredRecord};
  }

  test('deletes its reading and photo', async () => {
    const {getStoredRecord} = await deleteHall();

    expect(await getStoredRecord()).toMatchObject({readings: [], photos: []});
  });

  test('Undo restores its reading and photo', async () => {
    const {photo, getStoredRecord} = await deleteHall();

    await pressButton('Undo');

    expect(await getStoredRecord()).toMatchObject({
      readings: [{photoIds: [photo.id]}],
      photos: [photo],
    });
  });

  test('Undo keeps a later edit', async () => {
    const {getStoredRecord} = await deleteHall();
    await enterText('Room name', 'Scullery');

    await pressButton('Undo');

    expect((await getStoredRecord()).rooms).toMatchObject([{name: 'Hall'}, {name: 'Scullery'}]);
  });
});

test('calculates the area from width and height', async () => {
  const {getObservation} = await renderNewObservation();

  await enterText('Width', '1.6');
  await enterText('Height', '1.5');

  expect(await getObservation()).toMatchObject({location: 'Ceiling', areaM2: 2.4});
});

test('stores no area when width × height is over 500 m²', async () => {
  const {getObservation} = await renderNewObservation();

  await enterText('Width', '30');
  await enterText('Height', '20');

  expect(screen.getByRole('alert')).toHaveTextContent('Width × height is over 500 m²');
  expect(await getObservation()).toMatchObject({areaM2: null});
});

test('names the limit when a note reaches 4,000 characters', async () => {
  await renderNewObservation();

  await enterText('Note', 'x'.repeat(4000));

  expect(screen.getByRole('alert')).toHaveTextContent('This is the limit of 4,000 characters');
});
