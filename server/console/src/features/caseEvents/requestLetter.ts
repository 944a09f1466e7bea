import {LETTER_TYPE_LABELS, type LetterType} from '@dewmark/domain';
import {httpClient, type operations} from '@/api';
import type {CaseInput} from '@/features/cases';

type LetterQuery = operations['downloadLetter']['parameters']['query'];

export function buildLetterFileName({caseRecord}: CaseInput, type: LetterType): string {
  return `${LETTER_TYPE_LABELS[type].toLowerCase().replaceAll(' ', '-')}-${caseRecord.uprn}.pdf`;
}

export function requestLetter({caseRecord}: CaseInput, type: LetterType, query: LetterQuery) {
  return httpClient.GET('/cases/{id}/letters/{type}', {
    params: {path: {id: caseRecord.id, type}, query},
    parseAs: 'blob',
  });
}
