import {describe, expect, test} from 'vitest';
import {buildDraftItem, buildDraftSurvey} from '../support/builders';
import {startTestServer} from '../support/server';
import {createDocumentCase, INVESTIGATION, replaceSealHash} from './fixtures';

const server = await startTestServer();

describe('refusals', () => {
  test('answers 404 for the report of a draft', async () => {
    const {surveyor, caseId} = await createDocumentCase(server);
    const draft = buildDraftSurvey(caseId);
    await surveyor.pushItems(caseId, [buildDraftItem(draft)]);

    expect((await surveyor.get(`/surveys/${draft.id}/report`)).status).toBe(404);
  });

  test('issues no report for a survey that does not match its seal', async () => {
    const {lead, sealSurvey} = await createDocumentCase(server);
    const {survey, reportPath} = await sealSurvey();
    await replaceSealHash(server, survey.id);

    expect(await lead.get(reportPath)).toMatchObject({status: 409, body: {code: 'seal_broken'}});
  });

  test.each([
    ['summary', {code: 'investigation_required'}],
    ['workCompleted', {code: 'investigation_required'}],
    ['safetyAdvice', {code: 'validation_failed', errors: [{field: 'isSafeToStay'}]}],
    ['noFurtherAction', {code: 'validation_failed', errors: [{field: 'reason'}]}],
    ['invoice', {code: 'validation_failed', errors: [{field: 'type'}]}],
  ])('says what the %s letter of a new case lacks', async (type, expectedProblem) => {
    const {lead, lettersPath} = await createDocumentCase(server);

    expect((await lead.get(`${lettersPath}/${type}`)).body).toMatchObject(expectedProblem);
  });
});

describe('an investigated case', async () => {
  const {surveyor, secondSurveyor, recordEvent, sealSurvey, lettersPath, bundlePath} =
    await createDocumentCase(server);
  const {reportPath} = await sealSurvey();
  await recordEvent(INVESTIGATION);
  const downloads: [string, string, string][] = [
    ['survey-report-999000000001-v1.pdf', reportPath, 'application/pdf'],
    ['written-summary-999000000001.pdf', `${lettersPath}/summary`, 'application/pdf'],
    ['evidence-999000000001.zip', bundlePath, 'application/zip'],
  ];

  test.each(downloads)('hides %s from another surveyor', async (_fileName, path) => {
    expect((await secondSurveyor.get(path)).status).toBe(404);
  });

  test.each(downloads)('sends %s to its surveyor', async (fileName, path, contentType) => {
    const {headers, bytes} = await surveyor.get(path);

    expect(headers.get('Content-Type')).toBe(contentType);
    expect(headers.get('Content-Disposition')).toContain(fileName);
    expect(bytes.includes('%%EOF')).toBe(true);
  });
});
