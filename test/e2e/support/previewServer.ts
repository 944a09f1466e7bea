import type {AddressInfo} from 'node:net';
import webpack, {type Configuration, type Stats} from 'webpack';
import WebpackDevServer from 'webpack-dev-server';

type CreateWebpackConfig = (options: {mode: string; port: number; apiUrl: string}) => Configuration;

const createWebpackConfig: CreateWebpackConfig = require('../../../dev/webpack.config');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Builds the preview once, in memory, and serves it on a free port with /api proxied to `apiUrl`. */
export async function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  const config = createWebpackConfig({mode: 'none', port: 0, apiUrl});
  const compiler = webpack({
    ...config,
    devtool: false,
    infrastructureLogging: {level: 'warn'},
    // Release builds of the libraries, without the time that optimising the bundle takes.
    optimization: {nodeEnv: 'production'},
    // An edit during a run must not change the code under test.
    watchOptions: {ignored: /./},
  });
  const build = new Promise<Stats>(resolve =>
    compiler.hooks.done.tap('startPreviewServer', resolve),
  );
  const devServer = new WebpackDevServer(
    {...config.devServer, client: false, webSocketServer: false, setupExitSignals: false},
    compiler,
  );
  await devServer.start();

  if ((await build).hasErrors()) {
    await devServer.stop();
    throw new Error('The preview failed to compile. See the webpack errors above.');
  }
  const {port} = devServer.server?.address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, stop: () => devServer.stop()};
}
