import {computeDistanceM, describeGpsStatus, verifyGpsFix} from '../../src';
import type {GpsFix, GpsVerificationInput} from '../../src';

const NOW_MS = Date.parse('2027-01-08T10:00:00Z');
const PIN = {lat: 53.4, lng: -2.3};
const METRES_PER_DEGREE_OF_LATITUDE = 111_194.93;

function buildFix({ageS = 5, accuracyM = 8, distanceM = 0, isMocked = false} = {}): GpsFix {
  const lat = PIN.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE;
  return {lat, lng: PIN.lng, accuracyM, timestampMs: NOW_MS - ageS * 1000, isMocked};
}

function verifyCapture(fields: Partial<GpsVerificationInput>) {
  return verifyGpsFix({
    fix: buildFix(),
    nowMs: NOW_MS,
    caseRecord: {...PIN, pinSource: 'register'},
    hasPermission: true,
    isFromLibrary: false,
    ...fields,
  });
}

test('gives the GPS fields of a verified photo', () => {
  expect(verifyCapture({})).toEqual({
    lat: 53.4,
    lng: -2.3,
    accuracyM: 8,
    distanceFromPinM: 0,
    wasPinSetOnSite: false,
    gpsVerified: true,
    gpsFailureReason: null,
  });
});

test.each([{ageS: 119}, {accuracyM: 50}, {distanceM: 250}])('verifies a fix with %j', fields => {
  expect(verifyCapture({fix: buildFix(fields)}).gpsVerified).toBe(true);
});

test.each([
  [{ageS: 120}, 'staleFix'],
  [{ageS: -3600}, 'staleFix'],
  [{accuracyM: 51}, 'lowAccuracy'],
  [{distanceM: 251}, 'tooFar'],
  [{isMocked: true}, 'mockedFix'],
])('flags a fix with %j as %s', (fields, gpsFailureReason) => {
  expect(verifyCapture({fix: buildFix(fields)})).toMatchObject({
    gpsVerified: false,
    gpsFailureReason,
  });
});

test.each([
  ['noFix', {fix: null}, null],
  ['noPermission', {hasPermission: false}, null],
  ['noPin', {caseRecord: {lat: null, lng: null, pinSource: null}}, 53.4],
  ['fromLibrary', {isFromLibrary: true}, 53.4],
])('flags %s and keeps only a position that is available', (gpsFailureReason, fields, lat) => {
  expect(verifyCapture(fields)).toMatchObject({gpsVerified: false, gpsFailureReason, lat});
});

test('a degree of longitude at 60° north is half of one at the equator', () => {
  expect(computeDistanceM({lat: 60, lng: 0}, {lat: 60, lng: 0.01})).toBeCloseTo(556, 0);
});

test('describes an unverified photo with its reason', () => {
  expect(describeGpsStatus(verifyCapture({hasPermission: false}))).toEqual({
    label: 'GPS not verified',
    tone: 'warning',
    detail: 'Location permission was off.',
  });
});

test('says when the pin was set on site', () => {
  const photo = verifyCapture({caseRecord: {...PIN, pinSource: 'onSite'}});

  expect(describeGpsStatus(photo).detail).toContain('The pin was set on site.');
});
