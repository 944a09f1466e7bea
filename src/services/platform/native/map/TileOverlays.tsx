import {UrlTile} from 'react-native-maps';
import {TILE_MANIFEST} from '../../../../shared/components/map';

/** One overlay per tile set, above an overlay of sea that shows wherever no set has an image. */
export function TileOverlays({tileDirectory}: {tileDirectory: string}) {
  const directoryUrl = `file://${encodeURI(tileDirectory)}`;
  const {tileSets, tileSizePx} = TILE_MANIFEST;

  // `offlineMode` must stay off: it reads only the library's cache and ignores `urlTemplate`.
  // `tileSize` is in image pixels, because over-zoom crops the parent image by it.
  return (
    <>
      <UrlTile
        urlTemplate={`${directoryUrl}/sea.png`}
        tileSize={tileSizePx}
        zIndex={0}
        shouldReplaceMapContent
      />
      {tileSets.map((tileSet, index) => (
        <UrlTile
          key={tileSet.contentHash}
          urlTemplate={`${directoryUrl}/{z}/{x}/{y}.png`}
          tileSize={tileSizePx}
          minimumZ={tileSet.minZoom}
          maximumNativeZ={tileSet.maxZoom}
          zIndex={index + 1}
        />
      ))}
    </>
  );
}
