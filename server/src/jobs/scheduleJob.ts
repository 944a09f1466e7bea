import {sql} from 'kysely';
import type {Database} from '../db/connection';
import {type Placeholders, prepareQuery} from '../db/preparedQuery';
import type {Job} from './tasks';

const jobInsert = prepareQuery(
  (database, job: Placeholders<{name: string; payload: string; delaySeconds: number}>) =>
    database.selectNoFrom(
      sql`(graphile_worker.add_job(
        ${job.name}, ${job.payload}, run_at => now() + make_interval(secs => ${job.delaySeconds})
      )).id`.as('id'),
    ),
);

export function buildJobInsert(database: Database, {name, payload}: Job, delaySeconds = 0) {
  return jobInsert.bind(database, {name, payload: JSON.stringify(payload), delaySeconds});
}

/** Enqueues `job` with the transaction, to run after `delaySeconds`. */
export async function scheduleJob(
  transaction: Database,
  job: Job,
  delaySeconds: number,
): Promise<void> {
  await transaction.executeQuery(buildJobInsert(transaction, job, delaySeconds));
}

/** Enqueues `job` with the transaction, unless an identical job is already waiting. */
export async function scheduleUniqueJob(transaction: Database, job: Job): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(job.payload)},
      job_key => ${JSON.stringify(job)}, job_key_mode => 'preserve_run_at'
    )
  `.execute(transaction);
}
