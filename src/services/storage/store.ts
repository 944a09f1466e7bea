import {v4 as createUuid} from 'uuid';
import type {Organisation, User} from '../api/types';
import type {AppServices} from '../platform';
import type {Database, Sql} from './database';
import {createEmitter} from './emitter';
import {readQueue, type Queue} from './queue';

export interface Account {
  user: User;
  organisation: Organisation;
}

/** `local` is an action on this device; `server` is a pull, an acknowledgement or a recovery. */
export type ChangeOrigin = 'local' | 'server';

/** What one committed transaction changed. */
export interface StoreChange {
  origin: ChangeOrigin;
  /** Cases that were added or removed, or whose record, events, surveys or sync state changed. */
  caseIds: string[];
  /** Cases that were just assigned to the user. Empty during the first pull. */
  assignedCaseIds: string[];
  /** The organisation or the user's own record changed. */
  isOrganisationChanged: boolean;
  isQueueChanged: boolean;
}

export interface Reader extends Sql, Account {
  now: string;
}

export interface Transaction extends Reader {
  createId(): string;
  /** Announced to subscribers after the commit. */
  changes: {
    caseIds: Set<string>;
    assignedCaseIds: string[];
    account: Account | null;
    isQueueChanged: boolean;
  };
}

/** One user's database, with the state that is derived from it and the announcement of changes. */
export interface Store {
  read<Result>(task: (reader: Reader) => Promise<Result>): Promise<Result>;
  write<Result>(
    origin: ChangeOrigin,
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  subscribe(listener: (change: StoreChange) => void): () => void;
  getAccount(): Account;
  getQueue(): Queue;
  getNow(): string;
  createId(): string;
}

export async function createStore(
  database: Database,
  initialAccount: Account,
  services: Pick<AppServices, 'clock' | 'getRandomBytes'>,
): Promise<Store> {
  const {subscribe, emit} = createEmitter<StoreChange>();
  let account = initialAccount;
  let queue = await database.runExclusive(readQueue);

  const getNow = () => new Date(services.clock.getTimeMs()).toISOString();
  const createId = () => createUuid({random: services.getRandomBytes(16)});
  const createReader = (sql: Sql): Reader => ({...sql, ...account, now: getNow()});

  const write: Store['write'] = async (origin, task) => {
    const changes: Transaction['changes'] = {
      caseIds: new Set(),
      assignedCaseIds: [],
      account: null,
      isQueueChanged: false,
    };
    const committed = await database.runTransaction(async sql => {
      const result = await task({...createReader(sql), createId, changes});
      return {result, queue: changes.isQueueChanged ? await readQueue(sql) : null};
    });
    queue = committed.queue ?? queue;
    account = changes.account ?? account;

    const {caseIds, assignedCaseIds, isQueueChanged} = changes;
    const isOrganisationChanged = changes.account !== null;
    if (caseIds.size > 0 || isQueueChanged || isOrganisationChanged) {
      emit({origin, caseIds: [...caseIds], assignedCaseIds, isOrganisationChanged, isQueueChanged});
    }
    return committed.result;
  };

  return {
    read: task => database.runExclusive(sql => task(createReader(sql))),
    write,
    subscribe,
    getAccount: () => account,
    getQueue: () => queue,
    getNow,
    createId,
  };
}
