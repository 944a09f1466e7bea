import {CompiledQuery, sql} from 'kysely';
import {beforeEach, expect, test} from 'vitest';
import {runPipelinedTransaction} from '../../src/db/pipelinedTransaction';
import {type Placeholders, prepareQuery} from '../../src/db/preparedQuery';
import {startTestServer} from '../support/server';

const {pool} = (await startTestServer()).context;
const SELECT_NAMES = CompiledQuery.raw('SELECT name FROM names ORDER BY arrival_index');

function buildInsert(name: string) {
  return CompiledQuery.raw('INSERT INTO names (name) VALUES ($1)', [name]);
}

async function selectNames(): Promise<unknown[]> {
  return (await pool.query<object>(SELECT_NAMES.sql)).rows;
}

beforeEach(async () => {
  await pool.query('DROP TABLE IF EXISTS names');
  await pool.query('CREATE TABLE names (arrival_index serial, name text PRIMARY KEY)');
});

test('runs the deferred writes in order, before the last query', async () => {
  const rows = await runPipelinedTransaction(pool, ({addWrite, commit}) => {
    addWrite(buildInsert('first'));
    addWrite(buildInsert('second'));
    return commit(SELECT_NAMES);
  });

  expect(rows).toEqual([{name: 'first'}, {name: 'second'}]);
});

test('saves nothing when a statement sent with the commit fails', async () => {
  const result = runPipelinedTransaction(pool, ({addWrite, commit}) => {
    addWrite(buildInsert('repeated'));
    addWrite(buildInsert('repeated'));
    return commit(buildInsert('last'));
  });

  await expect(result).rejects.toThrow('duplicate key');
  expect(await selectNames()).toEqual([]);
});

test('prepares a query again after an aborted transaction refused it', async () => {
  const echoQuery = prepareQuery((database, {name}: Placeholders<{name: string}>) =>
    database.selectNoFrom(sql`${name}::text`.as('name')),
  );
  const insertAndEcho = (names: string[]) =>
    runPipelinedTransaction(pool, ({database, addWrite, commit}) => {
      names.map(buildInsert).forEach(addWrite);
      return commit(echoQuery.bind(database, {name: names.join()}));
    });
  await expect(insertAndEcho(['repeated', 'repeated'])).rejects.toThrow();

  expect(await insertAndEcho(['first'])).toEqual([{name: 'first'}]);
});

test('rolls back when the callback throws', async () => {
  const result = runPipelinedTransaction(pool, async ({database}) => {
    await database.executeQuery(buildInsert('first'));
    throw new Error('Refused');
  });

  await expect(result).rejects.toThrow('Refused');
  expect(await selectNames()).toEqual([]);
});

test('reports a lost connection and does not reuse it', async () => {
  const result = runPipelinedTransaction(pool, ({addWrite, commit}) => {
    addWrite(buildInsert('first'));
    return commit(CompiledQuery.raw('SELECT pg_terminate_backend(pg_backend_pid())'));
  });

  await expect(result).rejects.toThrow('terminating connection');
  expect(await selectNames()).toEqual([]);
});
