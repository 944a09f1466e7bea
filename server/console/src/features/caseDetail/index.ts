import type {RouteObject} from 'react-router';

export const caseDetailRoutes: RouteObject[] = [
  {
    path: 'cases/:caseId',
    lazy: {Component: async () => (await import('./CasePage')).CasePage},
    children: [
      {index: true, lazy: {Component: async () => (await import('./SummaryTab')).SummaryTab}},
      {path: 'surveys', lazy: {Component: async () => (await import('./SurveysTab')).SurveysTab}},
      {
        path: 'documents',
        lazy: {Component: async () => (await import('./DocumentsTab')).DocumentsTab},
      },
      {path: 'audit', lazy: {Component: async () => (await import('./AuditTab')).AuditTab}},
    ],
  },
];
