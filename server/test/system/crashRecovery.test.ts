import type {ChainEntry, ChainVerification} from '@dewmark/domain';
import {expect, test, vi} from 'vitest';
import {startSession} from '../../src/modules/auth/sessions';
import {buildFinalisedSurvey, buildSealItem} from '../support/builders';
import {type Client, createClient} from '../support/client';
import {createTestOrganisation} from '../support/organisation';
import {pushUntilSealed} from '../support/pushUntilSealed';
import {startTestServer} from '../support/server';
import {startServerProcess} from './serverProcess';

const KILL_COUNT = 20;
const SEALS_BETWEEN_KILLS = 10;
/** Two devices work at each property, so that seals contend for its chain. */
const UPRNS = ['1', '2', '3', '4'];

// This in-process server only sets up and inspects the database that the killed processes use.
const server = await startTestServer({getCurrentTime: () => new Date().toISOString()});

/** Keeps its outbox item until it is acknowledged, and then queues the next. */
function createDevice(caseId: string, acknowledgedEntries: ChainEntry[]) {
  let item = buildSealItem(buildFinalisedSurvey(caseId));

  async function sealNextSurvey(client: Client): Promise<void> {
    acknowledgedEntries.push(await pushUntilSealed(client, caseId, item));
    item = buildSealItem(buildFinalisedSurvey(caseId));
  }

  async function sealUntilDisconnected(client: Client): Promise<void> {
    try {
      for (;;) {
        await sealNextSurvey(client);
      }
    } catch (error) {
      // fetch reports a lost connection as a TypeError. Any other error is a refusal.
      expect(error).toBeInstanceOf(TypeError);
    }
  }

  return {sealNextSurvey, sealUntilDisconnected};
}

function listSealKeys(entries: Pick<ChainEntry, 'surveyId' | 'sealHash'>[]): string[] {
  return entries.map(({surveyId, sealHash}) => `${surveyId}:${sealHash}`).sort();
}

test('killing the server 20 times under sealing load loses and duplicates no seal', async () => {
  const {lead, surveyor} = await createTestOrganisation(server);
  const {accessToken} = await startSession(server.context, surveyor, 'Test tablet');
  const cases = await Promise.all([...UPRNS, ...UPRNS].map(uprn => surveyor.createCase({uprn})));
  const acknowledgedEntries: ChainEntry[] = [];
  const devices = cases.map(({id}) => createDevice(id, acknowledgedEntries));

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const serverProcess = await startServerProcess(server);
    const client = createClient(serverProcess, () => accessToken);
    const targetCount = acknowledgedEntries.length + SEALS_BETWEEN_KILLS;
    const load = Promise.all(devices.map(device => device.sealUntilDisconnected(client)));
    await vi.waitUntil(() => acknowledgedEntries.length >= targetCount, {
      timeout: 60_000,
      interval: 7,
    });
    await serverProcess.kill();
    await load;
  }
  await Promise.all(devices.map(device => device.sealNextSurvey(surveyor)));

  const storedEntries = await server.context.database
    .selectFrom('seals')
    .select(['surveyId', 'sealHash'])
    .execute();
  expect(listSealKeys(storedEntries)).toEqual(listSealKeys(acknowledgedEntries));
  const verifications = await Promise.all(
    UPRNS.map(uprn => lead.get<ChainVerification>(`/properties/${uprn}/verification`)),
  );
  expect(verifications.map(({body}) => body.isIntact)).toEqual([true, true, true, true]);
});
