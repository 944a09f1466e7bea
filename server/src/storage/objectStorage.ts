/** Stores photos and signed copies of seals. A key is a relative path with `/` separators. */
export interface ObjectStorage {
  /** Resolves once the object is durable. A reader never sees a partial object. */
  putObject(key: string, bytes: Buffer | Buffer[]): Promise<void>;
  getObject(key: string): Promise<Buffer | null>;
  /** Returns the keys of the objects directly under `directoryKey`. */
  listKeys(directoryKey: string): Promise<string[]>;
}

export function countBytes(chunks: Buffer[]): number {
  return chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0);
}
