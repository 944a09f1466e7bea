import {randomUUID} from 'node:crypto';
import {encryptJson} from '../../crypto/cipher';
import type {Context} from '../../dependencies';
import {createFieldError} from '../../http/errors';
import {diffLabelledValues, runAdminChange} from '../adminLog/service';
import type {UserPrincipal} from '../auth/principal';
import {type ClientSettings, discoverProvider} from './openIdClient';
import {deleteProvider, findProvider, upsertProvider} from './queries';
import type {SsoProvider, SsoSettings, SsoSettingsUpdate} from './schemas';

export const CLIENT_SECRET_LOCATION = 'ssoProviders/clientSecret';

function rejectIssuer(message: string): never {
  throw createFieldError('validation_failed', 'issuer', message);
}

async function fetchProvider({outbound}: Context, settings: ClientSettings): Promise<SsoProvider> {
  const urlProblem = outbound.findUrlProblem(settings.issuer);
  if (urlProblem) {
    rejectIssuer(urlProblem);
  }
  // One message for every failure, so that the form reveals nothing about the server's network.
  const configuration = await discoverProvider(outbound, settings).catch(() =>
    rejectIssuer(
      'No OpenID Connect provider with exactly this issuer answered. Check the address.',
    ),
  );
  const {
    issuer,
    authorization_endpoint: authorizationEndpoint = '',
    token_endpoint: tokenEndpoint = '',
  } = configuration.serverMetadata();
  // A multi-tenant endpoint names a template as its issuer, and would accept any tenant's users.
  if (new URL(issuer).href !== new URL(settings.issuer).href) {
    rejectIssuer(`Enter your own organisation’s issuer. This address names itself ${issuer}`);
  }
  // Browsers are sent to `authorizationEndpoint`, so a `javascript:` URL must not be stored.
  if (outbound.findUrlProblem(authorizationEndpoint) ?? outbound.findUrlProblem(tokenEndpoint)) {
    rejectIssuer('This provider does not list public https:// addresses for signing in');
  }
  return {issuer, clientId: settings.clientId, authorizationEndpoint, tokenEndpoint};
}

function describeProvider(provider: SsoProvider | undefined): Record<string, string> {
  return provider ? {Issuer: provider.issuer, 'Client ID': provider.clientId} : {};
}

export async function getSsoSettings(context: Context, orgId: string): Promise<SsoSettings> {
  const provider = await findProvider(context.database, orgId);
  if (!provider) {
    return {provider: null};
  }
  const {issuer, clientId, encryptedClientSecret} = provider;
  return {provider: {issuer, clientId, hasClientSecret: encryptedClientSecret !== null}};
}

export async function updateSsoSettings(
  context: Context,
  principal: UserPrincipal,
  {issuer, clientId, clientSecret}: SsoSettingsUpdate,
): Promise<void> {
  const {orgId} = principal;
  const provider = await fetchProvider(context, {issuer, clientId});

  await runAdminChange(context, principal, async ({database, cipher, addLogEntry}) => {
    const storedProvider = await findProvider(database, orgId);
    const changes = diffLabelledValues(
      describeProvider(storedProvider),
      describeProvider(provider),
    );
    const encryptedClientSecret = clientSecret
      ? encryptJson(cipher, clientSecret, CLIENT_SECRET_LOCATION)
      : null;

    if (!storedProvider || changes.length > 0) {
      await deleteProvider(database, orgId);
      await upsertProvider(database, {...provider, orgId, id: randomUUID(), encryptedClientSecret});
      await addLogEntry('Set up single sign-on', changes);
    } else if (encryptedClientSecret) {
      await upsertProvider(database, {...storedProvider, ...provider, encryptedClientSecret});
      await addLogEntry('Replaced the client secret for single sign-on');
    } else {
      await upsertProvider(database, {...storedProvider, ...provider});
    }
  });
}

export function disableSso(context: Context, principal: UserPrincipal): Promise<void> {
  return runAdminChange(context, principal, async ({database, addLogEntry}) => {
    if (await deleteProvider(database, principal.orgId)) {
      await addLogEntry('Turned off single sign-on');
    }
  });
}
