import {randomUUID} from 'node:crypto';
import {
  changePassword,
  logIn,
  logOut,
  refreshTokens,
} from '../../src/services/api/endpoints/auth.api';
import {pullCases} from '../../src/services/api/endpoints/sync.api';
import {createApi, type ContractTarget} from './contractClient';

export function defineAccountContract(getTarget: () => ContractTarget): void {
  async function createSignedInUser() {
    const target = getTarget();
    const {orgCode, admin} = target.organisation;
    const adminApi = createApi(target, admin);
    const anonymousApi = createApi(target);
    const login = {username: randomUUID(), password: 'a-long-first-password'};
    await adminApi.POST('/users', {body: {...login, displayName: 'Jo Clarke', role: 'surveyor'}});
    const credentials = {orgCode, ...login};
    const result = await logIn(anonymousApi, credentials);
    const disableUser = () =>
      adminApi.PATCH('/users/{id}', {params: {path: {id: result.user.id}}, body: {disabled: true}});
    return {result, credentials, anonymousApi, api: createApi(target, result), disableUser};
  }

  test('signs in with the user and the statutory clock defaults', async () => {
    const {result} = await createSignedInUser();

    expect(result).toMatchObject({
      user: {displayName: 'Jo Clarke', role: 'surveyor'},
      organisation: {clockDefaults: {investigateDays: 10, emergencyHours: 24}},
    });
  });

  test('refuses a wrong password with 401', async () => {
    const {anonymousApi, credentials} = await createSignedInUser();

    await expect(logIn(anonymousApi, {...credentials, password: 'wrong'})).rejects.toMatchObject({
      problem: {status: 401, code: 'invalid_credentials'},
    });
  });

  test('refuses a disabled user’s sign-in and token with 403', async () => {
    const {anonymousApi, api, credentials, disableUser} = await createSignedInUser();
    const expectedError = {problem: {status: 403, code: 'disabled'}};

    await disableUser();

    await expect(logIn(anonymousApi, credentials)).rejects.toMatchObject(expectedError);
    await expect(pullCases(api, {})).rejects.toMatchObject(expectedError);
  });

  test('accepts a rotated refresh token until its successor is used', async () => {
    const {anonymousApi, result} = await createSignedInUser();
    await refreshTokens(anonymousApi, result.refreshToken);

    const successor = await refreshTokens(anonymousApi, result.refreshToken);
    await refreshTokens(anonymousApi, successor.refreshToken);

    await expect(refreshTokens(anonymousApi, result.refreshToken)).rejects.toMatchObject({
      problem: {status: 401},
    });
  });

  test('refuses the token of a user who has signed out', async () => {
    const {api} = await createSignedInUser();

    await logOut(api);

    await expect(pullCases(api, {})).rejects.toMatchObject({
      problem: {status: 401, code: 'invalid_token'},
    });
  });

  test('signs in with a changed password', async () => {
    const {api, anonymousApi, credentials, result} = await createSignedInUser();
    const password = 'a-long-second-password';

    await changePassword(api, {currentPassword: credentials.password, newPassword: password});

    expect((await logIn(anonymousApi, {...credentials, password})).user).toEqual(result.user);
  });
}
