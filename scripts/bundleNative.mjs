// Builds each platform's release bundle and Hermes bytecode in build/<platform>/. Needs no SDK.
import {mkdirSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {PLATFORMS, readJson, resolvePath, runCommand, runReactNativeCli} from './nativeTools.mjs';

const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'server', 'node_modules/react-native-web'];

const HERMES_COMPILERS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

async function createBundle(platform, bundlePath) {
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode also leave minification to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoForbiddenSources(platform, sources) {
  const prefixes = FORBIDDEN_DIRECTORIES.map(directory => resolvePath(directory) + path.sep);
  const forbiddenSources = sources.filter(source =>
    prefixes.some(prefix => resolvePath(source).startsWith(prefix)),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle must not contain:\n${forbiddenSources.join('\n')}`);
  }
}

/** Fails on any syntax that Babel left in and Hermes does not support. */
async function compileBytecode(bundlePath, bytecodePath) {
  const compiler = resolvePath(
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILERS[process.platform],
  );
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  await runCommand(compiler, [...flags, '-out', bytecodePath, bundlePath]);
}

async function buildPlatform(platform) {
  const outputDirectory = resolvePath('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});

  await createBundle(platform, bundlePath);
  const {sources} = readJson(`${bundlePath}.map`);
  assertNoForbiddenSources(platform, sources);
  await compileBytecode(bundlePath, bytecodePath);

  const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB of Hermes bytecode`);
}

for (const platform of PLATFORMS) {
  await buildPlatform(platform);
}
