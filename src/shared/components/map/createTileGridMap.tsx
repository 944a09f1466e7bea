import {useCallback, useImperativeHandle, useRef, useState, type ComponentType} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import type {TileMapProps} from '../../../services/platform';
import {usePanAndPinch} from '../../hooks/usePanAndPinch';
import {useViewSize} from '../../hooks/useViewSize';
import type {GestureStep} from '../../utils/geometry';
import {MapFrame} from './MapFrame';
import {MarkerLayer} from './MarkerLayer';
import {createTileLayout, type TileCoordinates} from './tileLayout';
import {TILE_MANIFEST} from './tileManifest';
import {applyGestureStep, clampViewport} from './viewport';

/** Returns a map that draws the bundled tiles as a grid of images, with no native map library. */
export function createTileGridMap(
  getTileUri: (tile: TileCoordinates) => string,
): ComponentType<TileMapProps> {
  const listVisibleTiles = createTileLayout(TILE_MANIFEST.tileSets);

  return function TileGridMap(props: TileMapProps) {
    const {ref, initialViewport, markers, isInteractive, onViewportChange, style} = props;
    const {size, onLayout} = useViewSize();
    const [viewport, setViewport] = useState(() => clampViewport(initialViewport));
    // Several touch events can arrive between two renders.
    const latestViewport = useRef(viewport);

    const moveViewport = useCallback((step: GestureStep) => {
      latestViewport.current = applyGestureStep(latestViewport.current, step);
      setViewport(latestViewport.current);
    }, []);
    const reportViewport = useCallback(
      () => onViewportChange?.(latestViewport.current),
      [onViewportChange],
    );
    const {viewRef, panHandlers, isGestureActive} = usePanAndPinch(moveViewport, reportViewport);

    useImperativeHandle(
      ref,
      () => ({
        setViewport(requestedViewport) {
          latestViewport.current = clampViewport(requestedViewport);
          setViewport(latestViewport.current);
          reportViewport();
        },
      }),
      [reportViewport],
    );

    return (
      <MapFrame style={style} onLayout={onLayout}>
        {size && (
          <View ref={viewRef} style={styles.surface} {...(isInteractive && panHandlers)}>
            <View aria-hidden style={styles.tileLayer}>
              {listVisibleTiles(viewport, size).map(({key, tile, frame, hasImage}) =>
                hasImage ? (
                  <Image
                    key={key}
                    testID={`map-tile-${key}`}
                    source={{uri: getTileUri(tile)}}
                    resizeMode="stretch"
                    resizeMethod="scale"
                    fadeDuration={0}
                    style={[styles.tile, frame]}
                  />
                ) : (
                  <View key={key} style={[styles.tile, styles.sea, frame]} />
                ),
              )}
            </View>
            <MarkerLayer
              markers={markers}
              viewport={viewport}
              size={size}
              isPressEnabled={!isGestureActive}
            />
          </View>
        )}
      </MapFrame>
    );
  };
}

const styles = StyleSheet.create({
  surface: {flex: 1},
  // A tile must not be a touch target: the gesture would lose its events when the tile unmounts.
  tileLayer: {flex: 1, pointerEvents: 'none'},
  tile: {position: 'absolute'},
  sea: {backgroundColor: TILE_MANIFEST.seaColor},
});
