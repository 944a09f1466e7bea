import type {CaseRecord, Position} from '../../cases/types';
import type {GpsFailureReason, Photo} from '../photo';
import {roundToDecimals} from './rounding';

const STALE_FIX_AGE_MS = 120_000;
const MAX_ACCURACY_M = 50;
const MAX_DISTANCE_FROM_PIN_M = 250;
const EARTH_RADIUS_M = 6_371_000;

export interface GpsFix extends Position {
  accuracyM: number;
  /** When the receiver obtained the fix, which can be long before it was delivered. */
  timestampMs: number;
  isMocked: boolean;
}

export interface GpsVerificationInput {
  fix: GpsFix | null;
  /** The time of capture. */
  nowMs: number;
  caseRecord: Pick<CaseRecord, 'lat' | 'lng' | 'pinSource'>;
  hasPermission: boolean;
  isFromLibrary: boolean;
}

export type PhotoGpsFields = Pick<
  Photo,
  | 'lat'
  | 'lng'
  | 'accuracyM'
  | 'distanceFromPinM'
  | 'wasPinSetOnSite'
  | 'gpsVerified'
  | 'gpsFailureReason'
>;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceM(from: Position, to: Position): number {
  const latTerm = Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2;
  const lngTerm = Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  const lngScale = Math.cos(convertToRadians(from.lat)) * Math.cos(convertToRadians(to.lat));
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latTerm + lngScale * lngTerm)));
}

/** Returns why `fix` cannot be trusted as the current position, regardless of any pin. */
export function findGpsFixProblem(fix: GpsFix | null, nowMs: number): GpsFailureReason | null {
  if (fix === null) {
    return 'noFix';
  }
  if (fix.isMocked) {
    return 'mockedFix';
  }
  // The absolute age, so that setting the device clock back does not make an old fix fresh.
  if (Math.abs(nowMs - fix.timestampMs) >= STALE_FIX_AGE_MS) {
    return 'staleFix';
  }
  return fix.accuracyM <= MAX_ACCURACY_M ? null : 'lowAccuracy';
}

function findDistanceProblem(distanceFromPinM: number | null): GpsFailureReason | null {
  if (distanceFromPinM === null) {
    return 'noPin';
  }
  return distanceFromPinM <= MAX_DISTANCE_FROM_PIN_M ? null : 'tooFar';
}

function findFailureReason(
  input: GpsVerificationInput,
  distanceFromPinM: number | null,
): GpsFailureReason | null {
  if (input.isFromLibrary) {
    return 'fromLibrary';
  }
  if (!input.hasPermission) {
    return 'noPermission';
  }
  return findGpsFixProblem(input.fix, input.nowMs) ?? findDistanceProblem(distanceFromPinM);
}

/** Returns the GPS fields of a photo. An unverified photo keeps the position that was available. */
export function verifyGpsFix(input: GpsVerificationInput): PhotoGpsFields {
  const {lat, lng, pinSource} = input.caseRecord;
  const fix = input.hasPermission ? input.fix : null;
  const distanceFromPinM =
    fix === null || lat === null || lng === null
      ? null
      : roundToDecimals(computeDistanceM(fix, {lat, lng}), 1);
  const gpsFailureReason = findFailureReason(input, distanceFromPinM);
  return {
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    accuracyM: fix?.accuracyM ?? null,
    distanceFromPinM,
    wasPinSetOnSite: pinSource === 'onSite',
    gpsVerified: gpsFailureReason === null,
    gpsFailureReason,
  };
}
