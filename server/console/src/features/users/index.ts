import type {RouteObject} from 'react-router';

export const userRoutes: RouteObject[] = [
  {path: 'users', lazy: {Component: async () => (await import('./UsersPage')).UsersPage}},
  {path: 'users/:userId', lazy: {Component: async () => (await import('./UserPage')).UserPage}},
];
