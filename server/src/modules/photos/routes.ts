import {LIMITS, PHOTO_CONTENT_TYPES} from '@dewmark/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema, idSchema, sha256Schema} from '../../http/schemas';
import {ALL_ROLES} from '../auth/principal';
import {photoSizeSchema} from './schemas';
import {getPhotoContent, storePhoto} from './service';

export const photoRoutes = [
  defineRoute({
    operationId: 'uploadPhoto',
    summary: 'Store the bytes of a photo, once',
    method: 'put',
    path: '/photos/{id}',
    roles: ALL_ROLES,
    request: {
      params: idParamsSchema,
      query: z.object({caseId: idSchema}),
      headers: z.object({'X-Content-SHA256': sha256Schema}),
      contentTypes: PHOTO_CONTENT_TYPES,
      keepsChunks: true,
      maxBodyBytes: LIMITS.photoBytes,
    },
    response: {
      statuses: {200: 'The photo is stored'},
      schema: z.object({id: idSchema, sha256: sha256Schema}),
    },
    errors: [
      'not_found',
      'payload_too_large',
      'unsupported_media_type',
      'photo_hash_mismatch',
      'photo_conflict',
    ],
    handle: ({context, principal, params, query, headers, body, request}) =>
      storePhoto(context, principal, {
        id: params.id,
        caseId: query.caseId,
        sha256: headers['X-Content-SHA256'],
        contentType: request.is('image/png') ? 'image/png' : 'image/jpeg',
        chunks: body,
      }),
  }),
  defineRoute({
    operationId: 'downloadPhoto',
    summary: 'Download the original bytes of a photo, or an upright JPEG thumbnail',
    method: 'get',
    path: '/photos/{id}',
    roles: ALL_ROLES,
    scope: 'surveys:read',
    request: {params: idParamsSchema, query: z.object({size: photoSizeSchema})},
    response: {statuses: {200: 'The image'}, contentTypes: PHOTO_CONTENT_TYPES},
    errors: ['not_found', 'photo_unreadable'],
    handle: ({context, principal, params, query}) =>
      getPhotoContent(context, principal, params.id, query.size),
  }),
];
