import type {Photo} from '@dewmark/domain';
import {callApi, getTransferTimeoutMs} from '../callApi';
import type {ApiClient, PhotoSize} from '../types';

interface PhotoUpload extends Pick<Photo, 'id' | 'sha256' | 'contentType'> {
  caseId: string;
  bytes: Uint8Array;
}

export async function uploadPhoto(
  api: ApiClient,
  {id, caseId, sha256, contentType, bytes}: PhotoUpload,
): Promise<void> {
  await callApi(
    signal =>
      api.PUT('/photos/{id}', {
        params: {path: {id}, query: {caseId}, header: {'X-Content-SHA256': sha256}},
        headers: {'Content-Type': contentType},
        // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
        body: '',
        bodySerializer: () => bytes,
        signal,
      }),
    {timeoutMs: getTransferTimeoutMs(bytes.length), isValid: data => data?.sha256 === sha256},
  );
}

export async function downloadPhoto(
  api: ApiClient,
  {id, byteCount}: Pick<Photo, 'id' | 'byteCount'>,
  size: PhotoSize,
): Promise<Uint8Array> {
  const buffer = await callApi(
    signal =>
      api.GET('/photos/{id}', {
        params: {path: {id}, query: {size}},
        parseAs: 'arrayBuffer',
        signal,
      }),
    {
      timeoutMs: getTransferTimeoutMs(size === 'original' ? byteCount : 0),
      isValid: (_data, {headers}) => headers.get('Content-Type')?.startsWith('image/') ?? false,
    },
  );
  return new Uint8Array(buffer);
}
