import {extractCaseRecord, extractSurveyRecord} from '@dewmark/domain';
import fc from 'fast-check';
import type {Case} from '../../../../src/services/api/types';
import type {CaseDetail} from '../../../../src/services/session';
import {
  SERVER_START_TIMEOUT_MS,
  startRealServer,
  type RealServer,
} from '../../../support/realServer';
import {requireValue} from '../../../support/testDevice';
import {runCommand, sequenceArbitrary, type Command} from './commands';
import {
  createDeviceGroup,
  createScenario,
  drainOutboxes,
  type DeviceGroup,
  type Scenario,
} from './scenario';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 8);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 30_000;
/** Signing in hashes passwords, which is slow, so consecutive sequences share their devices. */
const SCENARIOS_PER_GROUP = 25;

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server.stop());

function summariseCase(content: Case | CaseDetail) {
  const surveys = content.surveys.map(survey => {
    const {id, status, version, sealHash} = survey;
    return [
      id,
      {
        status,
        version,
        sealHash,
        record: 'record' in survey ? survey.record : extractSurveyRecord(survey),
      },
    ];
  });
  return {
    record: extractCaseRecord(content),
    revision: content.revision,
    eventIds: content.events.map(event => event.id),
    surveys: Object.fromEntries(surveys),
  };
}

async function expectConvergence({devices}: Scenario, serverCases: Case[]): Promise<void> {
  for (const {session, diagnostics} of devices) {
    expect(diagnostics.errors).toEqual([]);
    expect(session.sync.getSummary()).toMatchObject({
      failedItems: [],
      queuedCases: [],
      lastError: null,
    });
    for (const serverCase of serverCases) {
      const canRead = session.user.role === 'lead' || session.user.id === serverCase.assigneeId;
      const deviceCase = await session.cases.getCase(serverCase.id);
      expect(deviceCase && summariseCase(deviceCase)).toEqual(
        canRead ? summariseCase(serverCase) : null,
      );
    }
  }
}

async function expectLinearChain({leadDevice, uprn}: Scenario, serverCases: Case[]): Promise<void> {
  const sealedSurveys = serverCases
    .flatMap(({surveys}) => surveys)
    .filter(survey => survey.status === 'sealed');
  const parentIds = sealedSurveys.flatMap(survey => survey.parentId ?? []);
  const entries = await leadDevice.session.chain.listHeldEntries(uprn);

  expect(entries.map(entry => entry.surveyId).sort()).toEqual(
    sealedSurveys.map(survey => survey.id).sort(),
  );
  expect(parentIds).toEqual([...new Set(parentIds)]);
  expect(await leadDevice.session.chain.verifyOnDevice(uprn)).toMatchObject({firstBreak: null});
  expect(await leadDevice.session.chain.verifyOnServer(uprn)).toMatchObject({firstBreak: null});
}

async function checkSequence(group: DeviceGroup, commands: Command[]): Promise<void> {
  const scenario = await createScenario(group);
  for (const command of commands) {
    await runCommand(scenario, command);
  }
  await drainOutboxes(scenario);

  const responses = await Promise.all(
    scenario.caseIds.map(id =>
      group.leadDevice.session.api.GET('/cases/{id}', {params: {path: {id}}}),
    ),
  );
  const serverCases = responses.map(response => requireValue(response.data));
  await expectConvergence(scenario, serverCases);
  expect(scenario.ledger.listLostValues(serverCases)).toEqual([]);
  await expectLinearChain(scenario, serverCases);
}

test(
  `three devices converge, lose no value and seal each survey once (seed ${SEED}, ${RUN_COUNT} sequences)`,
  async () => {
    let reusableGroup: DeviceGroup | null = null;

    const property = fc.asyncProperty(fc.noBias(sequenceArbitrary), async commands => {
      const group =
        reusableGroup ?? (await createDeviceGroup({baseUrl: server.baseUrl, sendRequest: fetch}));
      // The devices of a failed sequence are not reused while fast-check shrinks it.
      reusableGroup = null;
      await checkSequence(group, commands);
      reusableGroup = group.scenarioCount < SCENARIOS_PER_GROUP ? group : null;
    });

    await fc.assert(property, {seed: SEED, numRuns: RUN_COUNT, includeErrorInReport: true});
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
