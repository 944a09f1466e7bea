import {writeFile} from 'node:fs/promises';
import openapiTS, {astToString, COMMENT_HEADER} from 'openapi-typescript';
import {buildOpenApiDocument} from '../src/http/openApi';
import {ROUTES} from '../src/routes';

const DOCUMENT_URL = new URL('../openapi.json', import.meta.url);
const TYPE_FILE_URLS = [
  new URL('../../src/services/api/schema.d.ts', import.meta.url),
  new URL('../console/src/api/schema.d.ts', import.meta.url),
];

const documentJson = `${JSON.stringify(buildOpenApiDocument(ROUTES), null, 2)}\n`;
await writeFile(DOCUMENT_URL, documentJson);

// With `defaultNonNullable`, a request field that has a default would be typed as required.
const syntaxTree = await openapiTS(documentJson, {defaultNonNullable: false});
const typeSource = COMMENT_HEADER + astToString(syntaxTree);
await Promise.all(TYPE_FILE_URLS.map(url => writeFile(url, typeSource)));
