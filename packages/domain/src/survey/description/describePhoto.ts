import {formatByteCount, formatNumber, formatPosition} from '../../text';
import {formatDateTime} from '../../time';
import type {PhotoGpsFields} from '../calculations';
import type {Assessment} from '../guidance';
import {GPS_FAILURE_LABELS, MARKUP_SHAPE_LABELS} from '../photo';
import type {Photo, PhotoContentType} from '../photo';
import {describeGenerated, describeNote, describeText} from './model';
import type {DescribedField} from './model';

const FILE_TYPE_LABELS: Record<PhotoContentType, string> = {
  'image/jpeg': 'JPEG',
  'image/png': 'PNG',
};

/** Rounds up, so that a distance just over a limit never reads as the limit itself. */
function formatMetres(distanceM: number): string {
  return `${formatNumber(Math.ceil(distanceM))} m`;
}

/** Returns, for example, "±8 m". */
export function formatGpsAccuracy(accuracyM: number): string {
  return `±${formatMetres(accuracyM)}`;
}

export function describeGpsStatus(photo: PhotoGpsFields): Assessment {
  const pinNote = photo.wasPinSetOnSite ? ' The pin was set on site.' : '';
  if (photo.gpsVerified) {
    return {
      label: 'GPS verified',
      tone: 'success',
      detail: `Taken within range of the property’s pin.${pinNote}`,
    };
  }
  const reason = GPS_FAILURE_LABELS[photo.gpsFailureReason ?? 'noFix'];
  return {label: 'GPS not verified', tone: 'warning', detail: `${reason}.${pinNote}`};
}

/** Returns a photo's caption, time, position, GPS status and hash. */
export function describePhoto(photo: Photo): DescribedField[] {
  const {lat, lng, markup} = photo;
  const timeLabel = photo.gpsFailureReason === 'fromLibrary' ? 'Attached' : 'Taken';
  const file = `${FILE_TYPE_LABELS[photo.contentType]}, ${formatByteCount(photo.byteCount)}`;
  const shapeNames = markup.map(shape => MARKUP_SHAPE_LABELS[shape.type]).join(', ');
  return [
    describeNote('Caption', photo.caption),
    describeGenerated(timeLabel, photo.takenAt, formatDateTime),
    describeGenerated('Position', lat === null || lng === null ? null : {lat, lng}, formatPosition),
    describeGenerated('Accuracy', photo.accuracyM, formatGpsAccuracy),
    describeGenerated('Distance from pin', photo.distanceFromPinM, formatMetres),
    describeText('Markup', shapeNames, {rawValue: markup}),
    describeText('File', file, {isGenerated: true}),
    describeText('GPS', describeGpsStatus(photo).detail, {isGenerated: true, isLongText: true}),
    describeText('SHA-256', photo.sha256, {isGenerated: true, isLongText: true}),
  ].filter(field => field !== null);
}
