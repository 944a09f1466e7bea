import {defineRoute} from '../../http/defineRoute';
import {idParamsSchema} from '../../http/schemas';
import {newUserSchema, userSchema, userUpdateSchema} from './schemas';
import {createUser, editUser} from './service';

export const userRoutes = [
  defineRoute({
    operationId: 'createUser',
    summary: 'Create a login',
    method: 'post',
    path: '/users',
    roles: ['admin'],
    request: {body: newUserSchema},
    response: {statuses: {201: 'The new user'}, schema: userSchema},
    errors: ['username_taken'],
    handle: ({context, principal, body}) => createUser(context, principal.orgId, body),
  }),
  defineRoute({
    operationId: 'updateUser',
    summary: 'Rename, disable, enable or change the role of a user',
    method: 'patch',
    path: '/users/{id}',
    roles: ['admin'],
    request: {params: idParamsSchema, body: userUpdateSchema},
    response: {statuses: {200: 'The updated user'}, schema: userSchema},
    errors: ['not_found', 'last_admin'],
    handle: ({context, principal, params, body}) =>
      editUser(context, principal.orgId, params.id, body),
  }),
];
