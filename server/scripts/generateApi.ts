import {mkdir, writeFile} from 'node:fs/promises';
import openapiTS, {astToString, COMMENT_HEADER} from 'openapi-typescript';
import {buildOpenApiDocument} from '../src/http/openApi';
import {ROUTES} from '../src/routes';

const DOCUMENT_URL = new URL('../openapi.json', import.meta.url);
const APP_TYPES_URL = new URL('../../src/services/api/schema.d.ts', import.meta.url);

const documentJson = `${JSON.stringify(buildOpenApiDocument(ROUTES), null, 2)}\n`;
await writeFile(DOCUMENT_URL, documentJson);

// With `defaultNonNullable`, a request field that has a default would be typed as required.
const syntaxTree = await openapiTS(documentJson, {defaultNonNullable: false});
await mkdir(new URL('.', APP_TYPES_URL), {recursive: true});
await writeFile(APP_TYPES_URL, COMMENT_HEADER + astToString(syntaxTree));
