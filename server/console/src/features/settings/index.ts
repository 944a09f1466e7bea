import type {RouteObject} from 'react-router';

export {HolidayCoverageBanner} from './HolidayCoverageBanner';
export {SaveBar} from './SaveBar';

export const settingsRoutes: RouteObject[] = [
  {
    path: 'settings',
    lazy: {Component: async () => (await import('./SettingsPage')).SettingsPage},
    children: [
      {index: true, lazy: {Component: async () => (await import('./DetailsTab')).DetailsTab}},
      {path: 'clocks', lazy: {Component: async () => (await import('./ClocksTab')).ClocksTab}},
      {
        path: 'holidays',
        lazy: {Component: async () => (await import('./HolidaysTab')).HolidaysTab},
      },
      {path: 'sso', lazy: {Component: async () => (await import('./SsoTab')).SsoTab}},
      {path: 'log', lazy: {Component: async () => (await import('./ChangeLogTab')).ChangeLogTab}},
    ],
  },
];
