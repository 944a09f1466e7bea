import {addHours, isAfter} from '@dewmark/domain';
import {type Cipher, decryptJson, encryptJson} from '../../crypto/cipher';
import type {Database} from '../../db/connection';
import type {Context} from '../../dependencies';
import {ApiError, createFieldError} from '../../http/errors';
import {type AdminChange, runAdminChange} from '../adminLog/service';
import type {UserPrincipal} from '../auth/principal';
import {updateOrganisation} from '../organisations/queries';
import {deleteOrganisationDeliveries, selectEncryptedEndpoint} from './queries';
import {createSecret} from './signatures';

const ENDPOINT_LOCATION = 'organisations/webhookEndpoint';
const SECRET_OVERLAP_HOURS = 24;

/** Encrypted as a whole, because a URL can hold an access token. */
export interface Endpoint {
  url: string;
  secret: string;
  previousSecret: {value: string; expiresAt: string} | null;
  createdAt: string;
}

async function readEndpoint(
  {database, cipher}: {database: Database; cipher: Cipher},
  orgId: string,
): Promise<Endpoint | null> {
  const {encryptedWebhookEndpoint} = await selectEncryptedEndpoint(database, orgId);
  return (
    encryptedWebhookEndpoint &&
    decryptJson<Endpoint>(cipher, encryptedWebhookEndpoint, ENDPOINT_LOCATION)
  );
}

function writeEndpoint(
  {database, cipher}: AdminChange,
  orgId: string,
  endpoint: Endpoint | null,
): Promise<void> {
  const encryptedWebhookEndpoint = endpoint && encryptJson(cipher, endpoint, ENDPOINT_LOCATION);
  return updateOrganisation(database, orgId, {encryptedWebhookEndpoint});
}

export async function findEndpoint(
  {database, keyring}: Context,
  orgId: string,
): Promise<Endpoint | null> {
  return readEndpoint({database, cipher: await keyring.getCipher(orgId)}, orgId);
}

export function requireEndpoint(endpoint: Endpoint | null): Endpoint {
  if (!endpoint) {
    throw new ApiError('webhook_not_configured');
  }
  return endpoint;
}

/** Returns the current secret, then the previous one while receivers may still be using it. */
export function listActiveSecrets(
  {secret, previousSecret}: Endpoint,
  now: string,
): [string, ...string[]] {
  return previousSecret && isAfter(previousSecret.expiresAt, now)
    ? [secret, previousSecret.value]
    : [secret];
}

/** Returns the secret of a new endpoint, or null when an existing one keeps its secret. */
export function setEndpointUrl(
  context: Context,
  principal: UserPrincipal,
  url: string,
): Promise<string | null> {
  const urlProblem = context.outbound.findUrlProblem(url);
  if (urlProblem) {
    throw createFieldError('validation_failed', 'url', urlProblem);
  }
  return runAdminChange(context, principal, async change => {
    const storedEndpoint = await readEndpoint(change, principal.orgId);
    const endpoint = storedEndpoint
      ? {...storedEndpoint, url}
      : {url, secret: createSecret(), previousSecret: null, createdAt: context.getCurrentTime()};
    if (url !== storedEndpoint?.url) {
      await writeEndpoint(change, principal.orgId, endpoint);
      await change.addLogEntry(`Set the webhook endpoint to an address at ${new URL(url).host}`);
    }
    return storedEndpoint ? null : endpoint.secret;
  });
}

export function rotateSecret(context: Context, principal: UserPrincipal): Promise<string> {
  return runAdminChange(context, principal, async change => {
    const endpoint = requireEndpoint(await readEndpoint(change, principal.orgId));
    const expiresAt = addHours(context.getCurrentTime(), SECRET_OVERLAP_HOURS);
    const previousSecret = {value: endpoint.secret, expiresAt};
    const secret = createSecret();
    await writeEndpoint(change, principal.orgId, {...endpoint, secret, previousSecret});
    await change.addLogEntry('Rotated the webhook signing secret');
    return secret;
  });
}

export function removeEndpoint(context: Context, principal: UserPrincipal): Promise<void> {
  return runAdminChange(context, principal, async change => {
    if (await readEndpoint(change, principal.orgId)) {
      await writeEndpoint(change, principal.orgId, null);
      await deleteOrganisationDeliveries(change.database, principal.orgId);
      await change.addLogEntry('Removed the webhook endpoint');
    }
  });
}
