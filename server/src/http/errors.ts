import {formatByteCount, type FieldErrors, SURVEY_STEP_LABELS} from '@dewmark/domain';
import {z} from 'zod';
import {createEnumSchema, idSchema, sha256Schema} from './schemas';

/** Every error the API returns. Clients may show a title to the user. */
export const ERROR_CATALOGUE = {
  malformed_request: {status: 400, title: 'The request could not be read'},
  invalid_credentials: {status: 401, title: 'Sign-in failed'},
  invalid_token: {status: 401, title: 'Sign in to continue'},
  sso_user_not_found: {
    status: 401,
    title: 'No Dewmark login matches your work account, contact your administrator',
  },
  sso_email_unverified: {
    status: 401,
    title: 'Your work account has no verified email address, contact your administrator',
  },
  disabled: {status: 403, title: 'Account disabled, contact your administrator'},
  forbidden: {status: 403, title: 'Your role does not allow this'},
  insufficient_scope: {status: 403, title: 'This API key does not allow this'},
  console_not_allowed: {
    status: 403,
    title: 'Surveyors use the Dewmark app. Sign in on your tablet or phone with the same details.',
  },
  invalid_origin: {status: 403, title: 'Open the console at its usual address and try again'},
  case_reassigned: {status: 403, title: 'This case is no longer assigned to you'},
  invalid_signup_code: {status: 403, title: 'The sign-up code is not correct'},
  not_found: {status: 404, title: 'Not found'},
  sso_not_configured: {
    status: 404,
    title: 'Single sign-on is not set up for that organisation code',
  },
  org_code_taken: {status: 409, title: 'That organisation code is already in use'},
  username_taken: {status: 409, title: 'That username is already in use'},
  sso_email_taken: {status: 409, title: 'Another user has that email address'},
  confirmation_required: {status: 409, title: 'This gives later dates than the regulations'},
  last_admin: {status: 409, title: 'An organisation needs at least one active administrator'},
  chain_head_changed: {status: 409, title: 'Another survey of this property was sealed first'},
  parent_superseded: {status: 409, title: 'This survey already has a newer version'},
  survey_already_sealed: {status: 409, title: 'This survey has already been sealed'},
  photos_missing: {status: 409, title: 'Some photos have not reached the server'},
  investigation_required: {
    status: 409,
    title: 'Record the investigation before writing this letter',
  },
  seal_broken: {status: 409, title: 'The survey does not match its seal'},
  webhook_not_configured: {status: 409, title: 'Add a webhook endpoint first'},
  payload_too_large: {status: 413, title: 'The request is too large'},
  unsupported_media_type: {status: 415, title: 'The content type is not supported'},
  validation_failed: {status: 422, title: 'Some values are not valid'},
  survey_incomplete: {status: 422, title: 'The survey is not complete'},
  parent_not_found: {status: 422, title: 'The survey being corrected is not sealed on this case'},
  invalid_lost_seal: {status: 422, title: 'The earlier seal of this survey could not be verified'},
  uprn_locked: {status: 422, title: 'The UPRN cannot change once a survey is sealed'},
  external_ref_taken: {status: 422, title: 'Another case has that reference'},
  event_in_future: {status: 422, title: 'The event is in the future'},
  event_before_report: {status: 422, title: 'The event is before the report'},
  event_out_of_order: {status: 422, title: 'The event is out of order'},
  photo_hash_mismatch: {status: 422, title: 'The photo does not match its SHA-256 hash'},
  photo_conflict: {status: 422, title: 'A different photo is already stored with this id'},
  photo_unreadable: {status: 422, title: 'The stored photo cannot be read'},
  import_refused: {status: 422, title: 'The file cannot be imported'},
  rate_limited: {status: 429, title: 'Too many failed attempts, try again later'},
  internal_error: {status: 500, title: 'Something went wrong on the server'},
  sso_unavailable: {
    status: 502,
    title: 'Your organisation’s sign-in service could not be reached, try again shortly',
  },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

const fieldErrorSchema = z.object({field: z.string(), message: z.string()});

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: createEnumSchema(ERROR_CATALOGUE),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
    itemId: z.string().optional().meta({description: 'The outbox item that was refused.'}),
    chainHead: sha256Schema.nullable().optional(),
    photoIds: z.array(idSchema).optional(),
    missingItems: z
      .array(
        z.object({
          step: createEnumSchema(SURVEY_STEP_LABELS),
          itemId: z.string().nullable(),
          message: z.string(),
        }),
      )
      .optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({id: 'Problem', description: 'RFC 9457 problem details.'});

export type FieldError = z.output<typeof fieldErrorSchema>;
export type Problem = z.output<typeof problemSchema>;
export type ProblemExtensions = Partial<Omit<Problem, 'title' | 'status' | 'code'>>;

export class ApiError extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, extensions: ProblemExtensions = {}) {
    const {status, title} = ERROR_CATALOGUE[code];
    super(extensions.detail ?? title);
    this.problem = {title, status, code, detail: this.message, ...extensions};
  }
}

/** Creates an error that a form can show beside `field`. */
export function createFieldError(
  code: ErrorCode,
  field: string,
  message: string = ERROR_CATALOGUE[code].title,
): ApiError {
  return new ApiError(code, {detail: message, errors: [{field, message}]});
}

export function createValidationError(
  errors: FieldError[],
  extensions: ProblemExtensions = {},
): ApiError {
  const detail = errors.map(({field, message}) => `${field}: ${message}`).join('; ');
  return new ApiError('validation_failed', {detail, errors, ...extensions});
}

/** Throws `validation_failed` if one of the domain's validators returned any message. */
export function assertNoFieldErrors(fieldErrors: FieldErrors): void {
  const errors = Object.entries(fieldErrors).map(([field, message]) => ({field, message}));
  if (errors.length > 0) {
    throw createValidationError(errors);
  }
}

export function createPayloadTooLargeError(maxByteCount: number): ApiError {
  return new ApiError('payload_too_large', {
    detail: `The request is over the limit of ${formatByteCount(maxByteCount)}`,
  });
}
