import type {Milestone} from '@dewmark/domain';
import {sql} from 'kysely';
import type {Database} from '../../db/connection';
import {STALE_EVENT_HOURS} from './listChangeEvents';
import type {AlertState} from './tables';

const MAX_ALERTS_PER_CHECK = 2000;

interface AlertRow extends Milestone {
  state: AlertState;
  uprn: string;
  externalRef: string | null;
}

interface AlertCriteria {
  now: string;
  dueSoonThreshold: string;
  endpointCreatedAt: string;
}

/**
 * Records and returns the milestones that have become due soon or overdue. Of concurrent callers,
 * only the one whose insert succeeds receives a row. A deadline that was already stale when its
 * case or the endpoint was added is skipped.
 */
export async function claimMilestoneAlerts(
  transaction: Database,
  orgId: string,
  {now, dueSoonThreshold, endpointCreatedAt}: AlertCriteria,
): Promise<AlertRow[]> {
  const {rows} = await sql<AlertRow>`
    WITH due_milestones AS (
      SELECT org_id, case_id, id AS milestone_id, due_at,
        CASE WHEN due_at < ${now} THEN 'overdue' ELSE 'dueSoon' END AS state
      FROM milestones
      WHERE org_id = ${orgId} AND result IS NULL
        AND (due_at <= ${dueSoonThreshold} OR kind = 'emergency')
    ), new_alerts AS (
      INSERT INTO milestone_alerts (org_id, case_id, milestone_id, state)
      SELECT due.org_id, case_id, milestone_id, state
      FROM due_milestones AS due
      JOIN cases ON (cases.org_id, cases.id) = (due.org_id, due.case_id)
      WHERE due_at + make_interval(hours => ${STALE_EVENT_HOURS})
          > greatest(cases.created_at, ${endpointCreatedAt})
        AND NOT EXISTS (
          SELECT FROM milestone_alerts
          WHERE (org_id, case_id, milestone_id, state)
            = (due.org_id, due.case_id, due.milestone_id, due.state)
        )
      ORDER BY due_at, case_id, milestone_id
      LIMIT ${MAX_ALERTS_PER_CHECK}
      ON CONFLICT DO NOTHING
      RETURNING org_id, case_id, milestone_id AS id, state
    )
    SELECT milestones.id, case_id, kind, basis, starts_at, due_at, done_at, state, uprn, external_ref
    FROM new_alerts
    JOIN milestones USING (org_id, case_id, id)
    JOIN cases ON (cases.org_id, cases.id) = (new_alerts.org_id, case_id)
    ORDER BY due_at
  `.execute(transaction);
  return rows;
}
