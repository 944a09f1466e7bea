import {type OperationNodeSource, sql} from 'kysely';
import type {Job} from '../jobs/tasks';
import type {Database} from './connection';

/**
 * Collects writes and jobs, and sends them as one statement to save round trips. The writes do not
 * see each other's effects, so no two may touch the same row. Foreign keys are checked at the end.
 */
export interface WriteBatch {
  addWrite(query: OperationNodeSource): void;
  addJob(job: Job): void;
  execute(): Promise<void>;
}

export function createWriteBatch(transaction: Database): WriteBatch {
  const writes: OperationNodeSource[] = [];
  const jobs: Job[] = [];

  async function execute(): Promise<void> {
    if (writes.length === 0 && jobs.length === 0) {
      return;
    }
    const namedWrites = writes.map((query, index) => sql`${sql.id(`write${index}`)} AS (${query})`);
    const withClause = writes.length > 0 ? sql`WITH ${sql.join(namedWrites)}` : sql``;
    await sql`
      ${withClause}
      SELECT count(graphile_worker.add_job(job.name, job.payload))
      FROM json_to_recordset(${JSON.stringify(jobs)}) AS job(name text, payload json)
    `.execute(transaction);
  }

  return {addWrite: query => writes.push(query), addJob: job => jobs.push(job), execute};
}
