import type {RouteObject} from 'react-router';
import {authRoutes, RequireSession} from '@/features/auth';
import {caseDetailRoutes} from '@/features/caseDetail';
import {caseFormRoutes} from '@/features/caseForm';
import {caseListRoutes} from '@/features/cases';
import {importRoutes} from '@/features/imports';
import {integrationRoutes} from '@/features/integrations';
import {overviewRoutes} from '@/features/overview';
import {propertyListRoutes} from '@/features/properties';
import {propertyHistoryRoutes} from '@/features/propertyHistory';
import {settingsRoutes} from '@/features/settings';
import {userRoutes} from '@/features/users';
import {LoadingState} from '@/ui';
import {AppShell} from './AppShell';
import {NotFoundPage, RequireAdmin, RouteErrorPage} from './FallbackPages';

const LEAD_ROUTES: RouteObject[] = [
  ...overviewRoutes,
  ...caseListRoutes,
  ...caseFormRoutes,
  ...caseDetailRoutes,
  ...propertyHistoryRoutes,
  ...propertyListRoutes,
  ...importRoutes,
];
const ADMIN_ROUTES: RouteObject[] = [...userRoutes, ...integrationRoutes, ...settingsRoutes];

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
