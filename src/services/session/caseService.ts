import type {CaseRecord} from '@dewmark/domain';
import type {RegisteredProperty} from '../api/types';
import {
  countCases,
  countClockStates,
  listCaseRows,
  type CaseFilter,
  type CaseRow,
  type ClockCounts,
} from '../storage/caseQueries';
import {findProperty, searchProperties} from '../storage/properties';
import type {SyncContext} from '../sync/syncContext';
import {saveCapturedPhoto, type CapturedPhoto} from './capturedPhoto';
import {createCase, editCase, recordEvents, type NewCase, type NewCaseEvent} from './caseActions';
import {loadCaseDetail, type CaseDetail} from './caseDetail';

const DEFAULT_PAGE_SIZE = 50;
const DEFAULT_PROPERTY_COUNT = 8;

export interface CasePage {
  rows: CaseRow[];
  /** The number of cases that match the filter, on all pages. */
  totalCount: number;
  /** Null on the last page. */
  nextOffset: number | null;
}

/** Everything here works offline. Milestone states are those at the time of the call. */
export interface CaseService {
  /** Lists open emergencies first, then cases by their next deadline, then closed cases. */
  listCases(filter?: CaseFilter, page?: {offset?: number; limit?: number}): Promise<CasePage>;
  /** Counts cases by the state of their next milestone at `instant`, which defaults to now. */
  countClockStates(filter?: CaseFilter, instant?: string): Promise<ClockCounts>;
  /** Lists every matching case that is not closed, in list order, for the map and reminders. */
  listOpenCases(filter?: CaseFilter): Promise<CaseRow[]>;
  /** Lists the cases on this device at a normalised UPRN, open ones first. */
  listCasesAtProperty(uprn: string, excludedCaseId?: string): Promise<CaseRow[]>;
  /** Resolves to null if the case is not, or no longer, on this device. */
  getCase(caseId: string): Promise<CaseDetail | null>;
  /**
   * Creates a case with its first `events`, and resolves to its id. A surveyor's case is assigned
   * to them. Without a `pinSource`, the case takes the pin of its property in the register.
   */
  createCase(fields: NewCase, events?: readonly NewCaseEvent[]): Promise<string>;
  /** Applies the pure function `edit` to the stored record, inside the transaction. */
  editCase(caseId: string, edit: (record: CaseRecord) => CaseRecord): Promise<void>;
  /**
   * Records all of `events` or none. `capturedPhoto` becomes the `photo` of each event that has
   * that field. The form checks the times first, with `findEventTimingProblem`.
   */
  recordEvents(
    caseId: string,
    events: readonly NewCaseEvent[],
    capturedPhoto?: CapturedPhoto | null,
  ): Promise<void>;
  /** Searches the organisation's property register by address or UPRN. */
  searchProperties(searchText: string, limit?: number): Promise<RegisteredProperty[]>;
  getProperty(uprn: string): Promise<RegisteredProperty | null>;
}

export function createCaseService(context: SyncContext): CaseService {
  const {store} = context;
  return {
    listCases: (filter = {}, {offset = 0, limit = DEFAULT_PAGE_SIZE} = {}) =>
      store.read(async reader => {
        const rows = await listCaseRows(reader, filter, {offset, limit});
        const totalCount = await countCases(reader, filter);
        return {rows, totalCount, nextOffset: offset + limit < totalCount ? offset + limit : null};
      }),
    countClockStates: (filter = {}, instant = store.getNow()) =>
      store.read(reader => countClockStates({...reader, now: instant}, filter)),
    listOpenCases: filter =>
      store.read(reader => listCaseRows(reader, {...filter, status: 'active'})),
    async listCasesAtProperty(uprn, excludedCaseId) {
      const rows = await store.read(reader => listCaseRows(reader, {uprn}));
      return rows.filter(row => row.id !== excludedCaseId);
    },
    getCase: caseId => store.read(reader => loadCaseDetail(reader, caseId)),
    createCase: (fields, events = []) =>
      store.write('local', transaction => createCase(transaction, fields, events)),
    editCase: (caseId, edit) =>
      store.write('local', transaction => editCase(transaction, caseId, edit)),
    async recordEvents(caseId, events, capturedPhoto) {
      if (!capturedPhoto) {
        return store.write('local', transaction => recordEvents(transaction, caseId, events));
      }
      await saveCapturedPhoto(context, capturedPhoto, async (transaction, photo) => {
        const eventsWithPhoto = events.map(event => ('photo' in event ? {...event, photo} : event));
        await recordEvents(transaction, caseId, eventsWithPhoto);
        return {caseId};
      });
    },
    searchProperties: (searchText, limit = DEFAULT_PROPERTY_COUNT) =>
      store.read(reader => searchProperties(reader, searchText, limit)),
    getProperty: uprn => store.read(reader => findProperty(reader, uprn)),
  };
}
