import {
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import type {ObjectStorage} from './objectStorage';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 30_000;

export interface S3Options {
  bucket: string;
  region: string;
  /** The address of an S3-compatible service. Omit it for AWS. */
  endpoint?: string;
}

/** Credentials come from the AWS SDK's default chain, such as `AWS_ACCESS_KEY_ID`. */
export function createS3Storage({bucket, region, endpoint}: S3Options): ObjectStorage {
  const client = new S3Client({
    region,
    endpoint,
    // Otherwise AWS_ENDPOINT_URL could send data outside the region that was checked at start.
    ignoreConfiguredEndpointUrls: true,
    forcePathStyle: endpoint !== undefined,
    requestHandler: {connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS},
  });

  return {
    async putObject(key, bytes) {
      const body = Buffer.concat([bytes].flat());
      await client.send(new PutObjectCommand({Bucket: bucket, Key: key, Body: body}));
    },

    async getObject(key) {
      try {
        const {Body: body} = await client.send(new GetObjectCommand({Bucket: bucket, Key: key}));
        return body ? Buffer.from(await body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },

    async listKeys(directoryKey) {
      const keys: string[] = [];
      const input = {Bucket: bucket, Prefix: `${directoryKey}/`, Delimiter: '/'};
      for await (const page of paginateListObjectsV2({client}, input)) {
        keys.push(...(page.Contents ?? []).flatMap(object => object.Key ?? []));
      }
      return keys;
    },
  };
}
