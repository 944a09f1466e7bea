import type {operations} from '@/api';
import type {ImportKind} from './importKinds';

export type ImportOptions = NonNullable<operations['runPropertyImport']['parameters']['query']>;

export interface Upload {
  kind: ImportKind;
  file: File;
  options: ImportOptions;
}

/** Returns `httpClient` options. The generated type of a binary body is `string`, hence the serializer. */
export function buildUploadRequest({file, options}: Upload) {
  return {
    params: {query: options},
    headers: {'Content-Type': 'application/octet-stream'},
    body: '',
    bodySerializer: () => file,
  };
}
