import {sql} from 'kysely';
import type {Database} from '../../src/db/connection';
import type {TestServer} from './server';

/** Runs `tamper` as the database's owner could: with the append-only trigger on seals disabled. */
export function tamperWithSeals(
  server: TestServer,
  tamper: (database: Database) => Promise<unknown>,
): Promise<void> {
  return server.context.database.transaction().execute(async transaction => {
    await sql`ALTER TABLE seals DISABLE TRIGGER append_only`.execute(transaction);
    await tamper(transaction);
    await sql`ALTER TABLE seals ENABLE TRIGGER append_only`.execute(transaction);
  });
}

export function deleteSeal(server: TestServer, {surveyId}: {surveyId: string}): Promise<void> {
  return tamperWithSeals(server, database =>
    database.deleteFrom('seals').where('surveyId', '=', surveyId).execute(),
  );
}
