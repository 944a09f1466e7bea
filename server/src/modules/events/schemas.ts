import {
  ACCOMMODATION_RESPONSE_LABELS,
  type CaseEventRecord,
  CLOSURE_TYPE_LABELS,
  CONTACT_METHOD_LABELS,
  CONTACT_RESULT_LABELS,
  MAX_ISSUED_TEXT_LENGTH,
  OUTCOME_LABELS,
  SUMMARY_METHOD_LABELS,
  TIMING_PROBLEM_LABELS,
} from '@dewmark/domain';
import {z} from 'zod';
import {
  childIdSchema,
  createEnumSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
} from '../../http/schemas';
import {photoSchema} from '../photos/schemas';
import {hazardTypeSchema, workItemSchema} from '../surveys/assessmentSchemas';
import {actorSchema} from '../users/schemas';

type DeclareDefault = <Value>(
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<z.util.NoUndefined<Value>>,
) => z.ZodType<Value>;

/** Stored events have every field; REST input may omit those declared through `withDefault`. */
function createEventSchema<Id extends z.ZodType>(id: Id, withDefault: DeclareDefault) {
  function defineEvent<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
    return z.object({type: z.literal(type), id, occurredAt: instantSchema, ...shape});
  }

  const note = withDefault(noteSchema, '');
  const name = withDefault(nameSchema, '');
  const photo = withDefault(photoSchema.or(z.null()), null);
  const reason = noteSchema.regex(/\S/, 'Enter a reason');
  const contactMethod = createEnumSchema(CONTACT_METHOD_LABELS);
  const contactResult = createEnumSchema(CONTACT_RESULT_LABELS);

  return z.discriminatedUnion('type', [
    defineEvent('emergencyRaised', {wasFoundLater: withDefault(z.boolean(), false)}),
    defineEvent('emergencyCleared', {reason}),
    defineEvent('emergencyActionCompleted', {note}),
    defineEvent('investigationCompleted', {
      outcome: createEnumSchema(OUTCOME_LABELS),
      hazardTypes: withDefault(z.array(hazardTypeSchema), []),
      findings: note,
      needsFurtherInvestigation: withDefault(z.boolean(), false),
      workItems: withDefault(z.array(workItemSchema), []),
      surveyId: withDefault(idSchema.nullable(), null),
    }),
    defineEvent('summarySent', {
      method: withDefault(createEnumSchema(SUMMARY_METHOD_LABELS), 'electronic'),
      issuedText: withDefault(createTextSchema(MAX_ISSUED_TEXT_LENGTH).nullable(), null),
    }),
    defineEvent('safetyWorkCompleted', {note}),
    defineEvent('preventativeWorkArranged', {note}),
    defineEvent('preventativeWorkStarted', {note}),
    defineEvent('preventativeWorkCompleted', {note}),
    defineEvent('inspectionRequested', {note}),
    defineEvent('materialChangeReported', {note}),
    defineEvent('accessAttempted', {
      method: withDefault(contactMethod, 'visit'),
      result: withDefault(contactResult, 'noAnswer'),
      note,
      photo,
    }),
    defineEvent('contactLogged', {
      method: withDefault(contactMethod, 'phone'),
      result: withDefault(contactResult, 'spokeToTenant'),
      note,
      photo,
    }),
    defineEvent('accommodationOffered', {
      response: withDefault(createEnumSchema(ACCOMMODATION_RESPONSE_LABELS), 'awaitingReply'),
      note,
    }),
    defineEvent('milestoneWaived', {milestoneId: childIdSchema, reason}),
    defineEvent('workItemUpdated', {
      workItemId: childIdSchema,
      contractor: name,
      orderReference: name,
      completedDate: withDefault(dateSchema.nullable(), null),
      photo,
    }),
    defineEvent('surveyApproved', {surveyId: idSchema, comment: note}),
    defineEvent('surveyReturned', {surveyId: idSchema, comment: reason}),
    defineEvent('eventVoided', {eventId: idSchema, reason}),
    defineEvent('caseClosed', {
      closureType: withDefault(createEnumSchema(CLOSURE_TYPE_LABELS), 'completed'),
      reason,
    }),
    defineEvent('caseReopened', {reason}),
  ]);
}

export const caseEventRecordSchema = createEventSchema(idSchema, schema => schema).meta({
  id: 'CaseEventRecord',
}) satisfies z.ZodType<CaseEventRecord>;

export const newCaseEventSchema = createEventSchema(idSchema.optional(), (schema, defaultValue) =>
  schema.default(defaultValue),
).meta({id: 'NewCaseEvent', description: 'Supply `id` to make a retry safe.'});

export const caseEventSchema = caseEventRecordSchema
  .and(
    z.object({
      recordedAt: instantSchema,
      actor: actorSchema.or(z.null()),
      timingProblem: createEnumSchema(TIMING_PROBLEM_LABELS).nullable(),
      clockOffsetMs: z.number().nullable(),
    }),
  )
  .meta({id: 'CaseEvent'});

export type CaseEvent = z.output<typeof caseEventSchema>;
export type NewCaseEvent = z.output<typeof newCaseEventSchema>;
