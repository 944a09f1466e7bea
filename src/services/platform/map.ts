import type {Position} from '@dewmark/domain';
import type {ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Size} from '../../shared/utils/geometry';

export interface MapViewport {
  center: Position;
  /** Web Mercator zoom level for 256 dp tiles. */
  zoom: number;
}

export interface MapMarker {
  id: string;
  position: Position;
  /** The box in which `content` is centred, which is also the touch target. */
  size: Size;
  /** The point of the box that lies on `position`: `bottom` for a pin, `center` for a cluster. */
  anchor: 'bottom' | 'center';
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
  /** Called when a gesture or `setViewport` has finished, not on every frame. */
  onViewportChange?(viewport: MapViewport): void;
  style?: StyleProp<ViewStyle>;
}
