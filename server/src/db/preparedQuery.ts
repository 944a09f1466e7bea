import {type Compilable, type CompiledQuery, type Expression, sql} from 'kysely';
import {type Database, registerStatement} from './connection';

export type Placeholders<Values> = {[Name in keyof Values]: Expression<Values[Name]>};

/** A value in a query that is built for each call, or its placeholder in a prepared query. */
export type Operand<Value> = Value | Expression<Value>;

export interface PreparedQuery<Values, Row> {
  bind: (database: Database, values: Values) => CompiledQuery<Row>;
  execute: (database: Database, values: Values) => Promise<Row[]>;
}

class Placeholder {
  constructor(readonly name: string) {}
}

/**
 * For queries that run on every request or change. Kysely builds the SQL once, and PostgreSQL plans
 * it once per connection, so `buildQuery` gets a placeholder in place of each value.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (database: Database, placeholders: Placeholders<Values>) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  const templatesByNames = new Map<string, CompiledQuery<Row>>();

  function compileTemplate(database: Database, names: string[]): CompiledQuery<Row> {
    const entries = names.map(name => [name, sql.val(new Placeholder(name))]);
    const placeholders = Object.fromEntries(entries) as Placeholders<Values>;
    const template = buildQuery(database, placeholders).compile();
    registerStatement(template.sql);
    templatesByNames.set(names.join(), template);
    return template;
  }

  function bind(database: Database, values: Values): CompiledQuery<Row> {
    const names = Object.keys(values);
    const template = templatesByNames.get(names.join()) ?? compileTemplate(database, names);
    const parameters = template.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return {...template, parameters};
  }

  return {
    bind,
    execute: async (database, values) => (await database.executeQuery(bind(database, values))).rows,
  };
}

/** For a query that always returns a row. */
export function requireFirstRow<Row>([row]: Row[]): Row {
  if (row === undefined) {
    throw new Error('The query returned no rows');
  }
  return row;
}
