import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {expect, test} from 'vitest';
import {createLogger} from '../../src/logger';
import {CHAIN_BATCH_SIZE, startChainChecks} from '../../src/modules/overview/chainChecks';
import type {Overview} from '../../src/modules/overview/schemas';
import {buildFinalisedSurvey} from '../support/builders';
import type {Client} from '../support/client';
import {createAssignedCase, createTestOrganisation} from '../support/organisation';
import {NOW, startTestServer} from '../support/server';
import {deleteSeal} from '../support/tampering';

const server = await startTestServer({logger: createLogger('error')});

async function createChain(lead: Client, uprn: string) {
  const {id} = await lead.createCase({uprn});
  return lead.sealSurvey(buildFinalisedSurvey(id));
}

async function runChainCheck(lead: Client) {
  await startChainChecks(server.context);
  await server.runJobs();
  return (await lead.get<Overview>('/overview')).body.chainCheck;
}

test('verifies every chain once when they fill more than one batch', async () => {
  const {lead} = await createTestOrganisation(server);
  const uprns = Array.from({length: CHAIN_BATCH_SIZE + 1}, (_, index) => String(index + 1));
  await Promise.all(uprns.map(uprn => createChain(lead, uprn)));

  expect(await runChainCheck(lead)).toEqual({
    finishedAt: NOW,
    intactCount: 26,
    failureCount: 0,
    failures: [],
  });
});

test('does not count a property with no seal', async () => {
  const {lead} = await createAssignedCase(server);

  expect(await runChainCheck(lead)).toMatchObject({intactCount: 0, failureCount: 0});
});

test('reports a chain whose only seal was deleted since the previous check', async () => {
  const {lead} = await createTestOrganisation(server);
  const entry = await createChain(lead, '1');
  await createChain(lead, '2');
  await runChainCheck(lead);

  await deleteSeal(server, entry);

  expect(await runChainCheck(lead)).toMatchObject({
    intactCount: 1,
    failureCount: 1,
    failures: [{uprn: '1', reason: 'entryMissing'}],
  });
});

test('reports a chain whose storage cannot be read', async () => {
  const {lead, orgId} = await createAssignedCase(server);

  await writeFile(path.join(server.photoDirectory, orgId), 'a file in place of the directory');

  expect(await runChainCheck(lead)).toMatchObject({
    failures: [{uprn: '999000000001', reason: null}],
  });
});
