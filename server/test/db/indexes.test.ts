import {expect, test} from 'vitest';
import {startTestServer} from '../support/server';

const {pool} = (await startTestServer()).context;
const ID = '00000000-0000-4000-8000-000000000001';

test.each([
  ['cases', 'id', 'cases_pkey'],
  ['cases', 'uprn', 'cases_org_id_uprn_idx'],
  ['cases', 'external_ref', 'cases_org_id_external_ref_idx'],
  ['properties', 'uprn', 'properties_pkey'],
  ['seals', 'survey_id', 'seals_pkey'],
  ['seals', 'uprn', 'seals_org_id_uprn_chain_index_idx'],
])('with no statistics, looks up %s by %s in %s', async (table, column, expectedIndexName) => {
  const {rows} = await pool.query(
    `EXPLAIN SELECT * FROM ${table} WHERE org_id = '${ID}' AND ${column} = '${ID}'`,
  );

  expect(JSON.stringify(rows)).toContain(expectedIndexName);
});
