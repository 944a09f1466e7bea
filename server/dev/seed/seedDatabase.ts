import {randomUUID} from 'node:crypto';
import accounts from '../../../dev/accounts.json';
import type {Context} from '../../src/dependencies';
import {createUserPrincipal} from '../../src/modules/auth/principal';
import {updateOrganisation} from '../../src/modules/organisations/queries';
import {createOrganisation} from '../../src/modules/organisations/service';
import {startChainChecks} from '../../src/modules/overview/chainChecks';
import {upsertProperties} from '../../src/modules/properties/queries';
import {type NewUser, newUserSchema} from '../../src/modules/users/schemas';
import {createUser} from '../../src/modules/users/service';
import {seedActiveCases} from './activeCases';
import {createCalendar} from './calendar';
import type {Seed} from './caseSeeder';
import {seedClosedCases} from './closedCases';
import {drawPhotos} from './drawPhotos';
import {PROPERTY_REGISTER} from './register';
import {seedReportedCases} from './reportedCases';

const ORGANISATION_DETAILS = {
  contact: {
    address: 'Corn Mill House, 1 Bridge Street, Millbeck, MB1 1AA',
    phone: '01632 960400',
    email: 'repairs@millbeck-homes.example',
  },
  dutyPhone: '07700 900999',
};

function getAccount(displayName: string, role: NewUser['role'], index = 0): NewUser {
  const account = accounts.users.filter(user => user.role === role)[index];
  return newUserSchema.parse({...account, displayName});
}

/** Creates the invented organisation of dev/accounts.json, unless it exists. */
export async function seedDatabase(context: Context): Promise<void> {
  const {database} = context;
  const existing = await database
    .selectFrom('organisations')
    .select('id')
    .where('orgCode', '=', accounts.orgCode)
    .executeTakeFirst();
  if (existing) {
    return;
  }

  // The real code is set last, so that an interrupted seed starts again on the next run.
  const {id: orgId, members} = await createOrganisation(context, {
    name: 'Millbeck Homes',
    orgCode: randomUUID(),
    admin: getAccount('Marcus Bell', 'admin'),
  });
  const {disabled, ...actor} = members[0]!;
  const addUser = async (account: NewUser) =>
    createUserPrincipal(await createUser(context, {orgId, role: 'admin', actor}, account));
  const seed: Seed = {
    context,
    calendar: createCalendar(context.getCurrentTime()),
    images: await drawPhotos(),
    lead: await addUser(getAccount('Helen Okafor', 'lead')),
    firstSurveyor: await addUser(getAccount('Priya Nair', 'surveyor')),
    secondSurveyor: await addUser(getAccount('Tom Greenwood', 'surveyor', 1)),
  };
  await updateOrganisation(database, orgId, ORGANISATION_DETAILS);
  await upsertProperties(database, orgId, PROPERTY_REGISTER);
  await seedClosedCases(seed);
  await seedActiveCases(seed);
  await seedReportedCases(seed);
  await updateOrganisation(database, orgId, {orgCode: accounts.orgCode});
  await startChainChecks(context);
}
