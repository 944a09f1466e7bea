import type {MarkupShape, SurveyRecord} from '@dewmark/domain';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import {createDocumentCase, replaceSealHash} from '../../documents/fixtures';
import {buildFinalisedCorrection, buildPhoto, renameRooms} from '../../support/builders';
import {createOrientedJpeg, EXIF_ORIENTATIONS} from '../../support/orientedPhotos';
import {startTestServer} from '../../support/server';
import {extractText, locateColor} from './poppler';
import {SPACED_TEXTS, UNSPACED_TEXT} from './sampleTexts';

const server = await startTestServer();

async function downloadReport(fields: Partial<SurveyRecord>, photoBytes?: Buffer): Promise<Buffer> {
  const {lead, sealSurvey} = await createDocumentCase(server);
  const {reportPath} = await sealSurvey(fields, photoBytes);
  return (await lead.get(reportPath)).bytes;
}

describe('the reports of a corrected survey', async () => {
  const {lead, surveyor, caseId, sealSurvey} = await createDocumentCase(server);
  const original = await sealSurvey({photos: [buildPhoto()]});
  const correction = renameRooms(buildFinalisedCorrection(original.survey), 'Nursery');
  const {sealHash} = await surveyor.sealSurvey(correction);
  await sealSurvey();
  await lead.patch(`/cases/${caseId}`, {address: '1 Edited Street, Millbeck'});
  const text = extractText((await lead.get(`/surveys/${correction.id}/report`)).bytes);

  test('put the findings first and the seal last', () => {
    expect(text).toMatch(
      /Findings .* Rooms .* Readings .* Hazards .* Photos .* Version history .* Seal /,
    );
  });

  test.each([
    ['the sealed address', '14 Alder Road'],
    ['the reading', '20.0 °C 60% 12.0 °C 0.0 °C 12.0 °C 100% 0.60'],
    ['the GPS status', 'Photo 1 GPS verified'],
    ['the reason for the correction', 'The area was measured again'],
    ['what the correction changed', 'Bedroom → Nursery'],
    ['the seal hash', `Seal hash (SHA-256) ${sealHash}`],
    ['the decision-support statement', 'Decision support only'],
    ['the independence statement', 'is not a government product'],
  ])('give %s', (_description, expectedText) => {
    expect(text).toContain(expectedText);
  });

  test('mark the original as superseded', async () => {
    const {bytes} = await lead.get(original.reportPath);

    expect(extractText(bytes)).toContain('Superseded This survey was corrected. Use version 2');
  });

  test('do not treat a later visit as a correction', () => {
    expect(text).not.toContain('Superseded');
  });
});

test('warns that the history is incomplete when a correction does not match its seal', async () => {
  const {lead, surveyor, sealSurvey} = await createDocumentCase(server);
  const {survey, reportPath} = await sealSurvey();
  const {surveyId} = await surveyor.sealSurvey(buildFinalisedCorrection(survey));
  await replaceSealHash(server, surveyId);

  const {bytes} = await lead.get(reportPath);

  expect(extractText(bytes)).toContain('Version history may be incomplete');
});

describe('text', () => {
  function downloadWithReasons(reasons: string): Promise<Buffer> {
    return downloadReport({conclusion: {outcome: 'noHazard', reasons, causes: [], workItems: []}});
  }

  test.each(SPACED_TEXTS)('reads back %s unchanged', async (_description, reasons) => {
    expect(extractText(await downloadWithReasons(reasons))).toContain(reasons);
  });

  test('reads back a caption of 4,000 characters with no spaces', async () => {
    const pdf = await downloadReport({photos: [{...buildPhoto(), caption: UNSPACED_TEXT}]});

    expect(extractText(pdf).replaceAll(' ', '')).toContain(UNSPACED_TEXT);
  });
});

describe('photos', () => {
  const PHOTO_PAGE_NUMBER = 2;
  const RED = [255, 0, 0];
  const BLUE = [0, 0, 255];
  const MARKUP_YELLOW = [254, 200, 75];

  test.each(EXIF_ORIENTATIONS)('prints EXIF orientation %i upright', async orientation => {
    const jpeg = await createOrientedJpeg(orientation);

    const pdf = await downloadReport({photos: [buildPhoto(jpeg)]}, jpeg);

    const red = await locateColor(pdf, PHOTO_PAGE_NUMBER, RED);
    const blue = await locateColor(pdf, PHOTO_PAGE_NUMBER, BLUE);
    const black = await locateColor(pdf, PHOTO_PAGE_NUMBER, [0, 0, 0]);
    expect(blue.x - red.x).toBeGreaterThan(50);
    expect(black.y - red.y).toBeGreaterThan(70);
  });

  test('draws markup over the same part of a rotated photo', async () => {
    const jpeg = await createOrientedJpeg(6);
    const ellipse: MarkupShape = {id: 'a', type: 'ellipse', x1: 0.1, y1: 0.1, x2: 0.4, y2: 0.4};

    const pdf = await downloadReport({photos: [buildPhoto(jpeg, {markup: [ellipse]})]}, jpeg);

    const red = await locateColor(pdf, PHOTO_PAGE_NUMBER, RED);
    const markup = await locateColor(pdf, PHOTO_PAGE_NUMBER, MARKUP_YELLOW);
    expect(Math.hypot(markup.x - red.x, markup.y - red.y)).toBeLessThan(5);
  });

  test('prints a placeholder for a photo that cannot be decoded', async () => {
    const pdf = await downloadReport({photos: [buildPhoto()]});

    expect(extractText(pdf)).toContain('The stored photo cannot be read');
  });

  test('keeps a report of 150 photos that compress badly under 20 MB', async () => {
    const noise = {type: 'gaussian', mean: 128, sigma: 60} as const;
    const jpeg = await sharp({
      create: {width: 1000, height: 750, channels: 3, background: 'grey', noise},
    })
      .jpeg()
      .toBuffer();

    const pdf = await downloadReport(
      {photos: Array.from({length: 150}, () => buildPhoto(jpeg))},
      jpeg,
    );

    expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(150);
    expect(pdf.length).toBeLessThan(20_000_000);
  });
});
