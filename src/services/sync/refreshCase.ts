import {deleteCaseData} from '../storage/caseCopies';
import {indexCase} from '../storage/caseIndex';
import {deleteEntries, listCaseEntries} from '../storage/outbox';
import type {Transaction} from '../storage/store';
import {setCaseSurveyIds} from '../storage/surveyStates';
import {loadCaseView} from './caseView';
import {reconcilePhotos} from './photoReferences';

/** Updates everything derived from a case. Call it after changing the case's copy or its outbox. */
export async function refreshCase(transaction: Transaction, caseId: string): Promise<void> {
  transaction.changes.caseIds.add(caseId);
  const view = await loadCaseView(transaction, caseId);
  if (!view) {
    await deleteEntries(transaction, await listCaseEntries(transaction, caseId));
    return deleteCaseData(transaction, caseId);
  }

  await reconcilePhotos(transaction, view);
  if (
    view.stored?.state === 'removed' &&
    (await listCaseEntries(transaction, caseId)).length === 0
  ) {
    return deleteCaseData(transaction, caseId);
  }
  await indexCase(transaction, view.current, view.stored !== null);
  await setCaseSurveyIds(
    transaction,
    caseId,
    view.current.surveys.map(survey => survey.id),
  );
}
