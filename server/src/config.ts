import {z} from 'zod';
import {KEY_BYTES} from './crypto/cipher';

const UK_AWS_REGION = 'eu-west-2';
const MIN_SIGNUP_CODE_LENGTH = 16;
const KEY_MESSAGE = `expected ${KEY_BYTES} bytes as base64 (openssl rand -base64 ${KEY_BYTES})`;
const REGION_MESSAGE = `data must stay in the UK, so on AWS use ${UK_AWS_REGION}`;

/** The location of a service other than AWS cannot be told from its address. */
function isAwsOutsideUk(url: string): boolean {
  const hostname = URL.parse(url)?.hostname ?? '';
  return hostname.endsWith('.amazonaws.com') && !hostname.includes(`.${UK_AWS_REGION}.`);
}

const keySchema = z
  .base64(KEY_MESSAGE)
  .transform(text => Buffer.from(text, 'base64'))
  .refine(key => key.length === KEY_BYTES, KEY_MESSAGE);

const keyListSchema = z
  .string()
  .transform(text => text.split(',').map(key => key.trim()))
  .pipe(z.array(keySchema))
  .default([]);

const variablesSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('expected a port from 0 to 65535').int().min(0).max(65_535).default(4000),
  PUBLIC_URL: z
    .url({protocol: /^https$/, error: 'expected an https:// URL', abort: true})
    .refine(url => new URL(url).pathname === '/', 'expected a URL with no path'),
  TRUSTED_PROXY_COUNT: z.coerce.number('expected an integer from 0').int().min(0).default(1),
  LOG_LEVEL: z
    .enum(['error', 'warn', 'info', 'debug'], 'expected error, warn, info or debug')
    .default('info'),
  DATABASE_URL: z
    .string('expected a postgres:// URL')
    .regex(/^postgres(ql)?:\/\//)
    .refine(url => !isAwsOutsideUk(url), REGION_MESSAGE),
  MASTER_KEY: keySchema,
  RETIRED_MASTER_KEYS: keyListSchema,
  SIGNING_KEY: keySchema,
  RETIRED_PUBLIC_KEYS: keyListSchema,
  SIGNUP_CODE: z
    .string(`expected at least ${MIN_SIGNUP_CODE_LENGTH} characters`)
    .min(MIN_SIGNUP_CODE_LENGTH),
  PHOTO_DIRECTORY: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default(UK_AWS_REGION),
  S3_ENDPOINT: z
    .url({protocol: /^https?$/, error: 'expected an http:// or https:// URL'})
    .refine(url => !isAwsOutsideUk(url), REGION_MESSAGE)
    .optional(),
});

const configSchema = variablesSchema
  .refine(config => config.S3_ENDPOINT || config.S3_REGION === UK_AWS_REGION, {
    path: ['S3_REGION'],
    message: REGION_MESSAGE,
  })
  .transform(({PHOTO_DIRECTORY, S3_BUCKET, S3_REGION, S3_ENDPOINT, ...config}, context) => {
    const addIssue = (name: string, message: string) =>
      context.addIssue({code: 'custom', path: [name], message});
    if (config.SIGNING_KEY.equals(config.MASTER_KEY)) {
      addIssue('SIGNING_KEY', 'must differ from MASTER_KEY');
    }
    if (PHOTO_DIRECTORY && !S3_BUCKET) {
      return {...config, storage: {directory: PHOTO_DIRECTORY}};
    }
    if (S3_BUCKET && !PHOTO_DIRECTORY) {
      return {...config, storage: {bucket: S3_BUCKET, region: S3_REGION, endpoint: S3_ENDPOINT}};
    }
    addIssue('S3_BUCKET', 'set exactly one of S3_BUCKET and PHOTO_DIRECTORY');
    return z.NEVER;
  });

export type Config = z.output<typeof configSchema>;

/**
 * Throws an error with one line for each invalid variable, which never includes its value. An
 * empty variable counts as unset.
 */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    const lines = result.error.issues.map(({path, message}) => `${String(path[0])}: ${message}`);
    throw new Error(lines.join('\n'));
  }
  return result.data;
}
