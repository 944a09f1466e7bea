import type {Generated, GeneratedAlways, Selectable} from 'kysely';
import type {WebhookDelivery} from './schemas';

export type AlertState = 'dueSoon' | 'overdue';

export interface WebhookTables {
  webhookDeliveries: {
    orgId: string;
    id: string;
    arrivalIndex: GeneratedAlways<number>;
    body: string;
    status: Generated<WebhookDelivery['status']>;
    attemptCount: Generated<number>;
    createdAt: string;
    retryUntil: string;
    nextAttemptAt: string | null;
    lastAttemptAt: string | null;
    lastResult: string | null;
  };
  milestoneAlerts: {orgId: string; caseId: string; milestoneId: string; state: AlertState};
}

export type DeliveryRow = Selectable<WebhookTables['webhookDeliveries']>;
