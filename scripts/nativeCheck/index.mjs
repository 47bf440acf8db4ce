// Runs the steps of a release build that need no phone SDK, and the privacy checks.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  findDevelopmentModules,
  findReleasePermissions,
} from './privacyRules.mjs';

const PROJECT_ROOT = process.cwd();
const REACT_NATIVE_CLI = 'node_modules/react-native/cli.js';
const CODEGEN_SCRIPT =
  'node_modules/react-native/scripts/generate-codegen-artifacts.js';
const HERMES_COMPILERS = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const RELEASE_MANIFEST_PATH = /^(main|release)[\\/]AndroidManifest\w*\.xml$/;

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function runNodeScript(...scriptArguments) {
  return runCommand(process.execPath, scriptArguments);
}

function readReleaseManifests(moduleDirectory) {
  const sourceDirectory = path.join(moduleDirectory, 'src');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(filePath => RELEASE_MANIFEST_PATH.test(filePath))
    .map(filePath =>
      readFileSync(path.join(sourceDirectory, filePath), 'utf8'),
    );
}

function checkAutolinking(libraries) {
  assert.notEqual(libraries.length, 0, 'Autolinking found no library');
  const unlinkedNames = libraries
    .filter(({ platforms }) => !platforms.android || !platforms.ios)
    .map(({ name }) => name);
  assert.deepEqual(
    unlinkedNames,
    [],
    `Not linked on both platforms: ${unlinkedNames}`,
  );
}

function checkPermissions(libraries) {
  const libraryDirectories = [
    'node_modules/react-native/ReactAndroid',
    ...libraries.map(({ platforms }) => platforms.android.sourceDir),
  ];
  const permissions = findReleasePermissions({
    appManifests: readReleaseManifests('android/app'),
    libraryManifests: libraryDirectories.flatMap(readReleaseManifests),
  });
  assert.deepEqual(
    permissions,
    [],
    `The release build keeps permissions: ${permissions}`,
  );
}

function checkBundleSources(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assert.ok(
    sources.includes(path.resolve('App.js')),
    `App.js is absent from ${sourceMapPath}`,
  );
  const modules = findDevelopmentModules(sources, PROJECT_ROOT);
  assert.deepEqual(
    modules,
    [],
    `The release bundle holds development modules: ${modules}`,
  );
}

function checkReleaseBuild(platform) {
  const outputDirectory = path.resolve('build/native', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runNodeScript(
    CODEGEN_SCRIPT,
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  );
  runNodeScript(
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  );
  checkBundleSources(sourceMapPath);
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ['-emit-binary', '-O', '-w', `-out=${bundlePath}.hbc`, bundlePath],
  );
}

const libraries = Object.values(
  JSON.parse(runNodeScript(REACT_NATIVE_CLI, 'config')).dependencies,
);
checkAutolinking(libraries);
console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
checkPermissions(libraries);
console.log('Permissions: none in the Android release manifests');
for (const platform of ['android', 'ios']) {
  checkReleaseBuild(platform);
  console.log(`${platform}: codegen, release bundle and Hermes bytecode built`);
}
