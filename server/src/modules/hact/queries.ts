import type {Database} from '../../db/connection';
import type {HactCodes} from './schemas';

export async function selectHactCodes(database: Database, orgId: string): Promise<HactCodes> {
  const query = database.selectFrom('organisations').select('hactCodes').where('id', '=', orgId);
  return (await query.executeTakeFirstOrThrow()).hactCodes;
}
