import {createTestOrganisation} from '../../support/organisation';
import {
  runAndRestoreBackup,
  SERVER_START_TIMEOUT_MS,
  startRealServer,
  type RealServer,
} from '../../support/realServer';
import {addSignedInDevice} from '../../support/testBed';

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server.stop());

test(
  'a device that is ahead of a PostgreSQL backup returns its drafts, photos and seals',
  async () => {
    const testServer = {baseUrl: server.baseUrl, sendRequest: fetch};
    const {surveyor, lead} = await createTestOrganisation(server.baseUrl);
    const device = await addSignedInDevice(testServer, surveyor);
    const caseId = await device.createCase({uprn: '7'});
    await device.createSealedSurvey(caseId);
    const draftPhoto = await runAndRestoreBackup(server, async () => {
      const photo = await device.addPhoto(await device.createDraft(caseId));
      await device.createSealedSurvey(caseId, {photoCount: 1});
      return photo;
    });

    await device.sync();

    const {session, getCase} = await addSignedInDevice(testServer, lead);
    const {surveys, auditEvents} = await getCase(caseId);
    expect(surveys.map(survey => survey.status)).toEqual(['sealed', 'sealed', 'draft']);
    expect(auditEvents.map(event => event.action)).toContain('lostSealRecorded');
    expect(await session.photos.getPhotoUri(caseId, draftPhoto, 'original')).toMatch(
      /^data:image\/jpeg/,
    );
    expect(await session.chain.verifyOnServer('7')).toMatchObject({
      isIntact: true,
      checkedPhotoCount: 1,
    });
  },
  SERVER_START_TIMEOUT_MS,
);
