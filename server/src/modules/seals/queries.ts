import type {InferResult} from 'kysely';
import type {Database} from '../../db/connection';
import {encodeBase64} from '../../db/expressions';
import {type Operand, type Placeholders, prepareQuery} from '../../db/preparedQuery';
import type {Tables} from '../../db/tables';

/** Selects a property's seals, oldest first, each with the assignee of its case. */
export function buildChainQuery(database: Database, orgId: Operand<string>, uprn: Operand<string>) {
  return database
    .selectFrom('seals')
    .innerJoin('cases as sealedCase', join =>
      join.onRef('sealedCase.orgId', '=', 'seals.orgId').onRef('sealedCase.id', '=', 'caseId'),
    )
    .select(['chainIndex', 'caseId', 'surveyId', 'version', 'sealedAt'])
    .select(['prevSealHash', 'sealHash', 'signature', 'keyId', 'sealedCase.assigneeId'])
    .select(encodeBase64('encryptedCanonicalJson').as('encryptedCanonicalJson'))
    .where('seals.orgId', '=', orgId)
    .where('seals.uprn', '=', uprn)
    .orderBy('chainIndex');
}

export type SealRow = InferResult<ReturnType<typeof buildChainQuery>>[number];

const sealInsert = prepareQuery((database, row: Placeholders<Tables['seals']>) =>
  database.insertInto('seals').values(row),
);

export function buildSealInsert(database: Database, row: Tables['seals']) {
  return sealInsert.bind(database, row);
}

export function buildLostSealInsert(database: Database, row: Tables['lostSeals']) {
  return database
    .insertInto('lostSeals')
    .values(row)
    .onConflict(conflict => conflict.doNothing())
    .compile();
}

export function selectLostSeals(database: Database, orgId: string, uprn: string) {
  return database
    .selectFrom('lostSeals')
    .select(['orgId', 'uprn', 'sealHash', 'replacementSealHash', 'signature', 'keyId'])
    .where('orgId', '=', orgId)
    .where('uprn', '=', uprn)
    .execute();
}
