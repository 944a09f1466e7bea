import type {RouteObject} from 'react-router';

export const propertyListRoutes: RouteObject[] = [
  {
    path: 'properties',
    lazy: {Component: async () => (await import('./PropertiesPage')).PropertiesPage},
  },
];
