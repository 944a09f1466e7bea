import {AUDIT_ACTIONS} from '@dewmark/domain';
import {z} from 'zod';
import {idSchema, instantSchema} from '../../http/schemas';
import {actorSchema} from '../users/schemas';

const auditActionSchema = z.enum(AUDIT_ACTIONS);

const fieldChangeSchema = z
  .object({label: z.string(), before: z.string().nullable(), after: z.string().nullable()})
  .meta({id: 'FieldChange'});

export const auditEventSchema = z
  .object({
    id: idSchema,
    caseId: idSchema,
    at: instantSchema,
    actor: actorSchema.or(z.null()),
    action: auditActionSchema,
    detail: z.string(),
    changes: z.array(fieldChangeSchema),
  })
  .meta({id: 'AuditEvent'});

export type AuditAction = z.output<typeof auditActionSchema>;
export type AuditEvent = z.output<typeof auditEventSchema>;
