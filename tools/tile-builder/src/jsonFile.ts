import {readFile} from 'node:fs/promises';
import type {z} from 'zod';
import {InputError} from './inputError';

/** Reads and validates a JSON file. An error names the file and its first invalid value. */
export async function readJsonFile<T>(filePath: string, schema: z.ZodType<T>): Promise<T> {
  let json: unknown;
  try {
    // TextDecoder drops the byte order mark that some Windows tools write.
    json = JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new InputError(`Cannot read ${filePath} as JSON: ${(error as Error).message}`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new InputError(`${filePath}: ${issue?.path.join('.') || 'root'}: ${issue?.message}`);
  }
  return result.data;
}
