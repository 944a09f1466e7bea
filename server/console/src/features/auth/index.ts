import type {RouteObject} from 'react-router';

export {AccountMenu} from './AccountMenu';
export {NewPasswordField} from './NewPasswordField';
export {RequireSession} from './RequireSession';
export {CONSOLE_REDIRECT_URI} from './redirectUri';

export const authRoutes: RouteObject[] = [
  {path: 'sign-in', lazy: {Component: async () => (await import('./SignInPage')).SignInPage}},
  {path: 'sign-up', lazy: {Component: async () => (await import('./SignUpPage')).SignUpPage}},
  {
    path: 'sso',
    lazy: {
      loader: async () => (await import('./ssoFlow')).completeSsoSignIn,
      Component: async () => (await import('./SsoFailurePage')).SsoFailurePage,
    },
  },
];
