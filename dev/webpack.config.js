const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {Compilation, DefinePlugin, sources} = require('webpack');
const {version} = require('../package.json');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const DEFAULT_PORT = 3000;
const DEFAULT_API_URL = 'http://127.0.0.1:4000';

/** A plugin that emits assets.json, the list of files that the service worker caches on install. */
function emitAssetList(compiler) {
  compiler.hooks.thisCompilation.tap('emitAssetList', compilation => {
    const options = {name: 'emitAssetList', stage: Compilation.PROCESS_ASSETS_STAGE_SUMMARIZE};
    compilation.hooks.processAssets.tap(options, assets => {
      const source = new sources.RawSource(JSON.stringify(Object.keys(assets)));
      compilation.emitAsset('assets.json', source);
    });
  });
}

const TYPESCRIPT_RULE = {
  test: /\.tsx?$/,
  loader: 'babel-loader',
  options: {
    // Unlike webpack's file system cache, this one is safe when several builds run at once.
    cacheDirectory: true,
    cacheCompression: false,
    configFile: false,
    presets: [
      [
        'module:@react-native/babel-preset',
        {
          disableImportExportTransform: true,
          unstable_transformProfile: 'hermes-stable',
          dev: false,
        },
      ],
    ],
  },
};

// Libraries publish their browser code as .web.js files. The app's own source has none.
const LIBRARY_RULE = {
  test: /\.js$/,
  include: /node_modules/,
  resolve: {extensions: ['.web.js', '.js', '.json'], fullySpecified: false},
};

module.exports = ({
  mode = 'development',
  port = process.env.PREVIEW_PORT ?? DEFAULT_PORT,
  apiUrl = process.env.API_URL ?? DEFAULT_API_URL,
}) => ({
  mode,
  context: PROJECT_DIRECTORY,
  entry: './dev/main.tsx',
  output: {
    path: path.join(PROJECT_DIRECTORY, 'build/preview'),
    publicPath: '/',
  },
  devtool: 'cheap-module-source-map',
  stats: 'errors-warnings',
  ignoreWarnings: [
    // gesture-handler requires its optional dependencies inside try blocks.
    {module: /reanimatedWrapper/},
    // The preview does not use sqlite-wasm's own worker.
    {module: /sqlite3-worker1/},
  ],
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.ts', '.tsx', '.js'],
  },
  module: {rules: [TYPESCRIPT_RULE, LIBRARY_RULE, {test: /\.png$/, type: 'asset/resource'}]},
  plugins: [
    new DefinePlugin({__DEV__: mode === 'development', APP_VERSION: JSON.stringify(version)}),
    new HtmlWebpackPlugin({template: 'dev/index.html'}),
    emitAssetList,
  ],
  devServer: {
    host: '127.0.0.1',
    port,
    hot: false,
    client: {
      // Live reload connects to the page's own host, so both localhost and 127.0.0.1 work.
      webSocketURL: 'auto://0.0.0.0:0/ws',
      logging: 'warn',
      overlay: {errors: true, warnings: false, runtimeErrors: false},
    },
    static: [
      {directory: path.join(__dirname, 'public'), watch: false},
      {
        directory: path.join(PROJECT_DIRECTORY, 'src/assets/tiles'),
        publicPath: '/tiles',
        watch: false,
      },
    ],
    // The API is on the preview's own origin, so the server needs no CORS headers.
    proxy: [{context: ['/api/'], target: apiUrl, pathRewrite: {'^/api': ''}}],
  },
});
