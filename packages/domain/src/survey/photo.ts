export const GPS_FAILURE_LABELS = {
  noPermission: 'Location permission was off',
  noFix: 'No GPS signal',
  staleFix: 'The GPS fix was 2 minutes old or more',
  lowAccuracy: 'GPS accuracy was worse than 50 m',
  tooFar: 'More than 250 m from the property',
  noPin: 'The case had no map pin',
  mockedFix: 'The location was simulated',
  fromLibrary: 'Chosen from the photo library',
} as const;
export type GpsFailureReason = keyof typeof GPS_FAILURE_LABELS;

export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png'] as const;
export type PhotoContentType = (typeof PHOTO_CONTENT_TYPES)[number];

export const MARKUP_SHAPE_LABELS = {arrow: 'Arrow', ellipse: 'Ellipse'} as const;
export type MarkupShapeType = keyof typeof MARKUP_SHAPE_LABELS;

/**
 * Coordinates are fractions (0–1) of the upright image. An arrow points from (x1, y1) to (x2, y2);
 * an ellipse fills the rectangle with those opposite corners.
 */
export interface MarkupShape {
  id: string;
  type: MarkupShapeType;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** A photo's metadata. Its bytes are stored and uploaded separately, under the same `id`. */
export interface Photo {
  id: string;
  sha256: string;
  contentType: PhotoContentType;
  byteCount: number;
  /** For a library photo, `takenAt` and the position describe when and where it was attached. */
  takenAt: string;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  distanceFromPinM: number | null;
  wasPinSetOnSite: boolean;
  gpsVerified: boolean;
  gpsFailureReason: GpsFailureReason | null;
  caption: string;
  markup: MarkupShape[];
}
