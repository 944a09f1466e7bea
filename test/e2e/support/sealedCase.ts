import {randomUUID} from 'node:crypto';
import {createCorrection, type SurveyRecord} from '@dewmark/domain';
import type {Page} from '@playwright/test';
import {uploadPhoto} from '../../../src/services/api/endpoints/photos.api';
import {pushItems} from '../../../src/services/api/endpoints/sync.api';
import {buildSealItem} from '../../../src/services/sync/outboxItems';
import {
  buildJpegBytes,
  buildPhoto,
  buildSurveyRecord,
  setReasons,
  TEST_NOW,
} from '../../support/builders';
import type {TestUser} from '../../support/organisation';
import type {OrganisationApi} from './api';

const CORRECTION_REASON = 'Cause confirmed after the roof was inspected';
const FIRST_VERSION_REASONS = 'Condensation on a cold wall';

/** Seals version 1 of a survey of 14 Alder Road, as if `surveyor` had used another device. */
export async function createSealedCase(
  api: OrganisationApi,
  surveyor: TestUser,
  {photoCount = 1} = {},
) {
  const client = api.createUserClient(surveyor);
  const {id: caseId} = await api.createCase();
  const photos = await Promise.all(
    Array.from({length: photoCount}, async () => {
      const bytes = buildJpegBytes();
      const photo = buildPhoto(bytes);
      await uploadPhoto(client, {...photo, caseId, bytes});
      return photo;
    }),
  );
  const survey = setReasons(FIRST_VERSION_REASONS)(buildSurveyRecord(caseId, photos));

  async function sealSurvey(record: SurveyRecord): Promise<void> {
    const {chain} = await api.getCase(caseId);
    const item = buildSealItem(randomUUID(), {...record, finalisedAt: TEST_NOW});
    await pushItems(client, {caseId, items: [item], chainHead: chain.at(-1)?.sealHash ?? null});
  }

  function sealCorrection(): Promise<void> {
    const correction = createCorrection(survey, {
      id: randomUUID(),
      reason: CORRECTION_REASON,
      startedAt: TEST_NOW,
    });
    return sealSurvey(setReasons('Rain through a slipped slate')(correction));
  }

  await sealSurvey(survey);
  return {caseId, surveyId: survey.id, sealCorrection};
}

/** Changes version 1's sealed text in the next pull, as an edit in the server's database would. */
export async function tamperWithNextPull(page: Page): Promise<void> {
  await page.route(
    '**/sync/pull*',
    async route => {
      const response = await route.fetch();
      const body = (await response.text()).replaceAll(FIRST_VERSION_REASONS, 'Nothing was found');
      await route.fulfill({response, body});
    },
    {times: 1},
  );
}
