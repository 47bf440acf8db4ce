import { readFileSync } from 'node:fs';
import { version } from '../package.json';

test('the iOS project has the version of package.json', () => {
  const project = readFileSync(
    'ios/Rotacell.xcodeproj/project.pbxproj',
    'utf8',
  );

  expect(project.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([
    version,
    version,
  ]);
});
