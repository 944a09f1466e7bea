import {computeSha256} from '../builders';
import {canReadCase, isFormerAssignee, ProblemError, type Caller} from './state';

export async function storePhoto(caller: Caller, id: string, request: Request) {
  const {photos} = caller.tenant.data;
  const caseId = new URL(request.url).searchParams.get('caseId') ?? '';
  const bytes = new Uint8Array(await request.arrayBuffer());
  const sha256 = computeSha256(bytes);
  if (!canReadCase(caller, caseId) && !isFormerAssignee(caller, caseId)) {
    throw new ProblemError('not_found');
  }
  if (sha256 !== request.headers.get('X-Content-SHA256')) {
    throw new ProblemError('photo_hash_mismatch');
  }
  photos[id] ??= {caseId, bytes, contentType: request.headers.get('Content-Type') ?? ''};
  if (sha256 !== computeSha256(photos[id].bytes)) {
    throw new ProblemError('photo_conflict');
  }
  return {id, sha256};
}

/** Returns the original bytes for either size. */
export function getPhoto(caller: Caller, id: string): Response {
  const photo = caller.tenant.data.photos[id];
  if (!photo || !canReadCase(caller, photo.caseId)) {
    throw new ProblemError('not_found');
  }
  return new Response(photo.bytes, {headers: {'Content-Type': photo.contentType}});
}
