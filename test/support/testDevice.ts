import type {CaseRecord, Photo} from '@dewmark/domain';
import {createSessionManager, type CapturedPhoto, type Session} from '../../src/services/session';
import {addReadingWithPhoto, addRequiredContent, buildCaseRecord, VERIFIED_GPS} from './builders';
import {createFakeServices, type TestServer} from './fakeServices';
import type {TestUser} from './organisation';

export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error(`Expected a value, received ${value}`);
  }
  return value;
}

/** The app's services on a fake tablet. Call `dispose` after the test. */
export function createTestDevice(server: TestServer) {
  const services = createFakeServices(server);

  const device = {
    ...services,
    manager: createSessionManager(services),

    get session(): Session {
      const state = device.manager.getState();
      if (state.status !== 'signedIn') {
        throw new Error(`Expected status signedIn, received ${state.status}`, {
          cause: services.diagnostics.errors[0],
        });
      }
      return state.session;
    },

    async signIn({orgCode, username, password}: TestUser): Promise<void> {
      await device.manager.signIn({orgCode, username, password});
      await device.sync();
    },

    sync: (): Promise<void> => device.session.sync.syncNow(),
    getSummary: () => device.session.sync.getSummary(),
    getCase: async (caseId: string) => requireValue(await device.session.cases.getCase(caseId)),
    getSurvey: async (surveyId: string) =>
      requireValue(await device.session.surveys.getSurvey(surveyId)),

    /** Ends the process with no lifecycle callback. The disk and the keychain survive. */
    async kill(): Promise<void> {
      services.disk.dropConnections();
      await device.manager.close();
      device.manager = createSessionManager(services);
    },

    async restart(): Promise<void> {
      await device.kill();
      await device.manager.restoreSession();
    },

    async dispose(): Promise<void> {
      await device.manager.close();
      services.disk.erase();
    },

    capturePhoto(bytes?: Uint8Array): CapturedPhoto {
      return {
        file: services.photoFiles.createFile(bytes),
        takenAt: device.session.getNow(),
        gps: VERIFIED_GPS,
      };
    },

    createCase: (fields?: Partial<CaseRecord>): Promise<string> =>
      device.session.cases.createCase(buildCaseRecord(fields)),

    async pushCaseEdit(caseId: string, fields: Partial<CaseRecord>): Promise<void> {
      await device.session.cases.editCase(caseId, record => ({...record, ...fields}));
      await device.sync();
    },

    async sealSurvey(surveyId: string): Promise<void> {
      await device.session.surveys.finaliseSurvey(surveyId);
      await device.sync();
    },

    /** Adds a reading with a new photo. */
    async addPhoto(surveyId: string, bytes?: Uint8Array): Promise<Photo> {
      const {photos} = await device.session.surveys.attachPhoto(
        surveyId,
        device.capturePhoto(bytes),
        addReadingWithPhoto,
      );
      return requireValue(photos.at(-1));
    },

    /** Starts a draft that can be finalised. */
    async createDraft(caseId: string, {photoCount = 0} = {}): Promise<string> {
      const surveyId = await device.session.surveys.startSurvey(caseId);
      await device.session.surveys.editSurvey(surveyId, addRequiredContent);
      for (let index = 0; index < photoCount; index += 1) {
        await device.addPhoto(surveyId);
      }
      return surveyId;
    },

    async createFinalisedSurvey(caseId: string, {photoCount = 0} = {}): Promise<string> {
      const surveyId = await device.createDraft(caseId, {photoCount});
      await device.session.surveys.finaliseSurvey(surveyId);
      return surveyId;
    },

    async createSealedSurvey(caseId: string, {photoCount = 0} = {}): Promise<string> {
      const surveyId = await device.createFinalisedSurvey(caseId, {photoCount});
      await device.sync();
      return surveyId;
    },
  };
  return device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
