import type {ChainEntry, SealedDocument} from './types';

/** Returns a sealed survey as the API presents it: its record, with the fields of its seal. */
export function buildSealedSurvey(
  {survey, uprn, version, author, sealedAt}: SealedDocument,
  {sealHash, prevSealHash}: Pick<ChainEntry, 'sealHash' | 'prevSealHash'>,
) {
  return {
    ...survey,
    uprn,
    version,
    status: 'sealed' as const,
    createdBy: author,
    sealHash,
    prevSealHash,
    sealedAt,
  };
}
