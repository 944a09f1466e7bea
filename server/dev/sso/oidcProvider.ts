import {type KeyObject, randomUUID} from 'node:crypto';
import Provider, {type ClientMetadata} from 'oidc-provider';

const LIFETIME_SECONDS = 60 * 60;

/** A native client's loopback redirect URIs match on any port (RFC 8252). */
const REDIRECT_URIS = [
  'uk.dewmark.app:/sso',
  'http://127.0.0.1/console/sso',
  'http://localhost/console/sso',
  'http://127.0.0.1/sso-callback.html',
  'http://localhost/sso-callback.html',
];

export interface ProviderAccount {
  sub: string;
  email: string;
  email_verified: boolean;
}

interface ProviderOptions {
  issuer: string;
  client: ClientMetadata;
  accounts: readonly ProviderAccount[];
  /** An RSA private key. */
  signingKey: KeyObject;
}

function renderAccountPicker(accounts: readonly ProviderAccount[]): string {
  const items = accounts.map(({sub, email}) => `<li><a href="?account=${sub}">${email}</a></li>`);
  return `<!doctype html>
    <html lang="en-GB">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Development identity provider</title>
    <main style="max-width: 24rem; margin: 10vh auto; padding: 1rem; font: 1rem/2.75 system-ui">
      <h1 style="font-size: 1.25rem">Development identity provider</h1>
      <p>Choose an account:</p>
      <ul>${items.join('')}</ul>
    </main>`;
}

/** Creates an OpenID Connect provider that signs in any of `accounts` without a password. */
export function createOidcProvider({
  issuer,
  client,
  accounts,
  signingKey,
}: ProviderOptions): Provider {
  const provider = new Provider(issuer, {
    clients: [
      {
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: REDIRECT_URIS,
        ...client,
      },
    ],
    claims: {email: ['email', 'email_verified'], profile: ['name']},
    cookies: {keys: [randomUUID()]},
    jwks: {keys: [signingKey.export({format: 'jwk'})]},
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(name => [
        name,
        LIFETIME_SECONDS,
      ]),
    ),
    // The library's own sign-in and error pages load a font from the internet.
    features: {devInteractions: {enabled: false}},
    renderError(context, output) {
      context.body = output;
    },
    findAccount(_context, accountId) {
      const account = accounts.find(({sub}) => sub === accountId);
      return account && {accountId, claims: () => ({...account})};
    },
  });

  provider.use(async (context, next) => {
    const accountId = context.query.account;
    if (!context.path.startsWith('/interaction/')) {
      await next();
    } else if (typeof accountId === 'string') {
      const grant = new provider.Grant({accountId, clientId: client.client_id});
      grant.addOIDCScope('openid profile email');
      const result = {login: {accountId}, consent: {grantId: await grant.save()}};
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    } else {
      context.body = renderAccountPicker(accounts);
    }
  });
  return provider;
}
