import {z} from 'zod';
import {checkConnection} from '../../db/connection';
import {defineRoute} from '../../http/defineRoute';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Check that the server can reach its database',
    method: 'get',
    path: '/health',
    roles: 'public',
    response: {statuses: {200: 'The server is ready'}, schema: z.object({status: z.literal('ok')})},
    async handle({context}) {
      await checkConnection(context.pool);
      return {status: 'ok' as const};
    },
  }),
];
