import {exchangeSsoCode, getSsoProvider} from '../../services/api/endpoints/sso.api';
import type {Problem} from '../../services/api/types';
import type {AppServices} from '../../services/platform';
import type {SessionManager} from '../../services/session';
import type {SignInNotice} from './signInMessages';

const NOTICES_BY_PROBLEM_CODE: Partial<Record<Problem['code'], SignInNotice>> = {
  sso_not_configured: 'ssoNotConfigured',
  sso_unavailable: 'ssoUnavailable',
  sso_user_not_found: 'ssoUserNotFound',
  sso_email_unverified: 'ssoEmailUnverified',
};

class SsoCancelledError extends Error {}

/** Resolves to the notice to show, or to null after a success or a cancellation. */
export async function signInWithSso(
  sessionManager: SessionManager,
  {sso, config, diagnostics}: Pick<AppServices, 'sso' | 'config' | 'diagnostics'>,
  orgCode: string,
): Promise<SignInNotice | null> {
  try {
    const result = await sessionManager.signInWith(async api => {
      const authorization = await sso.requestAuthorization(await getSsoProvider(api, orgCode));
      if (!authorization) {
        throw new SsoCancelledError('The user cancelled the authorisation request');
      }
      return exchangeSsoCode(api, {orgCode, ...authorization, deviceName: config.deviceName});
    });
    if (result.isSuccess) {
      return null;
    }
    const {problem} = result.error;
    const generalNotice = result.failure === 'invalidCredentials' ? 'ssoRefused' : result.failure;
    return (problem && NOTICES_BY_PROBLEM_CODE[problem.code]) ?? generalNotice;
  } catch (error) {
    if (error instanceof SsoCancelledError) {
      return null;
    }
    diagnostics.reportError(error);
    return 'ssoRefused';
  }
}
