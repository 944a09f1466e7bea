import {buildReportRows} from '../../../src/features/audit/reportRows';
import {buildPhoto, buildSurveyRecord} from '../../support/builders';

test('puts the findings and hazards before the evidence', () => {
  const rows = buildReportRows(buildSurveyRecord('case', [buildPhoto()]));

  expect(rows.filter(row => 'title' in row).map(row => row.title)).toEqual([
    'Findings',
    'Hazards',
    'Visit',
    'Property',
    'Rooms',
    'Readings',
    'Photos',
  ]);
});

test('gives a photo the same number at its reading and in the Photos section', () => {
  const rows = buildReportRows(buildSurveyRecord('case', [buildPhoto(), buildPhoto()]));

  const photos = rows.filter(row => 'photos' in row).flatMap(row => row.photos);

  expect(photos.map(({name}) => name)).toEqual(['Photo 1', 'Photo 2', 'Photo 1', 'Photo 2']);
});
