import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {View} from 'react-native';
import type {MapMarker, TileMapHandle, TileMapProps} from '../../../src/services/platform';
import {createTileGridMap} from '../../../src/shared/components/map';

const LONDON = {lat: 51.5, lng: -0.12};
const LEEDS = {lat: 53.8, lng: -1.55};
const TileMap = createTileGridMap(({z, x, y}) => `tiles/${z}/${x}/${y}.png`);

function buildMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    id: 'case-1',
    position: LONDON,
    size: {width: 48, height: 48},
    anchor: 'bottom',
    accessibilityLabel: '14 Alder Road',
    content: <View />,
    ...overrides,
  };
}

function renderMap(props: Partial<TileMapProps> = {}) {
  render(
    <TileMap initialViewport={{center: LONDON, zoom: 10}} markers={[]} isInteractive {...props} />,
  );
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: {layout: {width: 400, height: 300}},
  });
}

test('draws the tile under the centre from getTileUri', () => {
  renderMap();

  const tile = screen.getByTestId('map-tile-10/511/340', {includeHiddenElements: true});
  expect(tile).toHaveProp('source', {uri: 'tiles/10/511/340.png'});
});

test('credits the map data', () => {
  renderMap();

  expect(screen.getByText(/© OpenStreetMap · GeoNames · Natural Earth/)).toBeOnTheScreen();
});

test('calls onPress when a marker is pressed', () => {
  const onPress = jest.fn();
  renderMap({markers: [buildMarker({onPress})]});

  fireEvent.press(screen.getByRole('button', {name: '14 Alder Road'}));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('presents a marker without onPress as an image', () => {
  renderMap({markers: [buildMarker()]});

  expect(screen.getByRole('img', {name: '14 Alder Road'})).toBeOnTheScreen();
});

test.each([
  ['bottom', 102],
  ['center', 126],
] as const)('puts the %s of a marker on its position', (anchor, expectedTop) => {
  renderMap({markers: [buildMarker({anchor})]});

  expect(screen.getByTestId('map-marker-case-1')).toHaveStyle({left: 176, top: expectedTop});
});

test('does not render a marker outside the view', () => {
  renderMap({markers: [buildMarker({position: LEEDS})]});

  expect(screen.queryByLabelText('14 Alder Road')).toBeNull();
});

test('setViewport brings a marker into view', () => {
  const ref = createRef<TileMapHandle>();
  renderMap({ref, markers: [buildMarker({position: LEEDS})]});

  act(() => ref.current?.setViewport({center: LEEDS, zoom: 9}));

  expect(screen.getByLabelText('14 Alder Road')).toBeOnTheScreen();
});

test('setViewport reports the viewport after applying the limits', () => {
  const ref = createRef<TileMapHandle>();
  const onViewportChange = jest.fn();
  renderMap({ref, onViewportChange});

  act(() => ref.current?.setViewport({center: LEEDS, zoom: 1}));

  expect(onViewportChange).toHaveBeenCalledWith({center: LEEDS, zoom: 5});
});
