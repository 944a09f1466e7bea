import type {Case, PullResult} from '../../../src/services/api/types';
import {canReadCase, getOrganisation, isFormerAssignee, type Caller} from './state';

const DEFAULT_PAGE_SIZE = 100;

export function attachChain(caller: Caller, copy: Case): Case {
  const entries = caller.tenant.data.chains[copy.uprn] ?? [];
  const chain = entries.map(entry =>
    canReadCase(caller, entry.caseId) ? entry : {...entry, canonicalJson: null},
  );
  return {...copy, chain};
}

export function pullCases(caller: Caller, query: URLSearchParams): PullResult {
  const {tenant, user, now} = caller;
  const cursorPrefix = `${tenant.epoch}:${user.role}:`;
  const since = query.get('since') ?? '';
  const isReset = !since.startsWith(cursorPrefix);
  const sinceRevision = isReset ? 0 : Number(since.slice(cursorPrefix.length));
  const changedCases = Object.values(tenant.data.cases)
    .map(stored => stored.copy)
    .filter(copy => copy.revision > sinceRevision)
    .sort((first, second) => first.revision - second.revision);
  const page = changedCases.slice(0, Number(query.get('limit') ?? DEFAULT_PAGE_SIZE));
  return {
    cases: page.filter(({id}) => canReadCase(caller, id)).map(copy => attachChain(caller, copy)),
    removedCaseIds: page.map(({id}) => id).filter(id => isFormerAssignee(caller, id)),
    organisation: getOrganisation(tenant),
    user,
    cursor: cursorPrefix + (page.at(-1)?.revision ?? sinceRevision),
    hasMore: page.length < changedCases.length,
    serverTime: now,
    epoch: tenant.epoch,
    epochStartRevision: tenant.epochStartRevision,
    isReset,
  };
}

export function pullProperties({tenant}: Caller, query: URLSearchParams) {
  const {properties} = tenant.data;
  return {
    properties: properties.slice(Number(query.get('since'))),
    cursor: String(properties.length),
    hasMore: false,
  };
}
