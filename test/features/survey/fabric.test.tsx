import {sortLayers} from '@dewmark/domain';
import {screen} from '@testing-library/react-native';
import {enterText, pressButton, pressControl} from '../../support/ui/interactions';
import {renderDraft} from './renderWizard';

async function renderElement(constructionName: RegExp) {
  const {getStoredRecord} = await renderDraft({step: 'fabric'});
  await pressButton(constructionName);
  return {
    getLayers: async () => sortLayers((await getStoredRecord()).fabricElements[0]?.layers ?? []),
  };
}

test('suggests only the constructions of the wall type', async () => {
  await renderDraft();
  await pressControl('radio', 'Stone');

  await pressControl('tab', /Fabric/);

  expect(screen.getByText('Stone wall')).toBeOnTheScreen();
  expect(screen.queryByText('Solid brick wall')).toBeNull();
});

test('adds a material found by search and moves it outwards', async () => {
  const {getLayers} = await renderElement(/^Stone wall/);
  await pressButton('Material');
  await enterText('Search materials', 'wood fibre');
  await pressButton(/^Wood fibre board/);

  await pressButton('Move Layer 3 outwards');

  expect((await getLayers()).map(layer => layer.material)).toEqual([
    'Sandstone or limestone',
    'Wood fibre board',
    'Lime plaster',
  ]);
});

test('refuses a conductivity of zero and shows no U-value', async () => {
  const {getLayers} = await renderElement(/^Enter your own layers/);
  await enterText('Thickness', '100');

  await enterText('Conductivity (λ)', '0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a value above 0 W/mK, up to 400 W/mK');
  expect(screen.getByLabelText('U-value: no value yet')).toBeOnTheScreen();
  expect(await getLayers()).toMatchObject([{thicknessMm: 100, lambda: null}]);
});
