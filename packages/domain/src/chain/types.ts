import type {Role} from '../organisation/types';
import type {SurveyRecord} from '../survey/types';

export const SEAL_FORMAT_VERSION = 1;

/** The value whose RFC 8785 serialisation is `canonicalJson`. `survey.photos` holds the hashes. */
export interface SealedDocument {
  formatVersion: typeof SEAL_FORMAT_VERSION;
  orgId: string;
  uprn: string;
  address: string;
  caseId: string;
  chainIndex: number;
  version: number;
  parentId: string | null;
  correctionReason: string | null;
  author: {id: string; displayName: string; role: Role};
  sealedAt: string;
  survey: SurveyRecord;
}

export interface ChainEntry {
  /** 1 for the first seal of a property. */
  chainIndex: number;
  caseId: string;
  surveyId: string;
  version: number;
  sealedAt: string;
  /** Null when the user may not read the entry's case. */
  canonicalJson: string | null;
  prevSealHash: string | null;
  sealHash: string;
  /** Base64 Ed25519 signature of the message from `buildSignatureMessage`. */
  signature: string;
  keyId: string;
}
