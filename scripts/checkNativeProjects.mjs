// Checks what can be checked of android/ and ios/ without their SDKs.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {test} from 'node:test';
import {XMLValidator} from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import {PLATFORMS, readJson, readText, resolvePath, runReactNativeCli} from './nativeTools.mjs';

function listFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), {recursive: true})
    .filter(filePath => pattern.test(filePath))
    .map(filePath => path.join(directory, filePath));
}

function hasPodspec(packageName) {
  const entries = readdirSync(resolvePath('node_modules', packageName));
  return entries.some(entry => entry.endsWith('.podspec'));
}

function listNativeDependencies() {
  const packageNames = Object.keys(readJson('package.json').dependencies);
  return packageNames.filter(name => name !== 'react-native' && hasPodspec(name));
}

function parseXcodeProject() {
  return xcode.project(resolvePath('ios/Dewmark.xcodeproj/project.pbxproj')).parseSync();
}

/** Returns the absolute path of each file that the Xcode target compiles or copies. */
function listXcodeTargetFiles() {
  const project = parseXcodeProject();
  const targetId = project.getFirstTarget().uuid;
  return [project.pbxSourcesBuildPhaseObj(targetId), project.pbxResourcesBuildPhaseObj(targetId)]
    .flatMap(phase => phase.files)
    .map(({value: buildFileId}) => project.pbxBuildFileSection()[buildFileId].fileRef)
    .map(fileId => project.pbxFileReferenceSection()[fileId].path.replaceAll('"', ''))
    .map(filePath => resolvePath('ios', filePath));
}

function assertIncludesAll(actualValues, expectedValues) {
  const missingValues = expectedValues.filter(value => !actualValues.includes(value));
  assert.deepEqual(missingValues, [], `Missing: ${missingValues.join(', ')}`);
}

const cliConfig = JSON.parse(await runReactNativeCli(['config']));
const nativeDependencies = listNativeDependencies();
const fontPaths = listFiles('src/assets/fonts', /\.ttf$/);

for (const platform of PLATFORMS) {
  test(`autolinking finds every native dependency on ${platform}`, () => {
    const linkedNames = Object.values(cliConfig.dependencies)
      .filter(dependency => dependency.platforms[platform])
      .map(dependency => dependency.name);

    assertIncludesAll(linkedNames, nativeDependencies);
  });

  test(`codegen generates every dependency's specification on ${platform}`, async () => {
    const outputDirectory = resolvePath('build/codegen', platform);
    const specificationNames = nativeDependencies.flatMap(
      name => readJson(`node_modules/${name}/package.json`).codegenConfig?.name ?? [],
    );
    rmSync(outputDirectory, {recursive: true, force: true});

    const output = await runReactNativeCli([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);

    assertIncludesAll(output, specificationNames);
  });
}

test('every manifest, resource, property list and storyboard is well-formed XML', () => {
  const xmlPaths = ['android/app/src', 'ios/Dewmark', 'ios/Dewmark.xcodeproj/xcshareddata'].flatMap(
    directory => listFiles(directory, /\.(xml|plist|xcprivacy|storyboard|xcscheme)$/),
  );

  const malformedPaths = xmlPaths.filter(
    filePath => XMLValidator.validate(readText(filePath)) !== true,
  );

  assert.deepEqual(malformedPaths, []);
});

test('every file in the Xcode target exists', () => {
  const missingPaths = listXcodeTargetFiles().filter(filePath => !existsSync(filePath));

  assert.deepEqual(missingPaths, []);
});

test('the Xcode target has the Swift files, privacy manifest, fonts and tiles', () => {
  const expectedPaths = [
    ...listFiles('ios/Dewmark', /\.(swift|xcprivacy)$/),
    ...fontPaths,
    'src/assets/tiles',
  ].map(filePath => resolvePath(filePath));

  assertIncludesAll(listXcodeTargetFiles(), expectedPaths);
});

test('Info.plist registers every font', () => {
  const {UIAppFonts} = plist.parse(readText('ios/Dewmark/Info.plist'));
  const fontNames = fontPaths.map(filePath => path.basename(filePath));

  assertIncludesAll(UIAppFonts, [...fontNames, 'Ionicons.ttf']);
});

test('Info.plist has no exception to HTTPS', () => {
  const {NSAppTransportSecurity} = plist.parse(readText('ios/Dewmark/Info.plist'));

  assert.deepEqual(NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('the privacy manifest declares no tracking', () => {
  const {NSPrivacyTracking} = plist.parse(readText('ios/Dewmark/PrivacyInfo.xcprivacy'));

  assert.equal(NSPrivacyTracking, false);
});

test('the Xcode release version equals the version in app.json', () => {
  const marketingVersion = parseXcodeProject().getBuildProperty('MARKETING_VERSION', 'Release');

  assert.equal(marketingVersion, readJson('app.json').version);
});
