import {screen, waitFor} from '@testing-library/react-native';
import {openCaseDetail, saveForm} from '../../support/ui/caseScreens';
import {capturePhoto, pressButton} from '../../support/ui/interactions';

async function openFormWithPhoto() {
  const app = await openCaseDetail();
  await pressButton(/no access/i);
  await capturePhoto();
  await pressButton('Use photo');
  await screen.findByRole('button', {name: 'Remove photo'});
  return app;
}

test('keeps the temporary file until its form is saved', async () => {
  const {getCase} = await openFormWithPhoto();

  await saveForm();

  await waitFor(async () =>
    expect(await getCase()).toMatchObject({events: [{photo: {byteCount: 1000}}]}),
  );
});

test('deletes the temporary file when its form is discarded', async () => {
  const {services} = await openFormWithPhoto();

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(services.photoFiles.files.size).toBe(0);
});
