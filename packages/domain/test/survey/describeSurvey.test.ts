import {createInstrument, describePhoto, describeSurvey, formatSurveyCounts} from '../../src';
import type {DescribedField, SurveyRecord, SurveySectionId} from '../../src';
import {buildFullSurvey} from './buildFullSurvey';
import {buildPhoto, buildSurvey, buildSurveyWithReading} from './builders';

function getFirstItem(sectionId: SurveySectionId, survey: SurveyRecord = buildFullSurvey()) {
  return describeSurvey(survey).find(section => section.id === sectionId)?.items[0];
}

function indexValues(fields: readonly DescribedField[] = []): Record<string, string> {
  return Object.fromEntries(fields.map(({label, value}) => [label, value]));
}

test('omits sections with nothing to show', () => {
  const sections = describeSurvey(
    buildSurvey({instruments: [createInstrument({id: 'moistureMeter'})]}),
  );

  expect(sections.map(section => section.title)).toEqual(['Visit', 'Property', 'Rooms']);
});

test('formats the values and results of a reading', () => {
  expect(indexValues(getFirstItem('readings')?.fields)).toEqual({
    'Air temperature': '19.0 °C',
    'Relative humidity': '62%',
    'Surface temperature': '13.4 °C',
    'External temperature': '4.0 °C',
    'Dew point': '11.6 °C',
    'Surface RH': '89%',
    fRsi: '0.63',
    'Minimum fRsi': '0.73',
  });
});

test.each([
  ['context', 'Occupants', '0'],
  ['rooms', 'Extractor fan', 'Weak'],
  ['moistureReadings', 'Moisture', '22% WME'],
  ['instruments', 'Calibrated', '1 Sep 2026'],
  ['fabric', 'U-value', '1.82 W/m²K'],
  ['hazards', 'Hazard score', '1,630'],
  ['hazards', 'Likelihood of harm', '1 in 3'],
  ['radon', 'Annual average', '230 Bq/m³'],
  ['airQuality', 'Duration', '2 hours'],
  ['asbestos', 'Damage', 'Good condition (0)'],
  ['conclusion', 'Causes', 'Cold bridge'],
  ['works', 'Trade', 'Damp specialist'],
] as const)('%s shows "%s" as "%s"', (sectionId, label, expected) => {
  expect(indexValues(getFirstItem(sectionId)?.fields)[label]).toBe(expected);
});

test.each([
  ['propertyChecks', 'Defective', 'danger'],
  ['readings', 'Fail', 'danger'],
  ['hazards', 'High · C', 'danger'],
  ['roomTemperatures', 'Serious risk', 'danger'],
  ['conclusion', 'Significant hazard', 'warning'],
  ['photos', 'GPS verified', 'success'],
] as const)('%s has the status "%s"', (sectionId, label, tone) => {
  expect(getFirstItem(sectionId)?.status).toEqual({label, tone});
});

test('says why a reading has no pass or fail', () => {
  expect(getFirstItem('readings', buildSurveyWithReading({externalTempC: 18}))?.status).toEqual({
    label: 'Temperature difference too small',
    tone: 'neutral',
  });
});

test('an item carries its photo ids, and the photo names that item', () => {
  expect(getFirstItem('readings')?.photoIds).toEqual(['photo-1']);
  expect(getFirstItem('photos')).toMatchObject({
    key: 'photo-1',
    parentTitle: 'Bedroom 2 · North wall',
  });
});

test('describes when and where a photo was taken', () => {
  expect(indexValues(describePhoto(buildPhoto()))).toMatchObject({
    Taken: '8 Jan 2027, 10:15',
    Position: '53.40000, -2.30000',
    Accuracy: '±8 m',
    'Distance from pin': '12 m',
    'SHA-256': 'a'.repeat(64),
  });
});

test('labels the time of a library photo as attached, not taken', () => {
  const photo = buildPhoto({gpsVerified: false, gpsFailureReason: 'fromLibrary'});

  expect(describePhoto(photo)[0]).toMatchObject({label: 'Attached', value: '8 Jan 2027, 10:15'});
});

test('counts rooms, readings and photos in one line', () => {
  expect(formatSurveyCounts(buildFullSurvey())).toBe('1 room · 1 reading · 4 photos');
});
