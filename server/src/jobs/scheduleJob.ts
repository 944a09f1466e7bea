import {sql} from 'kysely';
import type {Database} from '../db/connection';
import type {Job} from './tasks';

/** Enqueues `job` with the transaction, to run after `delaySeconds`. */
export async function scheduleJob(
  transaction: Database,
  {name, payload}: Job,
  delaySeconds: number,
): Promise<void> {
  await sql`
    SELECT graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}, run_at => now() + make_interval(secs => ${delaySeconds})
    )
  `.execute(transaction);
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
