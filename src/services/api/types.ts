import type {Client} from 'openapi-fetch';
import type {components, operations, paths} from './schema';

type Schemas = components['schemas'];
type JsonBody<Name extends 'logIn' | 'changePassword'> =
  operations[Name]['requestBody']['content']['application/json'];

export type ApiClient = Client<paths>;

export type Actor = Schemas['Actor'];
export type AuditEvent = Schemas['AuditEvent'];
export type AuthResult = Schemas['AuthResult'];
export type Case = Schemas['Case'];
export type CaseEvent = Schemas['CaseEvent'];
export type Credentials = JsonBody<'logIn'>;
export type Member = Schemas['Member'];
export type Organisation = Schemas['Organisation'];
export type OutboxItem = Schemas['OutboxItem'];
export type PasswordChange = JsonBody<'changePassword'>;
export type PhotoSize = NonNullable<
  Required<operations['downloadPhoto']['parameters']>['query']['size']
>;
export type Problem = Schemas['Problem'];
export type PullQuery = operations['pullCases']['parameters']['query'];
export type PullResult = Schemas['PullResult'];
export type PushRequest = Schemas['PushRequest'];
export type PushResult = Schemas['PushResult'];
export type RegisteredProperty = Schemas['PropertyPullResult']['properties'][number];
export type Survey = Schemas['Survey'];
export type User = Schemas['User'];
