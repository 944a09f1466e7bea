import type {Position} from '@dewmark/domain';
import type {ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface MapViewport {
  center: Position;
  /** Web Mercator zoom level for 256 dp tiles. */
  zoom: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  accessibilityLabel: string;
  content: ReactElement;
  onPress?(): void;
}

export interface TileMapHandle {
  setViewport(viewport: MapViewport): void;
}

/** A map drawn from the tiles bundled with the app. */
export interface TileMapProps {
  ref?: Ref<TileMapHandle>;
  initialViewport: MapViewport;
  markers: readonly MapMarker[];
  isInteractive: boolean;
  onViewportChange?(viewport: MapViewport): void;
  style?: StyleProp<ViewStyle>;
}
