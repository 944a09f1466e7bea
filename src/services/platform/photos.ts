import type {PhotoContentType} from '@dewmark/domain';
import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Permission} from './permissions';

/** An unencrypted file from the camera or the library. It exists only until it is saved. */
export interface TemporaryPhoto {
  /** Usable as the source of an `Image`. */
  uri: string;
  contentType: PhotoContentType;
}

export interface PhotoContent {
  bytes: Uint8Array;
  /** Lower-case hex. */
  sha256: string;
  /** An upright JPEG whose longer side is `THUMBNAIL_SIZE_PX`. */
  thumbnailBytes: Uint8Array;
}

export const THUMBNAIL_SIZE_PX = 360;

export interface PhotoFiles {
  readPhoto(photo: TemporaryPhoto): Promise<PhotoContent>;
  deletePhoto(photo: TemporaryPhoto): Promise<void>;
  /** Deletes the files of captures that were interrupted before they were saved. */
  deleteTemporaryPhotos(): Promise<void>;
  /** Returns the lower-case hex SHA-256, computed off the JavaScript thread. */
  hashBytes(bytes: Uint8Array): Promise<string>;
  getFreeByteCount(): Promise<number>;
}

export interface PhotoLibrary {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<TemporaryPhoto | null>;
}

export interface CameraHandle {
  capturePhoto(): Promise<TemporaryPhoto>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady(capabilities: {hasTorch: boolean}): void;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraService extends Permission {
  CameraView: ComponentType<CameraViewProps>;
}
