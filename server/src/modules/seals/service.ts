import type {ChainEntry} from '@dewmark/domain';
import type {Context} from '../../dependencies';
import type {Principal} from '../auth/principal';
import {canReadCase} from '../cases/access';
import {type CaseReader, createCaseReader} from '../cases/loadCases';
import {assertKnownUprn} from '../properties/service';
import {convertToChainEntry} from './entries';
import {buildChainQuery} from './queries';

export async function loadChain(
  {database, principal, cipher}: CaseReader,
  uprn: string,
): Promise<ChainEntry[]> {
  const rows = await buildChainQuery(database, principal.orgId, uprn).execute();
  return rows.map(row => convertToChainEntry(cipher, row, canReadCase(principal, row)));
}

export async function getChain(
  context: Context,
  principal: Principal,
  uprn: string,
): Promise<ChainEntry[]> {
  await assertKnownUprn(context, principal.orgId, uprn);
  return loadChain(await createCaseReader(context, principal), uprn);
}
