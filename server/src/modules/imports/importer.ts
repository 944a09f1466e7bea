import type {Request} from 'express';
import type {Context} from '../../dependencies';
import type {UserPrincipal} from '../auth/principal';
import type {FieldDefinitions} from './reader/columns';
import type {Table} from './reader/readTable';
import type {RowResults} from './reader/rows';
import type {ImportOptions, RejectedRow} from './schemas';

export interface ImportRequest {
  context: Context;
  principal: UserPrincipal;
  query: ImportOptions;
  body: Buffer;
  request: Request;
}

/** An accepted record, and what importing it would do. */
export interface PlanItem {
  rowNumber: number;
  effect: 'new' | 'updated' | 'unchanged';
}

export interface ImportPlan<Item extends PlanItem> extends RowResults<Item> {
  repeatedCount: number;
}

/** What differs between the property import and the case import. */
export interface Importer<Field extends string, Item extends PlanItem> {
  definitions: FieldDefinitions<Field>;
  templateFields: Field[];
  /** Describes an item in the preview, keyed by column header. */
  sampleColumns: Record<string, (item: Item) => string>;
  /** Checks every row against the database, and writes nothing. */
  createPlan(request: ImportRequest, table: Table<Field>): Promise<ImportPlan<Item>>;
  saveBatchSize: number;
  /** Returns the rows that a change since `createPlan` has made invalid. */
  saveBatch(request: ImportRequest, items: Item[]): Promise<RejectedRow[]>;
}
