import {
  findDevelopmentModules,
  findReleasePermissions,
} from '../../scripts/nativeCheck/privacyRules.mjs';

const DECLARATION =
  '<manifest><uses-permission android:name="CAMERA" /></manifest>';
const REMOVAL =
  '<manifest><uses-permission android:name="CAMERA" tools:node="remove" /></manifest>';

test.each([
  ['declared by a library', [], [DECLARATION], ['CAMERA']],
  ['declared by the app', [DECLARATION], [], ['CAMERA']],
  [
    'declared for API 23',
    [],
    [DECLARATION.replace('permission', 'permission-sdk-23')],
    ['CAMERA'],
  ],
  ['removed only by a library', [DECLARATION], [REMOVAL], ['CAMERA']],
  ['removed by the app', [REMOVAL], [DECLARATION], []],
])(
  'findReleasePermissions handles a permission %s',
  (_, appManifests, libraryManifests, expectedNames) => {
    expect(findReleasePermissions({ appManifests, libraryManifests })).toEqual(
      expectedNames,
    );
  },
);

test('findDevelopmentModules reports only the development directories of the project', () => {
  const sourcePaths = [
    '/app/src/a.js',
    '/app/dev/b.js',
    '/app/test/fakes/c.js',
    '/app/node_modules/library/test/d.js',
  ];

  expect(findDevelopmentModules(sourcePaths, '/app')).toEqual([
    '/app/dev/b.js',
    '/app/test/fakes/c.js',
  ]);
});
