import type {Database} from '../../db/connection';
import type {EdiParties} from './schemas';

export async function selectEdiParties(database: Database, orgId: string): Promise<EdiParties> {
  const query = database.selectFrom('organisations').select('ediParties').where('id', '=', orgId);
  return (await query.executeTakeFirstOrThrow()).ediParties;
}
