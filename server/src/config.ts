import {z} from 'zod';
import {KEY_BYTES} from './crypto/cipher';

const UK_AWS_REGION = 'eu-west-2';
const MIN_SIGNUP_CODE_LENGTH = 16;
const KEY_MESSAGE = `Expected ${KEY_BYTES} bytes as base64: openssl rand -base64 ${KEY_BYTES}`;

const keySchema = z
  .base64(KEY_MESSAGE)
  .transform(text => Buffer.from(text, 'base64'))
  .refine(key => key.length === KEY_BYTES, KEY_MESSAGE);

const keyListSchema = z
  .string()
  .transform(text => text.split(',').map(key => key.trim()))
  .pipe(z.array(keySchema))
  .default([]);

/** The location of a service other than AWS cannot be told from its address. */
function isAwsOutsideUk(region: string, endpoint: string | undefined): boolean {
  const hostname = endpoint ? URL.parse(endpoint)?.hostname : `s3.${region}.amazonaws.com`;
  return Boolean(hostname?.endsWith('.amazonaws.com') && !hostname.includes(`.${UK_AWS_REGION}.`));
}

const configSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    PUBLIC_URL: z.url({protocol: /^https$/, error: 'Expected an https:// URL'}),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(1),
    LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
    DATABASE_URL: z.string('Expected a postgres:// URL'),
    MASTER_KEY: keySchema,
    RETIRED_MASTER_KEYS: keyListSchema,
    SIGNING_KEY: keySchema,
    RETIRED_PUBLIC_KEYS: keyListSchema,
    SIGNUP_CODE: z.string().min(MIN_SIGNUP_CODE_LENGTH),
    PHOTO_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_REGION: z.string().default(UK_AWS_REGION),
    S3_ENDPOINT: z.url().optional(),
  })
  .refine(config => !isAwsOutsideUk(config.S3_REGION, config.S3_ENDPOINT), {
    path: ['S3_REGION'],
    message: `Data must stay in the UK: on AWS, use ${UK_AWS_REGION}`,
  })
  .transform(({PHOTO_DIRECTORY, S3_BUCKET, S3_REGION, S3_ENDPOINT, ...config}, context) => {
    if (PHOTO_DIRECTORY && !S3_BUCKET) {
      return {...config, storage: {directory: PHOTO_DIRECTORY}};
    }
    if (S3_BUCKET && !PHOTO_DIRECTORY) {
      return {...config, storage: {bucket: S3_BUCKET, region: S3_REGION, endpoint: S3_ENDPOINT}};
    }
    context.addIssue({code: 'custom', message: 'Set exactly one of S3_BUCKET and PHOTO_DIRECTORY'});
    return z.NEVER;
  });

export type Config = z.output<typeof configSchema>;

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
