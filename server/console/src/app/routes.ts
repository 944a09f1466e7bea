import type {RouteObject} from 'react-router';
import {authRoutes, RequireSession} from '@/features/auth';
import {importRoutes} from '@/features/imports';
import {propertyListRoutes} from '@/features/properties';
import {settingsRoutes} from '@/features/settings';
import {userRoutes} from '@/features/users';
import {LoadingState} from '@/ui';
import {AppShell} from './AppShell';
import {NotFoundPage, RequireAdmin, RouteErrorPage} from './FallbackPages';

const LEAD_ROUTES: RouteObject[] = [...propertyListRoutes, ...importRoutes];
const ADMIN_ROUTES: RouteObject[] = [...userRoutes, ...settingsRoutes];

const PAGE_ROUTE: RouteObject = {
  ErrorBoundary: RouteErrorPage,
  children: [
    ...LEAD_ROUTES,
    {Component: RequireAdmin, children: ADMIN_ROUTES},
    {path: '*', Component: NotFoundPage},
  ],
};

export const ROUTES: RouteObject[] = [
  {
    ErrorBoundary: RouteErrorPage,
    HydrateFallback: LoadingState,
    children: [
      ...authRoutes,
      {Component: RequireSession, children: [{Component: AppShell, children: [PAGE_ROUTE]}]},
    ],
  },
];
