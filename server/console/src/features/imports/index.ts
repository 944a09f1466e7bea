import type {RouteObject} from 'react-router';

export const importRoutes: RouteObject[] = [
  {
    path: 'properties/import',
    lazy: {Component: async () => (await import('./ImportPage')).PropertyImportPage},
  },
  {
    path: 'cases/import',
    lazy: {Component: async () => (await import('./ImportPage')).CaseImportPage},
  },
];
