import {createSealedCase, tamperWithNextPull} from '../../support/sealedCase';
import {openPhoto} from '../../pages/camera';
import {openCase} from '../../pages/cases';
import {fillFields, pressButton} from '../../pages/controls';
import {getVisibleText, openAudit, openReport, verifyChain} from '../../pages/report';
import {completeMinimalSurvey, startSurvey} from '../../pages/wizard';
import {expect, test} from '../../support/fixtures';
import {getSeededAccount} from '../../support/seededAccounts';

test('sealed report, correction and audit', async ({page, device, saveScreenshot}) => {
  await device.signIn(getSeededAccount('lead'));
  await page.getByRole('searchbox').fill('14 Alder');
  await openCase(page, '14 Alder Road');
  await openReport(page, 2);
  await saveScreenshot('report-sealed');
  await pressButton(page, 'Go to Rooms');
  await saveScreenshot('report-rooms');

  await pressButton(page, 'Correction');
  await saveScreenshot('correction');
  await fillFields(page, {Reason: 'Typo'});
  await pressButton(page, 'Start correction');
  await saveScreenshot('correction-invalid');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');

  await pressButton(page, 'Go to Photos');
  await saveScreenshot('report-photos');
  await device.setOffline(true);
  await openPhoto(page, 1);
  await saveScreenshot('report-viewer-offline');
  await pressButton(page, 'Close photo');
  await page.getByText('Previous seal hash').scrollIntoViewIfNeeded();
  await saveScreenshot('report-seal');

  await pressButton(page, 'Corrects version 1');
  await saveScreenshot('report-superseded');
  await openAudit(page);
  await saveScreenshot('audit-unchecked');
  await verifyChain(page);
  await saveScreenshot('audit-intact');
});

test('broken chain, voided entry and returned survey', async ({
  page,
  device,
  api,
  organisation,
  saveScreenshot,
}) => {
  const {caseId, surveyId} = await createSealedCase(api, organisation.surveyor);
  const occurredAt = new Date().toISOString();
  await api.recordEvent(caseId, {
    type: 'accessAttempted',
    occurredAt,
    method: 'visit',
    result: 'cardLeft',
    note: '',
  });
  const eventId = (await api.getCase(caseId)).events[0]!.id;
  await api.recordEvent(caseId, {
    type: 'eventVoided',
    occurredAt,
    eventId,
    reason: 'Logged on the wrong case',
  });
  await api.recordEvent(caseId, {
    type: 'surveyReturned',
    occurredAt,
    surveyId,
    comment: 'Please add the bathroom.',
  });
  await tamperWithNextPull(page);
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await device.setOffline(true);
  await openReport(page, 1);
  await saveScreenshot('report-returned');
  await pressButton(page, 'Go to Readings');
  await saveScreenshot('report-photo-unavailable');
  await openAudit(page);
  await verifyChain(page);
  await pressButton(page, 'Share report');
  await saveScreenshot('audit-break');
});

test('queued and refused seals', async ({page, device, api, organisation, saveScreenshot}) => {
  await api.createCase();
  await device.signIn(organisation.surveyor);
  await openCase(page, '14 Alder Road');
  await device.setOffline(true);
  await startSurvey(page);
  await completeMinimalSurvey(page);
  await saveScreenshot('report-queued');
  await openAudit(page);
  await saveScreenshot('audit-nothing-sealed');
  await pressButton(page, 'Go back');

  // The server refuses the photo, because these bytes do not match its hash.
  await page.route('**/photos/*', route => route.continue({postData: 'damaged'}));
  await device.setOffline(false);
  await expect(getVisibleText(page, 'Seal failed')).toBeVisible();
  await saveScreenshot('report-seal-failed');
});
