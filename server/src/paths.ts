import {fileURLToPath} from 'node:url';

/** This module is one level below it both as source (src/) and when built (dist/). */
export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
