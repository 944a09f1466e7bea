import type {RouteObject} from 'react-router';

export const integrationRoutes: RouteObject[] = [
  {
    path: 'integrations',
    lazy: {Component: async () => (await import('./IntegrationsPage')).IntegrationsPage},
    children: [
      {index: true, lazy: {Component: async () => (await import('./ApiKeysTab')).ApiKeysTab}},
      {
        path: 'webhooks',
        lazy: {Component: async () => (await import('./WebhooksTab')).WebhooksTab},
      },
      {path: 'hact', lazy: {Component: async () => (await import('./HactTab')).HactTab}},
      {path: 'edi', lazy: {Component: async () => (await import('./EdiTab')).EdiTab}},
    ],
  },
];
