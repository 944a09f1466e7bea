import {randomUUID} from 'node:crypto';
import type {SummaryMethod, SurveyRecord} from '@dewmark/domain';
import type {z} from 'zod';
import type {Context} from '../../src/dependencies';
import type {UserPrincipal} from '../../src/modules/auth/principal';
import {newCaseSchema} from '../../src/modules/cases/schemas';
import {createCase} from '../../src/modules/cases/service';
import {composeLetter} from '../../src/modules/documents/letters/composeLetter';
import {loadLetterInput} from '../../src/modules/documents/service';
import {type NewCaseEvent, newCaseEventSchema} from '../../src/modules/events/schemas';
import {recordEvent} from '../../src/modules/events/service';
import {storePhoto} from '../../src/modules/photos/service';
import {getChainHead} from '../../src/modules/seals/sealChecks';
import {pushItems} from '../../src/modules/sync/push';
import {buildSurvey} from './buildSurvey';
import type {Calendar} from './calendar';
import type {SceneName} from './drawPhotos';
import type {SurveyFindings} from './surveyFindings';

export interface Seed {
  context: Context;
  calendar: Calendar;
  images: Record<SceneName, Buffer>;
  lead: UserPrincipal;
  firstSurveyor: UserPrincipal;
  secondSurveyor: UserPrincipal;
}

export type CaseFields = z.input<typeof newCaseSchema>;

/**
 * Creates a case as the lead, and returns functions that act on it as its assignee. Each action
 * goes through the real service, with the clock set to the time of that action.
 */
export async function seedCase(seed: Seed, assignee: UserPrincipal | null, fields: CaseFields) {
  const principal = assignee ?? seed.lead;
  const getContextAt = (instant: string): Context => ({
    ...seed.context,
    getCurrentTime: () => instant,
  });
  const newCase = newCaseSchema.parse({...fields, assigneeId: assignee?.actor.id});
  const {caseCopy} = await createCase(getContextAt(fields.reportedAt), seed.lead, newCase);
  const caseId = caseCopy.id;
  let chainHead = getChainHead(caseCopy);

  async function addEvent(occurredAt: string, payload: Partial<NewCaseEvent>, author = principal) {
    const event = newCaseEventSchema.parse({...payload, occurredAt});
    await recordEvent(getContextAt(occurredAt), author, caseId, event);
  }

  async function addSummary(sentAt: string, method: SummaryMethod) {
    const input = await loadLetterInput(getContextAt(sentAt), principal, caseId);
    const issuedText = composeLetter('summary', input, {});
    await addEvent(sentAt, {type: 'summarySent', method, issuedText});
  }

  async function sealSurvey(sealedAt: string, record: SurveyRecord) {
    const result = await pushItems(getContextAt(sealedAt), principal, {
      caseId,
      items: [
        {
          id: randomUUID(),
          entity: 'survey',
          entityId: record.id,
          op: 'seal',
          baseRecord: null,
          record,
        },
      ],
      chainHead,
      clockOffsetMs: 0,
    });
    chainHead = result.case && getChainHead(result.case);
  }

  /** Uploads the photos of a new survey and seals it. */
  async function addSurvey(sealedAt: string, findings: SurveyFindings): Promise<SurveyRecord> {
    const {survey, uploads} = buildSurvey(caseCopy, findings, seed.images, sealedAt);
    for (const {photo, bytes} of uploads) {
      const {id, sha256, contentType} = photo;
      await storePhoto(getContextAt(sealedAt), principal, {
        id,
        caseId,
        sha256,
        contentType,
        chunks: [bytes],
      });
    }
    await sealSurvey(sealedAt, survey);
    return survey;
  }

  /** Seals a survey and records the investigation from its conclusion. */
  async function addInvestigation(
    occurredAt: string,
    findings: SurveyFindings,
  ): Promise<SurveyRecord> {
    const survey = await addSurvey(occurredAt, findings);
    const {outcome, reasons, workItems} = survey.conclusion;
    await addEvent(occurredAt, {
      type: 'investigationCompleted',
      outcome: outcome ?? 'noHazard',
      findings: reasons,
      workItems,
      surveyId: survey.id,
    });
    return survey;
  }

  return {addEvent, addSummary, sealSurvey, addSurvey, addInvestigation};
}
