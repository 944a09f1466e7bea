import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import path from 'node:path';
import {createTemporaryDirectory, isResponding, startProgram, waitUntil} from './resources';

const HOST = '127.0.0.1';
const PORT_FLAGS = ['master', 'volume', 'filer', 's3'].flatMap(service => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

export const S3_CREDENTIALS = {accessKey: 'dewmark-test', secretKey: 'dewmark-test-secret'};

/** Holds every port until all are chosen, so that no two flags get the same one. */
async function assignFreePorts(): Promise<Record<string, number>> {
  const listeners = PORT_FLAGS.map(flag => ({flag, server: createServer().listen(0, HOST)}));
  await Promise.all(listeners.map(({server}) => once(server, 'listening')));
  const ports = listeners.map(({flag, server}) => [flag, (server.address() as AddressInfo).port]);
  await Promise.all(listeners.map(({server}) => once(server.close(), 'close')));
  return Object.fromEntries(ports);
}

/** Starts an S3 server that uses only the loopback interface, and returns its endpoint. */
export async function startSeaweedFs(): Promise<string> {
  const directory = await createTemporaryDirectory();
  const identities = [{name: 'dewmark', credentials: [S3_CREDENTIALS], actions: ['Admin']}];
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({identities}));
  const ports = await assignFreePorts();
  const flags = {
    ...ports,
    dir: directory,
    ip: HOST,
    'ip.bind': HOST,
    'master.telemetry': false,
    // Each bucket takes several volumes, and each test has its own bucket.
    'volume.max': 500,
    'filer.localSocket': 'filer.sock',
    s3: true,
    's3.config': 's3.json',
    's3.localSocket': 's3.sock',
    's3.port.iceberg': 0,
  };
  const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const {child} = startProgram('weed', ['-logtostderr=true', 'server', ...args], {
    cwd: directory,
    env: {PATH: process.env.PATH},
  });
  child.stdout.resume();
  child.stderr.resume();

  const endpoint = `http://${HOST}:${ports['s3.port']}`;
  await waitUntil('SeaweedFS serves S3', () => isResponding(`${endpoint}/healthz`));
  await waitUntil('SeaweedFS has a writable volume', () =>
    isResponding(`http://${HOST}:${ports['master.port']}/dir/assign`),
  );
  return endpoint;
}
