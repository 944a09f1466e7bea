import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabaseIfMissing} from '../../dev/database';

test('names the address, without its password, when PostgreSQL is unreachable', async () => {
  const listener = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;

  const result = createDatabaseIfMissing(new URL(`postgres://ada:secret@${host}/dewmark`));

  await expect(result).rejects.toThrow(
    `Cannot connect to PostgreSQL at postgres://ada@${host}/dewmark. Start it, or set DATABASE_URL in the environment or in .env.`,
  );
});
