import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {inject} from 'vitest';

declare module 'vitest' {
  export interface ProvidedContext {
    /** The absolute path of the directory passed to `npm run test:conformance`. */
    referenceDirectory: string;
  }
}

export function resolveReferencePath(relativePath: string): string {
  return path.join(inject('referenceDirectory'), relativePath);
}

export function readReferenceFile(relativePath: string): Promise<Buffer> {
  return readFile(resolveReferencePath(relativePath));
}
