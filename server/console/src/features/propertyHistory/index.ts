import type {RouteObject} from 'react-router';

export const propertyHistoryRoutes: RouteObject[] = [
  {
    path: 'properties/:uprn',
    lazy: {Component: async () => (await import('./PropertyPage')).PropertyPage},
  },
];
