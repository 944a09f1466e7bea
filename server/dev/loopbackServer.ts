import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface LoopbackServer {
  server: Server;
  port: number;
  url: string;
  stop: () => void;
}

/** Listens on a free port, without keeping the process alive. */
export async function startLoopbackServer(listener?: RequestListener): Promise<LoopbackServer> {
  const server = createServer(listener).listen(0, '127.0.0.1').unref();
  server.on('connection', socket => socket.unref());
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  return {
    server,
    port,
    url: `http://127.0.0.1:${port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
