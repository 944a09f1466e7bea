import type {RouteObject} from 'react-router';

export {EmergencyBanner} from './EmergencyBanner';

export const overviewRoutes: RouteObject[] = [
  {index: true, lazy: {Component: async () => (await import('./OverviewPage')).OverviewPage}},
  {path: 'works', lazy: {Component: async () => (await import('./WorksPage')).WorksPage}},
];
