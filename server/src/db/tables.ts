import type {
  CaseEventType,
  CaseStatus,
  ClockDefaults,
  HazardType,
  MilestoneBasis,
  MilestoneKind,
  MilestoneState,
  PhotoContentType,
  PinSource,
  Role,
} from '@dewmark/domain';
import type {Generated} from 'kysely';
import type {ApiKeyRow} from '../modules/apiKeys/queries';
import type {DerivedColumns} from '../modules/cases/derivedColumns';
import type {EdiParties} from '../modules/edi/schemas';
import type {HactCodes} from '../modules/hact/schemas';
import type {ImportProgressRow} from '../modules/imports/queries';
import type {OverviewTables} from '../modules/overview/tables';
import type {WebhookTables} from '../modules/webhooks/tables';

/** The schema that the migrations create, in camel case. A timestamp is an ISO instant. */
export interface Tables extends OverviewTables, WebhookTables {
  organisations: {
    id: string;
    orgCode: string;
    name: string;
    clockDefaults: ClockDefaults;
    bankHolidays: string[];
    contact: Generated<{address: string; phone: string; email: string}>;
    dutyPhone: Generated<string>;
    isSetupDismissed: Generated<boolean>;
    encryptedWebhookEndpoint: Buffer | null;
    hactCodes: Generated<HactCodes>;
    ediParties: Generated<EdiParties>;
    wrappedDataKey: Buffer;
    createdAt: string;
  };
  users: {
    orgId: string;
    id: string;
    username: string;
    displayName: string;
    role: Role;
    passwordHash: string;
    disabled: Generated<boolean>;
    ssoEmail: Generated<string>;
  };
  sessions: {
    orgId: string;
    id: string;
    userId: string;
    deviceName: string;
    cookieHash: string | null;
    createdAt: string;
    isRevoked: Generated<boolean>;
    lastSyncAt: string | null;
    queuedRecordCount: Generated<number>;
    queuedPhotoCount: Generated<number>;
  };
  sessionTokens: {
    accessTokenHash: string;
    refreshTokenHash: string;
    orgId: string;
    sessionId: string;
    generation: number;
    issuedAt: string;
  };
  adminLogEntries: {orgId: string; id: string; arrivalIndex: number; encryptedContent: Buffer};
  ssoProviders: {
    orgId: string;
    id: string;
    issuer: string;
    clientId: string;
    encryptedClientSecret: Buffer | null;
    authorizationEndpoint: string;
    tokenEndpoint: string;
  };
  ssoLinks: {orgId: string; userId: string; providerId: string; subject: string};
  caseCounters: {
    orgId: string;
    revision: Generated<number>;
    epoch: Generated<string>;
    epochStartRevision: Generated<number>;
  };
  propertyCounters: {orgId: string; revision: Generated<number>};
  properties: {
    orgId: string;
    uprn: string;
    address: string;
    lat: number | null;
    lng: number | null;
    revision: number;
  };
  cases: DerivedColumns & {
    orgId: string;
    id: string;
    uprn: string;
    address: string;
    lat: number | null;
    lng: number | null;
    pinSource: PinSource | null;
    hazardTypes: HazardType[];
    reportedAt: string;
    assigneeId: string | null;
    externalRef: string | null;
    appointmentAt: string | null;
    encryptedHousehold: Buffer;
    clockDefaults: ClockDefaults;
    status: CaseStatus;
    emergency: boolean;
    revision: Generated<number>;
    createdAt: string;
    updatedAt: string;
  };
  caseAssignees: {orgId: string; userId: string; caseId: string};
  milestones: {
    orgId: string;
    caseId: string;
    id: string;
    sortIndex: number;
    kind: MilestoneKind;
    basis: MilestoneBasis;
    startsAt: string;
    dueAt: string;
    doneAt: string | null;
    result: MilestoneState | null;
  };
  surveyDrafts: {orgId: string; id: string; caseId: string; encryptedContent: Buffer};
  acceptedItems: {orgId: string; caseId: string; id: string};
  caseEvents: {
    orgId: string;
    caseId: string;
    id: string;
    arrivalIndex: number;
    type: CaseEventType;
    occurredAt: string;
    encryptedContent: Buffer;
  };
  auditEvents: {
    orgId: string;
    caseId: string;
    id: string;
    arrivalIndex: number;
    action: string;
    at: string;
    encryptedContent: Buffer;
  };
  photos: {
    orgId: string;
    id: string;
    caseId: string;
    sha256: string;
    contentType: PhotoContentType;
    byteCount: number;
    uploadedAt: string;
  };
  seals: {
    orgId: string;
    surveyId: string;
    caseId: string;
    uprn: string;
    chainIndex: number;
    version: number;
    sealedAt: string;
    encryptedCanonicalJson: Buffer;
    prevSealHash: string | null;
    sealHash: string;
    signature: string;
    keyId: string;
  };
  lostSeals: {
    orgId: string;
    uprn: string;
    sealHash: string;
    replacementSealHash: string;
    encryptedEntry: Buffer;
    signature: string;
    keyId: string;
  };
  apiKeys: ApiKeyRow;
  importProgress: ImportProgressRow;
}
