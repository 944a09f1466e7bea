import type {RouteObject} from 'react-router';

export const caseFormRoutes: RouteObject[] = [
  {path: 'cases/new', lazy: {Component: async () => (await import('./NewCasePage')).NewCasePage}},
  {
    path: 'cases/:caseId/edit',
    lazy: {Component: async () => (await import('./EditCasePage')).EditCasePage},
  },
];
