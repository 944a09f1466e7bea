import type {Route} from './http/defineRoute';
import {adminLogRoutes} from './modules/adminLog/routes';
import {apiKeyRoutes} from './modules/apiKeys/routes';
import {authRoutes} from './modules/auth/routes';
import {caseRoutes} from './modules/cases/routes';
import {documentRoutes} from './modules/documents/routes';
import {ediRoutes} from './modules/edi/routes';
import {eventRoutes} from './modules/events/routes';
import {feedRoutes} from './modules/feeds/routes';
import {hactRoutes} from './modules/hact/routes';
import {healthRoutes} from './modules/health/routes';
import {importRoutes} from './modules/imports/routes';
import {organisationRoutes} from './modules/organisations/routes';
import {overviewRoutes} from './modules/overview/routes';
import {photoRoutes} from './modules/photos/routes';
import {propertyRoutes} from './modules/properties/routes';
import {sealRoutes} from './modules/seals/routes';
import {settingsRoutes} from './modules/settings/routes';
import {ssoRoutes} from './modules/sso/routes';
import {syncRoutes} from './modules/sync/routes';
import {userRoutes} from './modules/users/routes';
import {webhookRoutes} from './modules/webhooks/routes';

/** Every route of the API, keyed by OpenAPI tag. */
export const ROUTES: Record<string, Route[]> = {
  Health: healthRoutes,
  Authentication: authRoutes,
  'Single sign-on': ssoRoutes,
  Organisations: organisationRoutes,
  Users: userRoutes,
  Settings: [...settingsRoutes, ...adminLogRoutes],
  Cases: caseRoutes,
  Events: eventRoutes,
  Properties: propertyRoutes,
  Photos: photoRoutes,
  Seals: sealRoutes,
  Sync: syncRoutes,
  Documents: documentRoutes,
  Imports: importRoutes,
  Overview: overviewRoutes,
  Feeds: feedRoutes,
  HACT: hactRoutes,
  EDI: ediRoutes,
  'API keys': apiKeyRoutes,
  'Webhook settings': webhookRoutes,
};
