import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

const PERMISSION_ELEMENTS = ['uses-permission', 'uses-permission-sdk-23'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

function parsePermissions(manifestXml) {
  const { manifest } = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
  }).parse(manifestXml);
  return PERMISSION_ELEMENTS.flatMap(
    elementName => manifest[elementName] ?? [],
  ).map(element => ({
    name: element['android:name'],
    isRemoval: element['tools:node'] === 'remove',
  }));
}

/** Returns the permissions that a manifest declares and no manifest of the app removes. */
export function findReleasePermissions({ appManifests, libraryManifests }) {
  const removedNames = appManifests
    .flatMap(parsePermissions)
    .filter(({ isRemoval }) => isRemoval)
    .map(({ name }) => name);
  return [...appManifests, ...libraryManifests]
    .flatMap(parsePermissions)
    .filter(({ name, isRemoval }) => !isRemoval && !removedNames.includes(name))
    .map(({ name }) => name);
}

/** Returns the entries of `sourcePaths` that lie in the project's dev/ or test/. */
export function findDevelopmentModules(sourcePaths, projectRoot) {
  return sourcePaths.filter(sourcePath => {
    const [topDirectory] = path
      .relative(projectRoot, sourcePath)
      .split(path.sep);
    return DEVELOPMENT_DIRECTORIES.includes(topDirectory);
  });
}
