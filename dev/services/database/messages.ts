import type {SqlRow, SqlValue} from '../../../src/services/platform';

export type DatabaseCommand =
  | {type: 'open'; connectionId: string; name: string}
  | {type: 'execute'; connectionId: string; sql: string; parameters: readonly SqlValue[]}
  | {type: 'close'; connectionId: string}
  | {type: 'find'; name: string}
  | {type: 'delete'; name: string};

export interface DatabaseRequest {
  requestId: number;
  command: DatabaseCommand;
}

export type DatabaseResponse =
  {requestId: number; rows: SqlRow[]} | {requestId: number; errorMessage: string};
