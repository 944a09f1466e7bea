import {describe, expect, test} from 'vitest';
import accounts from '../../../dev/accounts.json';
import {seedDatabase} from '../../dev/seed/seedDatabase';
import type {AuthResult} from '../../src/modules/auth/schemas';
import {createClient} from '../support/client';
import {startTestServer} from '../support/server';

describe.each([
  ['a Tuesday', '2027-01-12T10:00:00.000Z'],
  ['Easter Sunday', '2027-03-28T20:00:00.000Z'],
  ['a summer Monday just after midnight', '2027-06-06T23:05:00.000Z'],
])('the seed on %s', async (_description, now) => {
  const server = await startTestServer({getCurrentTime: () => now});
  await seedDatabase(server.context);

  async function pullSurveyorCases() {
    const credentials = {
      ...accounts.users.find(({role}) => role === 'surveyor'),
      orgCode: accounts.orgCode,
    };
    const {body} = await createClient(server).post<AuthResult>('/auth/login', credentials);
    return (await createClient(server, () => body.accessToken).pullCases()).cases;
  }

  test('gives the first surveyor milestones in every state', async () => {
    const cases = await pullSurveyorCases();

    const states = cases.flatMap(({milestones}) => milestones.map(({state}) => state));
    expect(new Set(states)).toEqual(
      new Set(['pending', 'dueSoon', 'overdue', 'met', 'missed', 'notRequired']),
    );
  });

  test('records nothing in the future', async () => {
    const rows = await server.context.database
      .selectFrom('cases')
      .select('address')
      .where('updatedAt', '>', now)
      .execute();

    expect(rows).toEqual([]);
  });

  test('adds nothing when it runs again', async () => {
    await seedDatabase(server.context);

    expect(await pullSurveyorCases()).toHaveLength(12);
  });
});
