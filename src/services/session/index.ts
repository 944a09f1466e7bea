export {ApiError} from '../api/apiError';
export type {
  Actor,
  ApiClient,
  AuditEvent,
  Member,
  Organisation,
  PasswordChange,
  PhotoSize,
  RegisteredProperty,
  User,
} from '../api/types';
export type {CaseFilter, CaseRow, ClockCounts, ClockState, SyncState} from '../storage/caseQueries';
export type {StorageUsage} from '../storage/photos';
export type {QueuedCase} from '../storage/queue';
export type {StoreChange as SessionChange} from '../storage/store';
export type {DraftNotice} from '../storage/surveyStates';
export type {FailedItem, FailedItemAction} from '../sync/failedItems';
export type {SyncService} from '../sync/syncEngine';
export type {SyncSummary} from '../sync/syncSummary';
export {ActionError, getUserMessage, type ActionErrorCode} from './actionError';
export type {CapturedPhoto} from './capturedPhoto';
export type {NewCase, NewCaseEvent} from './caseActions';
export type {CaseDetail, CaseEventDetail, SurveyDetail} from './caseDetail';
export type {CasePage, CaseService} from './caseService';
export type {ChainService} from './chainService';
export type {Session, SettingsService} from './createSession';
export type {PhotoService} from './photoService';
export type {RecoveryReason} from './secureStorage';
export type {SignedOutReason} from './sessionCache';
export {createSessionManager, type SessionManager} from './sessionManager';
export type {SessionServices} from './sessionServices';
export type {SessionState, SignInFailure, SignInResult} from './sessionState';
export type {SurveyService} from './surveyService';
