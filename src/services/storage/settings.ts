import {queryJson, type Sql} from './database';

export async function getSetting<Value>(sql: Sql, key: string): Promise<Value | null> {
  const [value] = await queryJson<Value>(
    sql,
    'SELECT value_json AS json FROM settings WHERE key = ?',
    [key],
  );
  return value ?? null;
}

export async function saveSetting(sql: Sql, key: string, value: unknown): Promise<void> {
  await sql.query('REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
