import {createHmac, randomBytes} from 'node:crypto';

const SECRET_PREFIX = 'whsec_';
const SECRET_BYTES = 32;

export function createSecret(): string {
  return SECRET_PREFIX + randomBytes(SECRET_BYTES).toString('base64');
}

function computeStandardSignature(secret: string, content: string): string {
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), 'base64');
  return `v1,${createHmac('sha256', key).update(content).digest('base64')}`;
}

/**
 * `X-Signature` is keyed by the text of the first secret. The Standard Webhooks header has one
 * signature per secret, keyed by its decoded bytes.
 */
export function buildSignatureHeaders(
  {id, body}: {id: string; body: string},
  secrets: [string, ...string[]],
  sentAt: string,
): Record<string, string> {
  const timestamp = Math.floor(Date.parse(sentAt) / 1000);
  const content = `${id}.${timestamp}.${body}`;
  return {
    'X-Signature': createHmac('sha256', secrets[0]).update(body).digest('hex'),
    'webhook-id': id,
    'webhook-timestamp': String(timestamp),
    'webhook-signature': secrets.map(secret => computeStandardSignature(secret, content)).join(' '),
  };
}
