import {buildSealedSurvey, parseSealedDocument} from '@dewmark/domain';
import type {Case, Survey} from '../api/types';
import {findCopy, type StoredCopy} from '../storage/caseCopies';
import {listCaseSeals, type ReadableSeal} from '../storage/heldSeals';
import {listCaseEntries, type OutboxEntry} from '../storage/outbox';
import type {Reader} from '../storage/store';
import {applyItems} from './applyItems';

export interface CaseView {
  /** What the user sees: the last server copy with `entries` applied in order. */
  current: Case;
  /** Null until the server has acknowledged the case. */
  stored: StoredCopy | null;
  entries: OutboxEntry[];
}

function parseSealedSurvey(entry: ReadableSeal): Survey {
  return buildSealedSurvey(parseSealedDocument(entry.canonicalJson), entry);
}

/** Returns null if the case is not on this device. */
export async function loadCaseView(reader: Reader, caseId: string): Promise<CaseView | null> {
  const stored = await findCopy(reader, caseId);
  const entries = await listCaseEntries(reader, caseId);
  const sealedSurveys = (await listCaseSeals(reader, caseId, {isLost: false})).map(
    parseSealedSurvey,
  );
  const isUnsealed = (draft: Survey) => !sealedSurveys.some(survey => survey.id === draft.id);
  const copy = stored && {
    ...stored.copy,
    surveys: [...sealedSurveys, ...stored.copy.surveys.filter(isUnsealed)],
  };
  const current = applyItems(
    copy,
    entries.map(entry => entry.item),
    reader,
  );
  return current && {current, stored, entries};
}

export function findSurvey(view: CaseView | null, surveyId: string | null): Survey | undefined {
  return view?.current.surveys.find(survey => survey.id === surveyId);
}

/** Follows the sealed corrections of `survey` to the last one. */
export function findNewestVersion(surveys: readonly Survey[], survey: Survey): Survey {
  const correction = surveys.find(
    ({parentId, status}) => parentId === survey.id && status === 'sealed',
  );
  return correction ? findNewestVersion(surveys, correction) : survey;
}
