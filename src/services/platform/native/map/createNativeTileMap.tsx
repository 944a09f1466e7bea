import {useEffect, useState, type ComponentType} from 'react';
import {Platform} from 'react-native';
import {createTileGridMap} from '../../../../shared/components/map';
import type {TileMapProps} from '../../map';
import {copyAndroidTiles, getIosTileDirectory} from './tileDirectory';
import {UrlTileMap} from './UrlTileMap';

function IosTileMap(props: TileMapProps) {
  return <UrlTileMap {...props} tileDirectory={getIosTileDirectory()} />;
}

function createGoogleTileMap(FallbackMap: ComponentType<TileMapProps>) {
  let copyPromise: Promise<string> | undefined;

  return function GoogleTileMap(props: TileMapProps) {
    const [tileDirectory, setTileDirectory] = useState<string | null>(null);
    const [hasCopyFailed, setHasCopyFailed] = useState(false);

    useEffect(() => {
      copyPromise ??= copyAndroidTiles();
      copyPromise.then(setTileDirectory, () => setHasCopyFailed(true));
    }, []);

    // The copy fails when storage is full. FallbackMap reads the APK, so it needs no space.
    return hasCopyFailed ? (
      <FallbackMap {...props} />
    ) : (
      <UrlTileMap {...props} tileDirectory={tileDirectory} />
    );
  };
}

export function createNativeTileMap(options: {
  hasGoogleMapsKey: boolean;
}): ComponentType<TileMapProps> {
  if (Platform.OS === 'ios') {
    return IosTileMap;
  }
  const AssetGridMap = createTileGridMap(({z, x, y}) => `asset:/tiles/${z}/${x}/${y}.png`);
  // The Google Maps SDK crashes without an API key, even when it draws only local tiles.
  return options.hasGoogleMapsKey ? createGoogleTileMap(AssetGridMap) : AssetGridMap;
}
