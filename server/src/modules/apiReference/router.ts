import {createRequire} from 'node:module';
import path from 'node:path';
import {Router} from 'express';
import {contentSecurityPolicy} from 'helmet';
import {CONSOLE_CSP_DIRECTIVES} from '../../http/console';
import {SERVER_DIRECTORY} from '../../paths';

const ASSET_DIRECTORY = path.join(SERVER_DIRECTORY, 'assets', 'api-reference');
const {resolve: resolvePackageFile} = createRequire(import.meta.url);

/** Listed one by one, because the package's own page loads an example from another site. */
const FILES_BY_PATH = {
  '/openapi.json': path.join(SERVER_DIRECTORY, 'openapi.json'),
  '/docs': path.join(ASSET_DIRECTORY, 'index.html'),
  '/docs/start.js': path.join(ASSET_DIRECTORY, 'start.js'),
  '/docs/theme.css': path.join(ASSET_DIRECTORY, 'theme.css'),
  '/docs/swagger-ui.js': resolvePackageFile('swagger-ui-dist/swagger-ui-bundle.js'),
  '/docs/swagger-ui.css': resolvePackageFile('swagger-ui-dist/swagger-ui.css'),
};

/** Serves the OpenAPI document and a page to browse it. The policy blocks every other origin. */
export function createApiReferenceRouter(): Router {
  const router = Router();
  const directives = {...CONSOLE_CSP_DIRECTIVES, imgSrc: ["'self'", 'data:']};
  router.use('/docs', contentSecurityPolicy({useDefaults: false, directives}));
  for (const [urlPath, filePath] of Object.entries(FILES_BY_PATH)) {
    // Without `root`, Express refuses any file below a directory whose name starts with a dot.
    const {dir: root, base: fileName} = path.parse(filePath);
    router.get(urlPath, (_request, response) => response.sendFile(fileName, {root}));
  }
  return router;
}
