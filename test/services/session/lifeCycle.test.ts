import {addDevice, createTestBed} from '../../support/testBed';
import {requireValue} from '../../support/testDevice';

async function createKilledDeviceWithQueue() {
  const testBed = await createTestBed();
  const {device} = testBed;
  const caseId = await device.createCase();
  await device.kill();
  const keyName = requireValue(
    [...device.keyStore.secrets.keys()].find(name => name.startsWith('dewmark-')),
  );
  return {...testBed, caseId, keyName};
}

test('a new device starts signed out', async () => {
  const device = addDevice((await createTestBed()).server);

  await device.manager.restoreSession();

  expect(device.manager.getState()).toEqual({
    status: 'signedOut',
    reason: null,
    orgCode: '',
    username: '',
  });
});

describe('signing out', () => {
  test('is refused while work is queued', async () => {
    const {device} = await createTestBed();
    await device.createCase();

    expect(await device.manager.signOut({discardQueue: false})).toBe(false);
    expect(device.getSummary().recordCount).toBe(1);
  });

  test('deletes queued work when the user confirms', async () => {
    const {device, organisation} = await createTestBed();
    const caseId = await device.createCase();

    await device.manager.signOut({discardQueue: true});
    await device.signIn(organisation.surveyor);

    expect(await device.session.cases.getCase(caseId)).toBeNull();
  });

  test('works offline and holds after a restart', async () => {
    const {device} = await createTestBed();
    device.transport.isConnected = false;

    await device.manager.signOut({discardQueue: false});
    await device.restart();

    expect(device.manager.getState()).toMatchObject({status: 'signedOut', reason: null});
  });

  test('revokes the tokens on the server', async () => {
    const {device} = await createTestBed();

    await device.manager.signOut({discardQueue: false});

    expect(device.transport.countRequests('POST /auth/logout')).toBe(1);
  });
});

describe('when the database exists and the keychain has no key', () => {
  test('recovery is offered and no new key is written', async () => {
    const {device, keyName} = await createKilledDeviceWithQueue();
    device.keyStore.secrets.delete(keyName);

    await device.manager.restoreSession();

    expect(device.manager.getState()).toEqual({
      status: 'recovery',
      reason: 'keyMissing',
      canErase: true,
    });
    expect(device.keyStore.secrets.has(keyName)).toBe(false);
  });

  test('a new sign-in does not overwrite the database', async () => {
    const {device, organisation} = await createKilledDeviceWithQueue();
    device.keyStore.secrets.clear();

    await device.manager.signIn(organisation.surveyor);

    expect(device.manager.getState()).toMatchObject({reason: 'keyMissing'});
    expect(device.disk.execute('SELECT entity FROM outbox')).toEqual([{entity: 'case'}]);
  });

  test('an explicit erase starts an empty database', async () => {
    const {device, caseId, keyName} = await createKilledDeviceWithQueue();
    device.keyStore.secrets.delete(keyName);
    await device.manager.restoreSession();

    await device.manager.eraseLocalData();

    expect(await device.session.cases.getCase(caseId)).toBeNull();
  });
});

test('opens the queued work when the disk is full', async () => {
  const {device} = await createKilledDeviceWithQueue();
  device.disk.failingStatementPattern =
    /^(INSERT|REPLACE|UPDATE|PRAGMA (user_version|auto_vacuum))/;

  await device.manager.restoreSession();

  expect(device.getSummary().recordCount).toBe(1);
});

test('creates a database that can return freed pages to the disk', async () => {
  const {device} = await createTestBed();

  expect(device.disk.execute('PRAGMA auto_vacuum')).toEqual([{auto_vacuum: 2}]);
});

test('a wrong key offers recovery', async () => {
  const {device, keyName} = await createKilledDeviceWithQueue();
  device.keyStore.secrets.set(keyName, 'wrong');

  await device.manager.restoreSession();

  expect(device.manager.getState()).toMatchObject({reason: 'databaseUnreadable'});
});

describe('when the keychain fails once', () => {
  test('recovery is offered without an erase', async () => {
    const {device} = await createKilledDeviceWithQueue();
    device.keyStore.isFailing = true;

    await device.manager.restoreSession();

    expect(device.manager.getState()).toEqual({
      status: 'recovery',
      reason: 'keychainUnavailable',
      canErase: false,
    });
  });

  test('a retry opens the same database', async () => {
    const {device, caseId} = await createKilledDeviceWithQueue();
    device.keyStore.isFailing = true;
    await device.manager.restoreSession();
    device.keyStore.isFailing = false;

    await device.manager.restoreSession();

    expect((await device.getCase(caseId)).address).toBe('14 Mill Lane, Halifax, HX1 2AB');
  });
});

describe('background sync', () => {
  test('sends the items that an earlier process queued', async () => {
    const {device, tenant, caseId} = await createKilledDeviceWithQueue();

    await device.manager.runBackgroundSync();

    expect(Object.keys(tenant.data.cases)).toEqual([caseId]);
  });

  test('runs pending migrations before it syncs', async () => {
    const {device} = await createKilledDeviceWithQueue();
    device.disk.erase();

    await device.manager.runBackgroundSync();

    expect(device.getSummary()).toMatchObject({hasCompletedPull: true, lastError: null});
  });

  test('reuses the open session', async () => {
    const {device} = await createTestBed();
    const {session} = device;

    await device.manager.runBackgroundSync();

    expect(device.session).toBe(session);
  });
});
